import { describe, expect, it } from 'vitest'
import {
  awayCells,
  eatersOn,
  headcountOn,
  unfilledDays,
  usualFill,
} from '../src/ledger/attendance'
import {
  EMPTY_LEDGER,
  applyRows,
  putInLedger,
  type Books,
} from '../src/ledger/books'
import { dutyOn } from '../src/ledger/duties'
import { cellId } from '../src/ledger/meals'
import { SLOTS, type MealCell, type Member } from '../src/ledger/rows'

const MONTH = '2027-01'
const FOUNDED = '2027-01-01T06:00:00.000Z'
const day = (number: number) => `${MONTH}-${String(number).padStart(2, '0')}`

const member = (id: string, away: Member['away'] = null) =>
  ({
    id,
    away,
    position: 0,
    listed: true,
    mergedInto: null,
    usual: null,
    joinedAt: FOUNDED,
  }) as Member

const typedDay = (memberId: string, number: number, count: number | null) =>
  SLOTS.map((slot) => {
    const at = { memberId, date: day(number), slot }
    return {
      ...at,
      id: cellId(at),
      count,
      untouched: count === null,
    } as MealCell
  })

const booksOf = (cells: MealCell[], members = [member('a'), member('b')]) =>
  ({
    house: {
      currentMonthId: MONTH,
      createdAt: FOUNDED,
      timeZone: 'UTC',
      usual: { breakfast: 0, lunch: 1, dinner: 1 },
    },
    members: Object.fromEntries(members.map((one) => [one.id, one])),
    months: { [MONTH]: {} },
    ledgers: { [MONTH]: putInLedger(EMPTY_LEDGER, 'meals', cells) },
  }) as unknown as Books

describe('usualFill', () => {
  it('leaves a typed 0 alone', () => {
    const fill = usualFill(booksOf(typedDay('a', 2, 0)), day(2), day(2))
    expect(fill.map(({ memberId }) => memberId)).toEqual(['b', 'b'])
  })

  it('follows a new usual today, and never on a day gone by', () => {
    const filled = typedDay('a', 2, 2).map((cell) => ({
      ...cell,
      untouched: true,
    }))
    const books = booksOf(filled, [member('a')])
    expect(usualFill(books, day(2), day(2))).toHaveLength(3)
    expect(usualFill(books, day(2), day(3))).toEqual([])
  })
})

it('two half meals are one meal for two members', () => {
  const books = booksOf([
    ...typedDay('a', 2, 0.5),
    ...typedDay('b', 2, 0.5),
    ...typedDay('c', 2, 0),
  ])
  expect(headcountOn(books, day(2))).toEqual({
    breakfast: 1,
    lunch: 1,
    dinner: 1,
  })
  expect(eatersOn(books, day(2))).toEqual({ breakfast: 2, lunch: 2, dinner: 2 })
  expect(headcountOn(books, day(3)).lunch).toBe(0)
})

it("a leaver's bazar duties are free from the day they left", () => {
  const books = booksOf(
    [],
    [{ ...member('a'), leftAt: `${day(5)}T06:00:00.000Z` }],
  )
  const duties = [4, 5].map((n) => ({
    id: day(n),
    monthId: MONTH,
    memberId: 'a',
  }))
  const planned = applyRows(books, { duties })
  expect([dutyOn(planned, day(4)), dutyOn(planned, day(5))]).toEqual([
    'a',
    null,
  ])
})

describe('unfilledDays', () => {
  it('finds nothing before the first count', () => {
    expect(unfilledDays(booksOf([]), MONTH, day(6))).toEqual([])
  })

  it('lists the gaps up to yesterday, an emptied day included', () => {
    const books = booksOf([
      ...typedDay('a', 2, 1),
      ...typedDay('a', 3, null),
      ...typedDay('b', 4, 1),
    ])
    expect(unfilledDays(books, MONTH, day(6))).toEqual([day(3), day(5)])
  })

  it("takes everyone's zeros as filled in, but not one member's", () => {
    const books = booksOf([
      ...typedDay('a', 2, 0),
      ...typedDay('b', 2, 0),
      ...typedDay('a', 3, 0),
    ])
    expect(unfilledDays(books, MONTH, day(4))).toEqual([day(3)])
  })

  it("does not take one member's own meals for the whole house's", () => {
    const books = booksOf(
      [...typedDay('a', 1, 1), ...typedDay('b', 1, 1), ...typedDay('a', 2, 1)],
      [member('a'), member('b'), member('c')],
    )
    expect(unfilledDays(books, MONTH, day(3))).toEqual([day(2)])
  })

  it('watches a later month from its first day', () => {
    const books = { ...booksOf([]), months: { '2026-12': {}, [MONTH]: {} } }
    expect(unfilledDays(books as unknown as Books, MONTH, day(3))).toEqual([
      day(1),
      day(2),
    ])
  })

  it('watches a month that is being copied in from its first day', () => {
    const books = booksOf([...typedDay('a', 3, 1), ...typedDay('b', 3, 1)])
    const house = { ...books.house, createdAt: '2027-01-31T12:00:00.000Z' }
    expect(unfilledDays({ ...books, house }, MONTH, day(4))).toEqual([])
    house.createdAt = '2027-02-02T12:00:00.000Z'
    const members = Object.fromEntries(
      ['a', 'b'].map((id) => [
        id,
        { ...member(id), joinedAt: house.createdAt },
      ]),
    )
    expect(unfilledDays({ ...books, house, members }, MONTH, day(4))).toEqual([
      day(1),
      day(2),
    ])
  })

  it('skips days on which everyone is away', () => {
    const books = booksOf(typedDay('a', 1, 1), [
      member('a', { from: day(2), to: day(3) }),
    ])
    expect(unfilledDays(books, MONTH, day(5))).toEqual([day(4)])
  })
})

describe('awayCells', () => {
  it('zeroes only months that take entries', () => {
    const away = { from: day(31), to: '2027-02-02' }
    const zeroed = (today: string) =>
      awayCells(booksOf([]), member('a'), away, today)
    expect(zeroed(day(30))).toHaveLength(3)
    expect(zeroed('2027-02-01')).toHaveLength(9)
  })

  it('gives back the days from today on to someone who returns early', () => {
    const traveller = member('a', { from: day(2), to: day(3) })
    const books = booksOf(
      [...typedDay('a', 2, 0), ...typedDay('a', 3, 0)],
      [traveller],
    )
    expect(awayCells(books, traveller, null, day(3))).toEqual(
      SLOTS.map((slot) => ({ memberId: 'a', date: day(3), slot, count: null })),
    )
  })
})
