import { amountText } from '../input/amount'
import type { english } from '../locales/english'
import {
  byDate,
  compareText,
  groupBy,
  ledgerOf,
  liveEntries,
  type Books,
  type Ledger,
} from './books'
import type { MonthId } from './dates'
import {
  boxOf,
  creditOf,
  figuresOf,
  specialShares,
  type Figures,
} from './figures'
import { sumBy, type Hundredths } from './money'
import { distinctNames, rosterOf, type Place } from './roster'
import { SLOTS } from './rows'

/** The file's headings, in the reader's language. */
export type CsvWords = typeof english.statement.csv

/** Text, a count, money, or nothing. */
export type CsvCell = string | number | { money: Hundredths } | null
type Table = CsvCell[][]

interface Source {
  figures: Figures
  ledger: Ledger
  roster: Place[]
  words: CsvWords
  nameOf: (memberId: string) => string
}

/** Without it, Excel reads the file in the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF'
const STARTS_A_FORMULA = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/

const cellText = (cell: CsvCell): string => {
  if (cell === null) return ''
  if (typeof cell === 'number') return String(cell)
  if (typeof cell === 'object') return amountText(cell.money)
  const text = STARTS_A_FORMULA.test(cell) ? `'${cell}` : cell
  // Some spreadsheets also split on semicolons and tabs.
  return /[",;\t\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text
}

export const csvText = (rows: Table): string =>
  BYTE_ORDER_MARK +
  rows.map((row) => `${row.map(cellText).join(',')}\r\n`).join('')

const money = (amount: Hundredths | null = null): CsvCell =>
  amount === null ? null : { money: amount }

const balances = ({ figures, words, nameOf }: Source): Table => {
  const { members, totalMeals } = figures
  const columns = [
    'deposits',
    'mealCost',
    'utilityShare',
    'specialShare',
    'balance',
  ] as const
  return [
    [words.balances],
    [words.member, words.meals, ...columns.map((column) => words[column])],
    ...members.map((row) => [
      nameOf(row.memberId),
      row.meals,
      ...columns.map((column) => money(row[column])),
    ]),
    [
      words.total,
      totalMeals,
      ...columns.map((column) => money(sumBy(members, (row) => row[column]))),
    ],
  ]
}

const meals = ({ figures, ledger, words, nameOf }: Source): Table => {
  const days = figures.members.flatMap(({ memberId }) => {
    const counted = Object.values(ledger.meals[memberId] ?? {}).filter(
      (cell) => cell.count !== null,
    )
    return [...groupBy(counted, (cell) => cell.date)].map(([date, cells]) => ({
      memberId,
      date,
      cells,
    }))
  })
  return [
    [words.meals],
    [
      words.date,
      words.member,
      ...SLOTS.map((slot) => words[slot]),
      words.total,
    ],
    ...days
      .sort((a, b) => compareText(a.date, b.date))
      .map(({ date, memberId, cells }) => [
        date,
        nameOf(memberId),
        ...SLOTS.map(
          (slot) => cells.find((cell) => cell.slot === slot)?.count ?? null,
        ),
        sumBy(cells, (cell) => cell.count ?? 0),
      ]),
  ]
}

/** One row a receipt, so that the amounts can be summed; its items run across. */
const receipts = ({ ledger, words, nameOf }: Source): Table => {
  const rows = liveEntries(ledger.bazar).sort(byDate)
  const mostItems = Math.max(0, ...rows.map(({ items }) => items.length))
  const itemHeadings = Array.from({ length: mostItems }, (_, i) => [
    `${words.item} ${i + 1}`,
    `${words.price} ${i + 1}`,
  ])
  return [
    [words.receipts],
    [
      words.date,
      words.shopper,
      words.paidFrom,
      words.amount,
      ...itemHeadings.flat(),
    ],
    ...rows.map((receipt) => [
      receipt.date,
      nameOf(receipt.shopperId),
      words[receipt.paidFrom],
      money(receipt.amount),
      ...receipt.items.flatMap(({ name, price }) => [name, money(price)]),
    ]),
  ]
}

const deposits = ({ ledger, words, nameOf }: Source): Table => [
  [words.deposits],
  [words.date, words.member, words.kind, words.amount, words.note],
  ...liveEntries(ledger.deposits)
    .sort(byDate)
    .map((deposit) => [
      deposit.date,
      nameOf(deposit.memberId),
      words[deposit.kind],
      money(creditOf(deposit)),
      deposit.note,
    ]),
]

const utilities = ({ ledger, words }: Source): Table => [
  [words.utilities],
  [words.date, words.name, words.amount],
  ...liveEntries(ledger.utilities)
    .sort(byDate)
    .map(({ date, name, amount }) => [date, name, money(amount)]),
]

/** One row a participant, so that the shares sum to what the meals cost. */
const specialMeals = ({ ledger, roster, words, nameOf }: Source): Table => [
  [words.specialMeals],
  [words.date, words.name, words.member, words.portions, words.share],
  ...liveEntries(ledger.specialMeals)
    .sort(byDate)
    .flatMap((meal) => {
      const shares = specialShares(meal, roster)
      return meal.participants.map(({ memberId, portions }) => [
        meal.date,
        meal.label,
        nameOf(memberId),
        portions,
        money(shares.get(memberId)),
      ])
    }),
]

const TABLES = [balances, meals, receipts, deposits, utilities, specialMeals]

/** A month as tables with a blank line between; null if it has no figures. */
export const monthCsv = (
  books: Books,
  monthId: MonthId,
  words: CsvWords,
): string | null => {
  const figures = figuresOf(books, monthId)
  if (!figures) return null
  const names = distinctNames(books.members)
  const source: Source = {
    figures,
    ledger: ledgerOf(books, monthId),
    roster: rosterOf(books, monthId),
    words,
    nameOf: (id) => names[id] ?? '',
  }
  return csvText([
    [words.house, books.house.name],
    [words.month, monthId],
    [words.currency, books.house.currency],
    [words.rate, money(figures.mealRate)],
    [words.breakEven, money(figures.breakEvenRate)],
    [words.surplus, money(figures.mealSurplus)],
    [words.houseBalance, money(figures.houseBalance)],
    [words.openingCash, money(boxOf(figures.totals).opening)],
    [words.corrections, money(boxOf(figures.totals).corrected)],
    [words.cashInHand, money(figures.cashInHand)],
    ...TABLES.flatMap((table) => [[], ...table(source)]),
  ])
}

/** Keeps the house's own script, without what a file system or a file URL trips on. */
export const csvFileName = (houseName: string, monthId: MonthId): string => {
  const safe = houseName.replace(/[^\w\u00a1-\uffff]+/g, ' ').trim()
  const words = [...safe].slice(0, 50).join('').split(' ').filter(Boolean)
  return `${[...words, monthId].join('-')}.csv`
}
