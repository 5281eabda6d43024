import type { Hundredths } from '@mess/shared/ledger/money'
import type { Deposit } from '@mess/shared/ledger/rows'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { LockedEntrySheet } from '../../components/LockedEntrySheet'
import { useHouse } from '../../hooks/useHouse'
import { useMissingPermission } from '../../hooks/useMissingPermission'
import { DepositDetails } from './DepositDetails'
import { DepositForm } from './DepositForm'

interface Props {
  /** Left out to add one. */
  deposit?: Deposit
  /** Whose a new deposit starts as. */
  memberId?: string
  /** What a new deposit starts at. Below zero it is a refund. */
  amount?: Hundredths
  onClose: () => void
}

export const DepositSheet = ({
  deposit,
  memberId,
  amount,
  onClose,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const { isClosed } = useHouse()
  const missing = useMissingPermission('manager')
  const isCarried = deposit?.kind === 'carryForward'
  if (!missing && !isCarried && !isClosed)
    return (
      <DepositForm
        deposit={deposit}
        memberId={memberId}
        amount={amount}
        onClose={onClose}
      />
    )
  const reason = isCarried
    ? 'errors.carry_forward_locked'
    : 'money.needsManager'
  return (
    <LockedEntrySheet
      title={t(deposit ? 'money.deposit' : 'money.add')}
      reason={t(isClosed ? 'errors.month_closed' : reason)}
      onClose={onClose}
    >
      {deposit && <DepositDetails deposit={deposit} />}
    </LockedEntrySheet>
  )
}
