import type { Books, ById } from '@mess/shared/ledger/books'
import type { Hundredths } from '@mess/shared/ledger/money'
import {
  type Deposit,
  type EntryTable,
  type Receipt,
  type SpecialMeal,
  type Utility,
} from '@mess/shared/ledger/rows'
import type { english } from '@mess/shared/locales/english'
import type { Dropped } from '@mess/shared/sync/dropped'
import type { TFunction } from 'i18next'
import type { Format } from '../../hooks/useFormat'

export interface Description {
  title: string
  amount?: Hundredths
  lines: string[]
}

export interface Wording {
  t: TFunction
  format: Format
  /** Null when the change belongs to a house that is not open. */
  books: Books | null
  names: ById<string>
}

export type Cell = Dropped['cells'][number]
export type Verb = keyof typeof english.sync.verbs
export type EntryFields = Partial<Receipt & Deposit & Utility & SpecialMeal>

export const line = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ')

export const describeCell = (
  { t, format, names }: Wording,
  { memberId, date, slot, count }: Cell,
): string =>
  line(
    names[memberId],
    format.day(date),
    t('sync.cell', {
      slot: t(`common.slots.${slot}`),
      value: count === null ? t('sync.emptied') : format.count(count),
    }),
  )

export const describeEntry = (
  { t, format, names }: Wording,
  table: EntryTable,
  verb: Verb,
  entry: EntryFields,
): Description => {
  const kind =
    entry.kind === 'refund' || entry.kind === 'adjustment' ? entry.kind : table
  return {
    title: t(`sync.verbs.${verb}`, { kind: t(`sync.kinds.${kind}`) }),
    amount: entry.amount ?? entry.totalCost,
    lines: [
      line(
        entry.name ?? entry.label,
        names[entry.memberId ?? entry.shopperId ?? ''],
        entry.date && format.day(entry.date),
        entry.paidFrom === 'pocket' && t('sync.ownPocket'),
      ),
      entry.note ?? entry.items?.map(({ name }) => name).join(', ') ?? '',
      ...(entry.participants ?? []).map(({ memberId, portions }) =>
        line(names[memberId], format.count(portions)),
      ),
    ].filter(Boolean),
  }
}
