import * as z from 'zod'
import { ledgerOf, type Books } from '../ledger/books'
import { dayIn, monthOf, shiftMonth, type MonthId } from '../ledger/dates'
import { openFigures } from '../ledger/figures'
import { holdsEntries, membersInvolved } from '../ledger/involvement'
import { newMonth, openMonthOf, todayIn } from '../ledger/months'
import { inJoiningOrder, rosterOf, sharesByDefault } from '../ledger/roster'
import type { Deposit, Member, Month, RosterPlace } from '../ledger/rows'
import { demand } from './access'
import { defineCommand, type Context } from './define'
import { newEntry } from './entries'
import * as field from './fields'
import { Refusal } from './refusal'

const followingMonthId = ({ house }: Books): MonthId =>
  shiftMonth(house.currentMonthId, 1)

/** The months that the house may switch to, earliest first. */
export const switchChoices = (books: Books, today: string): MonthId[] => {
  const first = followingMonthId(books)
  const last = holdsEntries(ledgerOf(books, first))
    ? first
    : shiftMonth(monthOf(today), 1)
  const choices: MonthId[] = []
  for (let id = first; id <= last; id = shiftMonth(id, 1)) choices.push(id)
  return choices
}

const checkChoice = ({ books, now }: Context, id: MonthId): void => {
  const today = todayIn(books.house, now)
  if (id <= books.house.currentMonthId) throw new Refusal('month_not_later')
  if (id > shiftMonth(monthOf(today), 1)) throw new Refusal('month_too_far')
  if (!switchChoices(books, today).includes(id)) {
    throw new Refusal('month_holds_entries')
  }
}

const frozenRoster = (books: Books, monthId: MonthId): RosterPlace[] =>
  rosterOf(books, monthId).map(({ id, shares }, i) => ({
    id: `${monthId}/${id}`,
    monthId,
    memberId: id,
    position: i + 1,
    shares,
  }))

/** The members whose place differs in the new month. */
const rosterChanges = (
  books: Books,
  id: MonthId,
  carried: Deposit[],
): Member[] => {
  const involved = membersInvolved(ledgerOf(books, id))
  for (const { memberId } of carried) involved.add(memberId)
  const everyone = inJoiningOrder(books.members)
  const wasThere = (member: Member): boolean =>
    member.active && sharesByDefault(books.house, id, member.joinedAt)
  const sharers = [
    everyone.filter(wasThere),
    everyone.filter((member) => member.active),
  ].find((group) => group.length)
  const sharing = new Set(sharers)
  return everyone.flatMap((member) => {
    const listed = member.active || involved.has(member.id)
    const sharesUtilities = sharing.has(member)
    const isSame =
      listed === member.listed && sharesUtilities === member.sharesUtilities
    return isSame ? [] : [{ ...member, listed, sharesUtilities }]
  })
}

export const switchMonth = defineCommand({
  summary: 'Close the open month and open a later one',
  method: 'POST',
  path: '/months',
  input: z.object({
    id: field.monthId,
    carryForward: z.boolean(),
    previewedSeq: z.int().min(0),
    fixedRate: field.amount.nullish(),
  }),
  offline: false,
  reads: (_input, books) => [
    { monthId: books.house.currentMonthId },
    { monthId: followingMonthId(books) },
  ],
  decide: (context, { id, carryForward, previewedSeq, fixedRate }) => {
    const { books, now } = context
    demand(context, 'manager')
    checkChoice(context, id)
    if (previewedSeq !== books.seq) throw new Refusal('stale_preview')

    const old = openMonthOf(books)
    const figures = openFigures(books)
    const closed: Month = {
      ...old,
      status: 'closed',
      mealRate: figures.mealRate,
      breakEvenRate: figures.breakEvenRate,
      carriedForward: carryForward,
      closedAt: now,
    }
    const opened: Month = {
      ...newMonth({
        ...old,
        id,
        status: 'open',
        fixedRate: fixedRate ?? old.fixedRate,
      }),
      openingCash:
        figures.cashInHand - (carryForward ? 0 : figures.totals.balances),
    }
    const waited = books.months[followingMonthId(books)]
    const skipped: Month[] =
      waited && waited.id !== id ? [{ ...waited, status: 'skipped' }] : []

    const balances = figures.members.filter(({ balance }) => balance !== 0)
    const deposits = (carryForward ? balances : []).map(
      ({ memberId, balance }): Deposit => ({
        ...newEntry(context, {
          id: `${id}.${memberId}`,
          monthId: id,
          date: dayIn(id, 1),
        }),
        memberId,
        amount: balance,
        kind: 'carryForward',
        note: null,
      }),
    )
    return {
      subject: { entity: 'months', id, monthId: id },
      rows: {
        house: [{ ...books.house, currentMonthId: id }],
        months: [closed, ...skipped, opened],
        members: rosterChanges(books, id, deposits),
        roster: frozenRoster(books, old.id),
        deposits,
      },
      audit: { action: 'create', before: closed, after: opened },
    }
  },
})
