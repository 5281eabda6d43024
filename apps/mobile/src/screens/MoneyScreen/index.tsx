import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Chips } from '../../components/Chips'
import { Deposits } from './Deposits'
import { SpecialMeals } from './SpecialMeals'
import { Utilities } from './Utilities'

const LISTS = {
  deposits: Deposits,
  utilities: Utilities,
  specialMeals: SpecialMeals,
}
type ListName = keyof typeof LISTS

export const MoneyScreen = (): ReactElement => {
  const { t } = useTranslation()
  const [shown, setShown] = useState<ListName>('deposits')
  const List = LISTS[shown]
  return (
    <List
      header={
        <Chips
          scroll
          label={t('money.list')}
          options={(Object.keys(LISTS) as ListName[]).map((value) => ({
            value,
            label: t(`money.lists.${value}`),
          }))}
          value={shown}
          onChange={setShown}
        />
      }
    />
  )
}
