import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Confirmation } from './Confirmation'
import type { PanelProps } from './panel'

export const NoManagerPanel = ({ onDone }: PanelProps): ReactElement => {
  const { t } = useTranslation()
  return (
    <Confirmation
      call={{ name: 'house.handOver', input: { memberId: null } }}
      words={{
        explain: t('housemates.noManager.explain'),
        confirm: t('housemates.noManager.confirm'),
        done: t('housemates.noManager.done'),
      }}
      onDone={onDone}
    />
  )
}
