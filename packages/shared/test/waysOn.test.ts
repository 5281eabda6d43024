import { describe, expect, it } from 'vitest'
import { problem } from '../src/commands/refusal'
import { checkedCall } from '../src/commands/registry'
import { groupRefused } from '../src/refused/groups'
import { wayOn } from '../src/refused/ways'
import { booksFor, MONTH } from './support/books'

const ID = '5b0c1f0e-7d0a-4c56-9d55-0e2f6a1f9c11'
const past = { id: ID, monthId: '2027-02' }
const receipt = { id: 'receipt-0', monthId: MONTH }

const chain = (code, ...calls) =>
  calls.map(([name, input], i) => ({
    id: `command-${i}`,
    name,
    input,
    after: i ? [`command-${i - 1}`] : [],
    refusal: problem(i ? 'depends_on_refused' : code),
  }))
const wayFor = (entries, month = {}) =>
  wayOn(booksFor(month), groupRefused(entries)[0])

describe('an entry that missed its month', () => {
  it.each([
    ['bazar', { shopperId: 'A', amount: 100, paidFrom: 'pocket' }],
    ['deposits', { memberId: 'A', amount: 100, kind: 'refund' }],
    ['utilities', { name: 'Gas', amount: 100 }],
    [
      'specialMeals',
      {
        label: 'Eid',
        totalCost: 100,
        participants: [{ memberId: 'A', portions: 1 }],
      },
    ],
  ])('moves whole to the first of the open month: %s', (table, fields) => {
    const add = [`${table}.add`, { ...past, date: '2027-02-27', ...fields }]
    expect(checkedCall(wayFor(chain('month_closed', add)).call)).toEqual({
      name: `${table}.add`,
      input: { ...fields, id: ID, monthId: MONTH, date: '2027-03-01' },
    })
  })

  it('is not brought back if its author deleted it, unless they restored it', () => {
    const calls = [
      [
        'utilities.add',
        { ...past, date: '2027-02-27', name: 'Gas', amount: 1 },
      ],
      ['utilities.delete', past],
    ]
    expect(wayFor(chain('month_closed', ...calls)).kind).toBe('settled')
    const restored = chain('month_closed', ...calls, [
      'utilities.restore',
      past,
    ])
    expect(wayFor(restored).kind).toBe('move')
  })

  it('is not moved when it only changes an entry of the closed month', () => {
    const edit = ['bazar.edit', { ...past, baseVersion: 1, amount: 5 }]
    expect(wayFor(chain('month_closed', edit)).kind).toBe('late')
  })
})

describe('a stale edit', () => {
  const edits = chain(
    'stale_version',
    ['bazar.edit', { ...receipt, baseVersion: 1, amount: 420 }],
    ['bazar.edit', { ...receipt, baseVersion: 2, date: '2027-03-02' }],
  )
  const against = (row) => wayFor(edits, { bazar: [{ version: 4, ...row }] })

  it('is redone as one edit of the version that is there now', () => {
    expect(against({ amount: 450 }).conflict.redo).toEqual([
      {
        name: 'bazar.edit',
        input: { ...receipt, baseVersion: 4, amount: 420, date: '2027-03-02' },
      },
    ])
  })

  it('needs nothing once the entry says the same', () => {
    expect(against({ amount: 420, day: 2 }).kind).toBe('settled')
  })

  it('never revives a deleted entry', () => {
    expect(against({ amount: 450, deleted: true }).kind).toBe('retry')
  })
})

it('lists meals under the refused person whom they are for', () => {
  const entries = chain(
    'forbidden',
    ['members.add', { id: ID, displayName: 'Rafi' }],
    ['meals.set', { monthId: MONTH }],
  )
  expect(groupRefused(entries)).toEqual([
    { causes: [entries[0]], dependants: [entries[1]] },
  ])
})
