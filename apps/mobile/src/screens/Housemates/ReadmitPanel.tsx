import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Confirmation } from './Confirmation'
import type { PanelProps } from './panel'

export const ReadmitPanel = ({
  member,
  name,
  onDone,
}: PanelProps): ReactElement => {
  const { t } = useTranslation()
  return (
    <Confirmation
      call={{ name: 'members.readmit', input: { id: member.id } }}
      words={{
        explain: t('housemates.readmit.explain', { name }),
        confirm: t('housemates.readmit.confirm', { name }),
        done: t('housemates.readmit.done', { name }),
      }}
      onDone={onDone}
    />
  )
}
