import type { Call } from '@mess/shared/commands/define'
import type { CommandName } from '@mess/shared/commands/registry'
import { ledgerOf, type Books, type ById } from '@mess/shared/ledger/books'
import type { MonthId } from '@mess/shared/ledger/dates'
import type { Hundredths } from '@mess/shared/ledger/money'
import {
  type Deposit,
  type EntryTable,
  SLOTS,
  type Member,
  type Permission,
  type Receipt,
  type SpecialMeal,
  type Utility,
} from '@mess/shared/ledger/rows'
import type { english } from '@mess/shared/locales/english'
import { entryCommandOf } from '@mess/shared/refused/ways'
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

type Cell = Dropped['cells'][number]
type Verb = keyof typeof english.sync.verbs
type EntryFields = Partial<Receipt & Deposit & Utility & SpecialMeal>

/** The fields worth showing, across the inputs of all other commands. */
interface OtherFields extends Partial<
  Pick<Member, 'usual' | 'away' | 'sharesUtilities'>
> {
  cash?: { amount: Hundredths }
  note?: string
  id?: string
  ids?: string[]
  memberId?: string | null
  nameId?: string
  displayName?: string
  people?: { displayName: string }[]
  permission?: Permission
  permissions?: Permission[]
  date?: string
  text?: string
  cells?: Cell[]
  balances?: { memberId: string; amount: Hundredths }[]
}

const TITLES: Partial<Record<CommandName, keyof typeof english.sync.commands>> =
  {
    'meals.set': 'meals',
    'openingBalances.enter': 'openingBalances',
    'members.add': 'personAdded',
    'members.addMany': 'peopleAdded',
    'members.withdraw': 'namesWithdrawn',
    'members.edit': 'memberChanged',
    'requests.permission': 'permissionAsked',
    'requests.claim': 'nameClaimed',
    'requests.answer': 'requestAnswered',
    'bazarNote.set': 'bazarNote',
    'duties.set': 'duty',
    'notices.post': 'notice',
    'notices.setPinned': 'noticePinned',
    'notices.read': 'noticeRead',
  }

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

const planLines = (
  { t, format }: Wording,
  { usual, away, sharesUtilities }: OtherFields,
): string[] => [
  usual === null ? t('sync.houseUsual') : '',
  ...(usual ? SLOTS : []).map((slot) =>
    t('sync.usual', {
      slot: t(`common.slots.${slot}`),
      value: format.count(usual?.[slot] ?? 0),
    }),
  ),
  away === null ? t('sync.notAway') : '',
  away
    ? t('sync.away', { from: format.day(away.from), to: format.day(away.to) })
    : '',
  sharesUtilities === undefined
    ? ''
    : t(sharesUtilities ? 'sync.shares' : 'sync.sharesNot'),
]

const linesOf = (wording: Wording, input: OtherFields): string[] => {
  const { t, format, names } = wording
  const permissions = input.permission ? [input.permission] : input.permissions
  return [
    line(
      input.displayName ??
        names[input.memberId ?? input.nameId ?? input.id ?? ''],
      input.date && format.day(input.date),
      permissions?.map((one) => t(`common.permissions.${one}`)).join(', '),
      permissions?.length === 0 && t('sync.noPermissions'),
      input.text ?? input.note,
    ),
    ...planLines(wording, input),
    input.cash
      ? t('sync.cash', { amount: format.money(input.cash.amount) })
      : '',
    ...(input.cells ?? []).map((cell) => describeCell(wording, cell)),
    ...(input.people ?? []).map(({ displayName }) => displayName),
    ...(input.ids ?? []).map((id) => names[id] ?? ''),
    ...(input.balances ?? []).map(({ memberId, amount }) =>
      line(names[memberId], format.money(amount)),
    ),
  ].filter(Boolean)
}

/** A command in plain words, with enough of its input to enter it again. */
export const describeCall = (
  wording: Wording,
  { name, input }: Call,
): Description => {
  const { t, books } = wording
  const command = entryCommandOf(name)
  if (command) {
    const { table, verb } = command
    // An edit or a delete carries only what changes; the books have the rest.
    const ledger = books && ledgerOf(books, input.monthId as MonthId)
    const stored = ledger?.[table][input.id as string]
    return describeEntry(
      wording,
      table,
      verb as Verb,
      { ...stored, ...input } as EntryFields,
    )
  }
  const title = TITLES[name as CommandName]
  return {
    title: title ? t(`sync.commands.${title}`) : t('sync.otherChange'),
    lines: linesOf(wording, input),
  }
}
