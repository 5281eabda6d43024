import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { uuid } from '../src/commands/fields'
import { entryMonths, startingDay } from '../src/ledger/entryDays'
import { lookalikeIds, repeatId, twinOf } from '../src/ledger/lookalikes'

const deposit = (fields = {}) => ({
  id: randomUUID(),
  date: '2027-03-02',
  memberId: 'A',
  kind: 'cash',
  amount: 50_000,
  ...fields,
})

describe('entries that look alike', () => {
  it('have the same person, kind, date and amount', () => {
    const first = deposit()
    expect(twinOf(deposit(), [first])).toBe(first)
    for (const other of [
      { memberId: 'B' },
      { kind: 'refund' },
      { date: '2027-03-03' },
      { amount: 50_001 },
    ]) {
      expect(twinOf(deposit(other), [first])).toBeUndefined()
    }
  })

  it('are marked when neither author saw the other', () => {
    const pair = [deposit(), deposit()]
    expect([...lookalikeIds([...pair, deposit({ amount: 1 })])]).toEqual(
      pair.map(({ id }) => id),
    )
  })

  it('are not marked when each repeat was confirmed, until a stranger joins them', () => {
    const first = deposit()
    const second = deposit({ id: repeatId(first, randomUUID()) })
    const third = deposit({ id: repeatId(second, randomUUID()) })
    expect(uuid.parse(second.id)).not.toBe(first.id)
    expect(lookalikeIds([first, second, third]).size).toBe(0)
    expect(lookalikeIds([second, third]).size).toBe(0)
    expect(lookalikeIds([first, second, deposit()]).size).toBe(3)
  })
})

describe('with March open, a new entry', () => {
  it.each([
    ['2027-03', '2027-03-20', '2027-03-20', ['2027-03']],
    ['2027-03', '2027-02-27', '2027-03-01', ['2027-03']],
    ['2027-03', '2027-04-03', '2027-04-03', ['2027-03', '2027-04']],
    ['2027-04', '2027-04-03', '2027-04-03', ['2027-03', '2027-04']],
    ['2027-03', '2027-06-03', '2027-03-31', ['2027-03', '2027-04']],
    ['2027-02', '2027-04-03', '2027-02-28', ['2027-02']],
  ])('showing %s on %s starts on %s', (shown, today, day, months) => {
    const house = { currentMonthId: '2027-03' }
    expect(startingDay(house, shown, today)).toBe(day)
    expect(entryMonths(house, shown, today)).toEqual(months)
  })
})
