import type { Permission } from '@mess/shared/ledger/rows'
import type { ReactElement, ReactNode } from 'react'
import { Banner } from './Banner'
import { RequestAccess } from './RequestAccess'
import { Sheet } from './Sheet'

interface Props {
  title: string
  /** Why there is no form. */
  reason?: string
  /** A permission that would open the form, and that can be asked for. */
  requestable?: Permission
  onClose: () => void
  children?: ReactNode
}

export const LockedEntrySheet = ({
  title,
  reason,
  requestable,
  onClose,
  children,
}: Props): ReactElement => {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      {requestable ? (
        <RequestAccess permission={requestable} />
      ) : (
        reason && <Banner icon="lock" text={reason} />
      )}
    </Sheet>
  )
}
