import type { StatementLine } from '@mess/shared/ledger/statement'
import type { ReactElement } from 'react'
import { ReceiptSheet } from '../BazarScreen/ReceiptSheet'
import { DepositSheet } from '../MoneyScreen/DepositSheet'
import { SpecialMealSheet } from '../MoneyScreen/SpecialMealSheet'
import { BillsSheet } from './BillsSheet'
import { MealsSheet } from './MealsSheet'

interface Props {
  memberId: string
  line: StatementLine
  onClose: () => void
}

/** The entry behind a line of a statement. */
export const LineSheet = ({ memberId, line, onClose }: Props): ReactElement => {
  if ('deposit' in line)
    return <DepositSheet deposit={line.deposit} onClose={onClose} />
  if ('receipt' in line)
    return <ReceiptSheet receipt={line.receipt} onClose={onClose} />
  if ('special' in line)
    return <SpecialMealSheet meal={line.special} onClose={onClose} />
  if (line.kind === 'utilities') return <BillsSheet onClose={onClose} />
  return <MealsSheet memberId={memberId} date={line.date} onClose={onClose} />
}
