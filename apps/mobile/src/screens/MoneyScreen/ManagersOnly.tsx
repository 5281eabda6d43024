import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { LockedEntrySheet } from '../../components/LockedEntrySheet'
import { useHouse } from '../../hooks/useHouse'
import { useMissingPermission } from '../../hooks/useMissingPermission'

interface Props {
  title: string
  form: ReactElement
  /** What everyone else sees, and the manager too in a closed month. */
  details: ReactNode
  onClose: () => void
}

/** The sheet of a cost that only the manager records. */
export const ManagersOnly = ({
  title,
  form,
  details,
  onClose,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const { isClosed } = useHouse()
  const missing = useMissingPermission('manager')
  if (!missing && !isClosed) return form
  return (
    <LockedEntrySheet
      title={title}
      reason={t(isClosed ? 'errors.month_closed' : 'costs.needsManager')}
      onClose={onClose}
    >
      {details}
    </LockedEntrySheet>
  )
}
