// What must be true once the faults have stopped and the phones have had time.
import assert from 'node:assert/strict'
import { cellsOf, liveEntries } from '@mess/shared/ledger/books'
import { figuresOf } from '@mess/shared/ledger/figures'
import { unpackBooks, unpackLedger } from '@mess/shared/ledger/packing'
import { memberOfUser } from '@mess/shared/ledger/roster'
import { MONTH_TABLES } from '@mess/shared/ledger/rows'

const plain = (value) => JSON.parse(JSON.stringify(value))
const sum = (rows, valueOf) => rows.reduce((n, row) => n + valueOf(row), 0)

const expectSame = (actual, expected, complaint) => {
  try {
    assert.deepEqual(plain(actual), plain(expected))
  } catch ({ message }) {
    assert.fail(`${complaint}\n${message}`)
  }
}

/** The house with every month, and its whole log, as the server now has them. */
export const readTruth = async (world) => {
  const books = unpackBooks(await world.read('/snapshot'))
  for (const id of Object.keys(books.months)) {
    const { ledger } = await world.read(`/months/${id}`)
    books.ledgers[id] = unpackLedger(id, ledger)
  }
  const log = []
  while (log.length < books.seq)
    log.push(...(await world.read(`/changes?since=${log.length}`)).changes)
  return { books, log, marks: new Set(log.map(({ mark }) => mark)) }
}

export const checkAgreement = ({ devices }, { books }) => {
  for (const { name, user, tabs } of devices) {
    for (const { state } of tabs) {
      expectSame(state.pending, [], `${name} still has unsent commands`)
      if (!memberOfUser(books, user.id).active) {
        assert.equal(state.books, null, `${name} shows a house that it left`)
        continue
      }
      assert.ok(state.books && state.online, `${name} is not connected`)
      const held = Object.keys(state.books.ledgers)
      const ledgers = held.map((id) => [id, books.ledgers[id]])
      expectSame(
        state.books,
        { ...books, ledgers: Object.fromEntries(ledgers) },
        `${name} disagrees with the server`,
      )
      assert.ok(held.includes(books.house.currentMonthId))
    }
  }
}

export const checkLedger = ({ books }) => {
  for (const [id, ledger] of Object.entries(books.ledgers)) {
    const figures = figuresOf(books, id)
    if (!figures) continue
    const total = (table, valueOf) => sum(liveEntries(ledger[table]), valueOf)
    const fromRows =
      total('deposits', (d) => (d.kind === 'refund' ? -d.amount : d.amount)) -
      total('bazar', (r) => (r.paidFrom === 'fund' ? r.amount : 0)) -
      total('utilities', (u) => u.amount) -
      total('specialMeals', (m) => m.totalCost)
    const balances = sum(figures.members, (member) => member.balance)
    expectSame(
      [
        figures.houseBalance,
        balances + figures.mealSurplus,
        figures.totalMeals,
      ],
      [fromRows, fromRows, sum(cellsOf(ledger), (cell) => cell.count ?? 0)],
      `The ledger of ${id} does not add up`,
    )
  }
}

export const checkClosedMonths = async (world, { log }) => {
  for (const { mark, seq } of log) {
    const closing = world.closings.get(mark)
    if (!closing) continue
    const { id } = closing.month
    const complaint = `${id} changed after it closed`
    const unpacked = (read) => ({
      ...read,
      ledger: unpackLedger(id, read.ledger),
    })
    const now = await world.readMonth(id)
    expectSame(unpacked(now), unpacked(closing), complaint)
    const later = log
      .slice(seq)
      .flatMap(({ rows }) => MONTH_TABLES.flatMap((t) => rows[t] ?? []))
    assert.ok(!later.some(({ monthId }) => monthId === id), complaint)
  }
}
