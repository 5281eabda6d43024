import type { Utility } from '@mess/shared/ledger/rows'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Row } from '../../components/Row'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { ManagersOnly } from './ManagersOnly'
import { UtilityForm } from './UtilityForm'

interface Props {
  /** Left out to add one. */
  utility?: Utility
  onClose: () => void
}

export const UtilitySheet = ({ utility, onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <ManagersOnly
      title={t(`costs.utilities.${utility ? 'one' : 'add'}`)}
      form={<UtilityForm utility={utility} onClose={onClose} />}
      details={
        utility && (
          <>
            <Text variant="hero">{format.money(utility.amount)}</Text>
            <Card>
              <Row title={t('costs.utilities.name')} right={utility.name} />
              <Row title={t('common.date')} right={format.day(utility.date)} />
            </Card>
          </>
        )
      }
      onClose={onClose}
    />
  )
}
