import type { Call } from '@mess/shared/commands/define'
import type { CommandName } from '@mess/shared/commands/registry'
import { ledgerOf } from '@mess/shared/ledger/books'
import type { MonthId } from '@mess/shared/ledger/dates'
import type { Hundredths } from '@mess/shared/ledger/money'
import { SLOTS, type Member, type Permission } from '@mess/shared/ledger/rows'
import type { english } from '@mess/shared/locales/english'
import { entryCommandOf } from '@mess/shared/refused/ways'
import {
  describeCell,
  describeEntry,
  line,
  type Cell,
  type Description,
  type EntryFields,
  type Verb,
  type Wording,
} from './describe'

/** The fields worth showing, across the inputs of all other commands. */
interface OtherFields extends Partial<
  Pick<Member, 'usual' | 'away' | 'sharesUtilities'>
> {
  cash?: { amount: Hundredths }
  note?: string
  approve?: boolean
  pinned?: boolean
  id?: string
  ids?: string[]
  memberId?: string | null
  nameId?: string
  displayName?: string
  people?: { displayName: string }[]
  permission?: Permission | null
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
    input.approve === undefined
      ? ''
      : t(input.approve ? 'sync.approved' : 'sync.denied'),
    input.pinned === undefined
      ? ''
      : t(input.pinned ? 'sync.pinned' : 'sync.unpinned'),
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
  const id = input.id as string
  const request = name === 'requests.answer' && books?.requests[id]
  const text = books?.notices[id]?.text
  return {
    title: title ? t(`sync.commands.${title}`) : t('sync.otherChange'),
    lines: linesOf(wording, { text, ...request, ...input }),
  }
}
