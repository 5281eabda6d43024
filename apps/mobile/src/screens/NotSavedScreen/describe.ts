import type { Call } from '@mess/shared/commands/define'
import type { CommandName } from '@mess/shared/commands/registry'
import { ledgerOf, type Books, type ById } from '@mess/shared/ledger/books'
import type { MonthId } from '@mess/shared/ledger/dates'
import type { Hundredths } from '@mess/shared/ledger/money'
import {
  ENTRY_TABLES,
  type Deposit,
  type EntryTable,
  type Permission,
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

type Cell = Dropped['cells'][number]
type Verb = keyof typeof english.sync.verbs
type EntryFields = Partial<Receipt & Deposit & Utility & SpecialMeal>

/** The fields worth showing, across the inputs of all other commands. */
interface OtherFields {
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

const MAX_LINES = 6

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

const line = (...parts: (string | false | null | undefined)[]): string =>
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
    ].filter(Boolean),
  }
}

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
      input.text,
    ),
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
  const [group, verb] = name.split('.')
  const table = ENTRY_TABLES.find((one) => one === group)
  if (table) {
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
  const lines = linesOf(wording, input)
  const hidden = lines.length - MAX_LINES
  return {
    title: title ? t(`sync.commands.${title}`) : t('sync.otherChange'),
    lines:
      hidden > 1
        ? [...lines.slice(0, MAX_LINES), t('sync.more', { count: hidden })]
        : lines,
  }
}

export const describeDropped = (
  known: Wording,
  dropped: Dropped,
): Description[] => {
  const wording = { ...known, names: { ...dropped.members, ...known.names } }
  const { t, format } = wording
  const groups: Description[] = [
    {
      title: t('sync.commands.peopleAdded'),
      lines: Object.values(dropped.members),
    },
    {
      title: t('sync.commands.meals'),
      lines: dropped.cells.map((cell) => describeCell(wording, cell)),
    },
  ]
  return [
    ...dropped.reopenedMonths.map((id) => ({
      title: t('sync.dropped.month', { month: format.month(id) }),
      lines: [],
    })),
    ...dropped.entries.map(({ table, row }) => {
      const written = row.version > 1 ? 'edit' : 'add'
      return describeEntry(
        wording,
        table,
        row.deleted ? 'delete' : written,
        row,
      )
    }),
    ...groups.filter(({ lines }) => lines.length),
  ]
}
