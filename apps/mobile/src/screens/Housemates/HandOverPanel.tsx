import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useHouse } from '../../hooks/useHouse'
import { Confirmation } from './Confirmation'
import type { PanelProps } from './panel'

export const HandOverPanel = ({
  member,
  name,
  onDone,
}: PanelProps): ReactElement => {
  const { t } = useTranslation()
  const { house } = useHouse()
  const explain = house.noManager ? 'explainNoManager' : 'explain'
  return (
    <Confirmation
      call={{ name: 'house.handOver', input: { memberId: member.id } }}
      words={{
        explain: t(`housemates.handOver.${explain}`, { name }),
        confirm: t('housemates.handOver.confirm', { name }),
        done: t('housemates.handOver.done', { name }),
      }}
      onDone={onDone}
    />
  )
}
