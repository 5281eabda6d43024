import type { Deposit } from '@mess/shared/ledger/rows'
import { useTranslation } from 'react-i18next'
import { LockedEntrySheet } from '../../components/LockedEntrySheet'
import { useMissingPermission } from '../../hooks/useMissingPermission'
import { DepositDetails } from './DepositDetails'
import { DepositForm } from './DepositForm'

interface Props {
  /** Left out to add one. */
  deposit?: Deposit
  /** Whose a new deposit starts as; the user's if left out. */
  memberId?: string
  onClose: () => void
}

export const DepositSheet = ({ deposit, memberId, onClose }: Props) => {
  const { t } = useTranslation()
  const missing = useMissingPermission('manager')
  const isCarried = deposit?.kind === 'carryForward'
  if (!missing && !isCarried)
    return (
      <DepositForm deposit={deposit} memberId={memberId} onClose={onClose} />
    )
  return (
    <LockedEntrySheet
      title={t(deposit ? 'money.deposit' : 'money.add')}
      reason={t(
        isCarried ? 'errors.carry_forward_locked' : 'money.needsManager',
      )}
      onClose={onClose}
    >
      {deposit && <DepositDetails deposit={deposit} />}
    </LockedEntrySheet>
  )
}
