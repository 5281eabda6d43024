import { receiptNeed } from '@mess/shared/commands/access'
import type { Receipt } from '@mess/shared/ledger/rows'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { LockedEntrySheet } from '../../components/LockedEntrySheet'
import { useHouse } from '../../hooks/useHouse'
import { useMissingPermission } from '../../hooks/useMissingPermission'
import { ReceiptDetails } from './ReceiptDetails'
import { ReceiptForm } from './ReceiptForm'

interface Props {
  /** Left out to add one. */
  receipt?: Receipt
  onClose: () => void
}

export const ReceiptSheet = ({ receipt, onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  const { me, isClosed } = useHouse()
  const missing = useMissingPermission(receiptNeed(me, receipt))
  if (!missing && !isClosed)
    return <ReceiptForm receipt={receipt} onClose={onClose} />

  return (
    <LockedEntrySheet
      title={t(receipt ? 'bazar.receipt' : 'bazar.add')}
      reason={t(isClosed ? 'errors.month_closed' : 'bazar.needsManager')}
      requestable={!isClosed && missing === 'bazarEntry' ? missing : undefined}
      onClose={onClose}
    >
      {receipt && <ReceiptDetails receipt={receipt} />}
    </LockedEntrySheet>
  )
}
