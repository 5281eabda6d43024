import { entriesIn, type ById, type Ledger } from './books'
import type { Hundredths } from './money'
import type { Entry, EntryTables } from './rows'

/** The entries that people list, edit and restore. */
export const MONEY_TABLES = [
  'bazar',
  'deposits',
  'utilities',
  'specialMeals',
] as const
export type MoneyTable = (typeof MONEY_TABLES)[number]
export type MoneyEntry = EntryTables[MoneyTable]

/** What a form decides about an entry. */
export type FieldsOf<Table extends MoneyTable> = {
  [Name in MoneyTable]: Omit<EntryTables[Name], Exclude<keyof Entry, 'date'>>
}[Table]
export type MoneyFields = FieldsOf<MoneyTable>

export const moneyIn = (ledger: Ledger, table: MoneyTable): ById<MoneyEntry> =>
  entriesIn(ledger, table)

export const amountOf = (entry: MoneyFields): Hundredths =>
  'totalCost' in entry ? entry.totalCost : entry.amount

/** Whose entry it is or, for a cost of the whole house, what it is called. */
export const subjectOf = (entry: MoneyFields, names: ById<string>): string => {
  if ('shopperId' in entry) return names[entry.shopperId] ?? ''
  if ('memberId' in entry) return names[entry.memberId] ?? ''
  return 'label' in entry ? entry.label : entry.name
}
