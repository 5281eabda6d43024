import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from './Banner'
import { Sheet } from './Sheet'

interface Props {
  title: string
  /** Why there is no form. */
  reason: string
  onClose: () => void
  children?: ReactNode
}

export const LockedEntrySheet = ({
  title,
  reason,
  onClose,
  children,
}: Props) => {
  const { t } = useTranslation()
  return (
    <Sheet title={title} closeLabel={t('common.close')} onClose={onClose}>
      {children}
      <Banner icon="lock" text={reason} />
    </Sheet>
  )
}
