import { foundHouse } from '@mess/shared/commands/founding'
import { newMembers } from '@mess/shared/commands/membership'
import {
  checkedCall,
  commandOf,
  COMMANDS,
} from '@mess/shared/commands/registry'
import { applyRows, emptyBooks } from '@mess/shared/ledger/books'
import i18next from 'i18next'
import '../src/i18n'
import { describeEvent } from '../src/screens/HistoryScreen/describe'

const now = '2027-03-15T06:00:00.000Z'
const monthId = '2027-03'
const date = '2027-03-15'
const idOf = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`
const [ASHA, BABU, MITU, NILA, RAFI, ENTRY] = [1, 2, 3, 4, 5, 6].map(idOf)
const at = { monthId, id: ENTRY }

const lunch = (count, updatedAt) => ({
  monthId,
  updatedAt,
  cells: [{ memberId: BABU, date, slot: 'lunch', count }],
})

/** Add, edit, delete and restore of one entry of 100, changed to 200. */
const life = (table, fields, amount, phrase) => [
  [
    `${table}.add`,
    { ...at, date, ...fields, [amount]: 10_000 },
    `Asha added ${phrase(100)}.`,
  ],
  [
    `${table}.edit`,
    { ...at, baseVersion: 1, [amount]: 20_000 },
    `Asha changed ${phrase(200)}.`,
    '৳100 → ৳200',
  ],
  [`${table}.delete`, at, `Asha deleted ${phrase(200)}.`],
  [`${table}.restore`, at, `Asha restored ${phrase(200)}.`],
]

/** A command, its input, its sentence and part of its details, in the order made. */
const STORY = [
  ['meals.set', lunch(2, now), 'Asha set a meal.', 'empty → 2'],
  [
    'meals.set',
    lunch(1, '2027-03-15T05:00:00.000Z'),
    'Asha set a meal.',
    '1 did not count, as 2 was already entered',
  ],
  ...life(
    'bazar',
    { shopperId: BABU },
    'amount',
    (n) => `a receipt of ৳${n} for ${date}`,
  ),
  ...life(
    'deposits',
    { memberId: BABU },
    'amount',
    (n) => `a deposit of ৳${n} from Babu`,
  ),
  ...life(
    'utilities',
    { name: 'Gas' },
    'amount',
    (n) => `the bill “Gas” of ৳${n}`,
  ),
  ...life(
    'specialMeals',
    { label: 'Feast', participants: [{ memberId: BABU, portions: 1.5 }] },
    'totalCost',
    (n) => `the special meal “Feast” of ৳${n}`,
  ),
  [
    'cashCounts.add',
    { ...at, counted: 0 },
    'Asha counted the box, correcting cash in hand by ৳400.',
  ],
  ['cashCounts.delete', at, 'Asha deleted a cash correction of ৳400.'],
  ['cashCounts.restore', at, 'Asha restored a cash correction of ৳400.'],
  [
    'openingBalances.enter',
    {
      monthId,
      note: 'Book',
      balances: [{ id: idOf(7), memberId: BABU, amount: 500 }],
    },
    'Asha entered opening balances for 2027-03.',
    'Babu: ৳5',
  ],
  [
    'house.edit',
    { pricingMode: 'calculated' },
    "Asha changed the house's settings.",
    'Fixed rate → Calculated',
  ],
  ['invite.regenerate', {}, 'Asha replaced the House ID and the join link.'],
  [
    'members.add',
    { id: NILA, displayName: 'Nila' },
    'Asha added Nila to the house.',
  ],
  [
    'members.addMany',
    { people: [{ id: RAFI, displayName: 'Rafi' }] },
    'Asha added Rafi to the house.',
  ],
  ['members.withdraw', { ids: [RAFI] }, 'Asha took Rafi off the list again.'],
  [
    'members.edit',
    { id: BABU, sharesUtilities: false },
    "Asha changed Babu's settings.",
    'Shares utilities: yes → no',
  ],
  ['members.remove', { id: BABU }, 'Asha removed Babu from the house.'],
  ['members.readmit', { id: BABU }, 'Asha readmitted Babu.'],
  [
    'requests.permission',
    { permission: 'bazarEntry' },
    'Babu asked for a permission.',
    'Bazar Entry',
  ],
  [
    'requests.answer',
    { id: `${BABU}.bazarEntry`, approve: true },
    "Asha approved Babu's request.",
  ],
  [
    'requests.claim',
    { nameId: NILA },
    'Mitu asked to take over a name.',
    'Nila',
  ],
  [
    'members.takeOver',
    { nameId: NILA, joinerId: MITU },
    'Asha confirmed that Mitu takes over the row of Nila.',
  ],
  [
    'bazarNote.set',
    { text: 'Salt' },
    'Asha changed the bazar note.',
    'none → Salt',
  ],
  [
    'duties.set',
    { monthId, date, memberId: BABU },
    `Asha gave the bazar duty for ${date} to Babu.`,
  ],
  [
    'duties.set',
    { monthId, date, memberId: null },
    `Asha cleared the bazar duty for ${date}.`,
    'Babu → none',
  ],
  [
    'notices.post',
    { id: ENTRY, text: 'No lunch' },
    'Asha posted a notice.',
    'No lunch',
  ],
  ['notices.read', { id: ENTRY }, 'Babu read the notice.'],
  [
    'notices.setPinned',
    { id: ENTRY, pinned: false },
    'Asha took a notice down.',
  ],
  [
    'premium.grant',
    { id: idOf(8), productId: 'premium.single' },
    'Asha bought premium.',
  ],
  [
    'premium.grant',
    { id: idOf(9), productId: 'premium.family', beneficiaryIds: [BABU] },
    'Asha added housemates to their premium.',
    'For: Babu',
  ],
  [
    'months.switch',
    { id: '2027-04', carryForward: true, previewedSeq: 0 },
    'Asha closed 2027-03 and opened 2027-04.',
  ],
  [
    'house.handOver',
    { memberId: BABU },
    'Asha changed who manages the house.',
    'Asha → Babu',
  ],
]

const NAMES = { [ASHA]: 'Asha', [BABU]: 'Babu', [MITU]: 'Mitu', [NILA]: 'Nila' }
const wording = {
  t: i18next.t,
  nameOf: (id) => NAMES[id],
  format: {
    money: (amount) => `৳${amount / 100}`,
    count: String,
    day: String,
    month: String,
  },
}

const openBooks = () => {
  const person = (id) => ({ id, userId: id, displayName: NAMES[id] })
  const { rows } = foundHouse(
    idOf(0),
    {
      name: 'Flat 3B',
      currency: '৳',
      pricingMode: 'fixed',
      fixedRate: 4500,
      timeZone: 'Asia/Dhaka',
    },
    person(ASHA),
    { code: 'K7M2QX', token: 'first' },
    now,
  )
  const books = applyRows(emptyBooks(rows.house[0]), rows)
  return applyRows(books, {
    members: newMembers(books, now, [BABU, MITU].map(person)),
  })
}

test('no command is left out of the story', () => {
  const told = new Set(STORY.map(([name]) => name))
  expect([...told].sort()).toEqual(Object.keys(COMMANDS).sort())
})

test('History puts every command into a sentence', () => {
  let books = openBooks()
  for (const [i, [name, typed, sentence, detail = '']] of STORY.entries()) {
    const memberId = Object.keys(NAMES).find((id) =>
      sentence.startsWith(NAMES[id]),
    )
    const context = {
      books,
      now,
      actor: books.members[memberId],
      commandId: idOf(100 + i),
      facts: {
        invite: { code: 'P4R8TW', token: 'second' },
        premiumUntil: '2028-01-01T00:00:00.000Z',
      },
    }
    const { input } = checkedCall({ name, input: typed })
    const { subject, rows, audit } = commandOf(name).decide(context, input)
    books = applyRows(books, rows)

    const event = {
      ...audit,
      command: name,
      entityId: subject.id,
      monthId: subject.monthId,
      memberId,
    }
    const described = describeEvent(event, wording)
    expect(described.sentence).toBe(sentence)
    expect(described.details.join('\n')).toContain(detail)
    expect(described.details.join()).not.toMatch(/undefined|NaN|history\./)
  }
})
