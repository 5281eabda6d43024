import type { AuditEvent } from '@mess/shared/api/protocol'
import type { CellVersion } from '@mess/shared/commands/meals'
import type {
  CashCount,
  Deposit,
  Receipt,
  SpecialMeal,
  Utility,
} from '@mess/shared/ledger/rows'
import { changeLines, valueLines } from './fields'
import type { Description, Wording } from './wording'

type AnyEntry = Receipt | Deposit | Utility | SpecialMeal | CashCount

const phraseOf = ({ t, format, nameOf }: Wording, entry: AnyEntry): string => {
  if ('totalCost' in entry) {
    const amount = format.money(entry.totalCost)
    return t('history.entries.specialMeals', { name: entry.label, amount })
  }
  const amount = format.money(entry.amount)
  if ('shopperId' in entry) {
    return t('history.entries.bazar', { amount, day: format.day(entry.date) })
  }
  if ('kind' in entry) {
    const name = nameOf(entry.memberId)
    return t(`history.entries.${entry.kind}`, { amount, name })
  }
  return 'name' in entry
    ? t('history.entries.utilities', { amount, name: entry.name })
    : t('history.entries.cashCounts', { amount })
}

/** Any money entry that was added, changed, deleted or restored. */
export const describeEntry = (
  event: AuditEvent,
  wording: Wording,
): Description => {
  const entry = event.after as AnyEntry
  return {
    sentence: wording.t(`history.did.${event.action}`, {
      actor: wording.nameOf(event.memberId),
      entry: phraseOf(wording, entry),
    }),
    details:
      event.action === 'update'
        ? changeLines(wording, event)
        : valueLines(
            wording,
            entry,
            'shopperId' in entry
              ? ['shopperId', 'paidFrom', 'items']
              : ['date', 'note', 'participants', 'counted'],
          ),
  }
}

export const describeMeals = (
  event: AuditEvent,
  { t, format, nameOf }: Wording,
): Description => {
  const earlier = event.before as CellVersion[]
  const cells = event.after as CellVersion[]
  const countOf = (cell?: CellVersion): string =>
    cell?.count == null ? t('history.empty') : format.count(cell.count)
  return {
    sentence: t('history.did.meals', {
      actor: nameOf(event.memberId),
      count: cells.length,
    }),
    details: cells.map((cell, i) =>
      t(cell.superseded ? 'history.superseded' : 'history.change', {
        label: t('history.cell', {
          name: nameOf(cell.memberId),
          slot: t(`common.slots.${cell.slot}`),
          day: format.day(cell.date),
        }),
        before: countOf(earlier[i]),
        after: countOf(cell),
      }),
    ),
  }
}

export const describeOpening = (
  event: AuditEvent,
  wording: Wording,
): Description => {
  const { t, format, nameOf } = wording
  const { balances } = event.after as {
    balances: Pick<Deposit, 'memberId' | 'amount'>[]
  }
  return {
    sentence: t('history.did.opening', {
      actor: nameOf(event.memberId),
      month: format.month(event.monthId),
    }),
    details: [
      ...valueLines(wording, event.after, ['cash']),
      ...balances.map(({ memberId, amount }) =>
        t('history.line', {
          label: nameOf(memberId),
          value: format.money(amount),
        }),
      ),
    ],
  }
}
