import { mealCalls } from '@mess/shared/commands/meals'
import { ledgerOf } from '@mess/shared/ledger/books'
import { dayIn, monthOf, shiftMonth } from '@mess/shared/ledger/dates'
import { todayIn, waitingMonthId } from '@mess/shared/ledger/months'
import { inJoiningOrder, memberOfUser } from '@mess/shared/ledger/roster'
import { PERMISSIONS, SLOTS } from '@mess/shared/ledger/rows'
import { times } from '../support/chance'

/** What someone looking at `books` might choose. Few days, so that phones collide. */
export const sceneOf = (dice, books, userId, now) => {
  const today = todayIn(books.house, now)
  const open = books.house.currentMonthId
  const monthId = dice.pick([open, waitingMonthId(books.house, today) ?? open])
  const people = inJoiningOrder(books.members)
  const days = [dayIn(monthId, 1), dayIn(monthId, 2)]
  const any = (table) => dice.pick(Object.keys(table).sort())
  return {
    ...dice,
    books,
    now,
    monthId,
    people,
    any,
    me: memberOfUser(books, userId),
    day: () => dice.pick(monthOf(today) === monthId ? [today, ...days] : days),
    person: () => dice.pick(people).id,
    nameOnly: () => dice.pick(people.filter((one) => !one.userId))?.id,
    amount: () => dice.between(1, 500_000),
    text: () => dice.pick(['Rice', 'চাল, ডাল', '=1+1', '<b>Gas</b>']),
    entry: (table) => {
      const rows = ledgerOf(books, monthId)[table]
      return rows[any(rows)]
    },
  }
}

export const cellIn = (s) => ({
  memberId: s.pick([s.me.id, s.people[0].id, s.people[0].id, s.person()]),
  date: s.day(),
  slot: s.pick([...SLOTS, 'lunch', 'lunch', 'lunch']),
  count: s.pick([0, 0.5, 1, 2, 3, null]),
})

const trash = (table) => {
  const target = (s) => ({ monthId: s.monthId, id: s.entry(table)?.id })
  return { [`${table}.delete`]: target, [`${table}.restore`]: target }
}

const entries = (table, fields) => ({
  [`${table}.add`]: (s) => ({
    monthId: s.monthId,
    id: s.uuid(),
    date: s.day(),
    ...fields(s),
  }),
  [`${table}.edit`]: (s) => {
    const { id, version } = s.entry(table) ?? {}
    return { monthId: s.monthId, id, baseVersion: version, ...fields(s) }
  },
  ...trash(table),
})

const newcomer = (s) => ({ id: s.uuid(), displayName: s.text() })
const pattern = (s) => ({ breakfast: s.below(2), lunch: 1, dinner: s.below(3) })

/** An input for each command that can wait in an outbox. The phone may refuse it. */
export const OFFLINE = {
  'meals.set': (s) => {
    const cells = times(s.between(1, 4), () => cellIn(s))
    return mealCalls(s.books, s.now, cells, s.chance(0.3))[0].input
  },
  ...entries('bazar', (s) => ({
    shopperId: s.person(),
    amount: s.amount(),
    items: times(s.below(3), () => ({ name: s.text(), price: s.amount() })),
    paidFrom: s.pick(['fund', 'pocket']),
  })),
  ...entries('deposits', (s) => ({
    memberId: s.person(),
    amount: s.amount(),
    kind: s.pick(['cash', 'cash', 'refund', 'adjustment']),
    note: s.text(),
  })),
  ...entries('utilities', (s) => ({ name: s.text(), amount: s.amount() })),
  ...entries('specialMeals', (s) => ({
    label: s.text(),
    totalCost: s.amount(),
    participants: s
      .some(s.people, 3)
      .map(({ id }) => ({ memberId: id, portions: s.between(1, 4) / 2 })),
  })),
  ...trash('cashCounts'),
  'openingBalances.enter': (s) => ({
    monthId: s.monthId,
    note: s.text(),
    balances: [{ id: s.uuid(), memberId: s.person(), amount: -s.amount() }],
    cash: { id: s.uuid(), amount: s.amount() },
  }),
  'members.add': newcomer,
  'members.addMany': (s) => ({ people: times(2, () => newcomer(s)) }),
  'members.withdraw': (s) => ({ ids: [s.nameOnly()] }),
  'members.edit': (s) => ({
    id: s.person(),
    ...s.pick([
      { displayName: s.text() },
      { sharesUtilities: s.chance(0.5) },
      { usual: pattern(s) },
      { away: { from: dayIn(s.monthId, 1), to: s.day() } },
    ]),
  }),
  'requests.permission': (s) => ({ permission: s.pick(PERMISSIONS) }),
  'requests.claim': (s) => ({ nameId: s.nameOnly() }),
  'requests.answer': (s) => ({
    id: s.any(s.books.requests),
    approve: s.chance(0.7),
  }),
  'bazarNote.set': (s) => ({ text: s.text() }),
  'duties.set': (s) => ({
    monthId: s.monthId,
    date: s.day(),
    memberId: s.pick([s.person(), null]),
  }),
  'notices.post': (s) => ({ id: s.uuid(), text: s.text() }),
  'notices.setPinned': (s) => ({
    id: s.any(s.books.notices),
    pinned: s.chance(0.5),
  }),
  'notices.read': (s) => ({ id: s.any(s.books.notices) }),
}

/** Never the founder, through whom the simulator reads the house. */
const housemate = (s) => s.pick(s.people.slice(1)).id

/** What a manager does that pulls the ground from under others' unsent commands. */
export const UPHEAVALS = {
  'permission change': (s) => [
    'members.edit',
    { id: housemate(s), permissions: PERMISSIONS.filter(() => s.chance(0.5)) },
  ],
  removal: (s) => [
    'members.remove',
    { id: housemate(s), sharesUtilities: s.chance(0.5) },
  ],
  readmission: (s) => [
    'members.readmit',
    { id: s.people.find(({ departure }) => departure === 'removed')?.id },
  ],
  'name taken over': (s) => [
    'members.takeOver',
    { nameId: s.nameOnly(), joinerId: housemate(s) },
  ],
  'month close': (s) => [
    'months.switch',
    {
      id: shiftMonth(s.books.house.currentMonthId, 1),
      carryForward: s.chance(0.8),
      previewedSeq: s.books.seq,
    },
  ],
  'new rate': (s) => [
    'house.edit',
    { pricingMode: s.pick(['fixed', 'calculated']), fixedRate: s.amount() },
  ],
  'cash count': (s) => [
    'cashCounts.add',
    { monthId: s.monthId, id: s.uuid(), counted: s.amount() },
  ],
}
