import { CURRENCIES } from '@mess/shared/ledger/currencies'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { PickerField } from './PickerField'

interface Props {
  hint?: string
  value: string
  onChange: (symbol: string) => void
}

export const CurrencyField = (props: Props): ReactElement => {
  const { t } = useTranslation()
  // A house's own symbol stays on offer, though it is not in the list.
  const [symbols] = useState([...new Set([...CURRENCIES, props.value])])
  return (
    <PickerField
      {...props}
      label={t('houses.currency')}
      options={symbols.map((value) => ({ value, label: value }))}
    />
  )
}
