import { chunksOf } from '../ledger/chunks'
import { dayNumber, daysOf } from '../ledger/dates'
import type { MemberFigures } from '../ledger/figures'
import { cellId } from '../ledger/meals'
import { SLOTS } from '../ledger/rows'
import { markup, type Markup } from './html'
import type { Source } from './source'

/**
 * A page's worth. Each gets a table of its own, with its own headings, since
 * not every print engine repeats them when a table runs over.
 */
const MEMBERS_PER_PAGE = 15

export const mealSection = (source: Source): Markup => {
  const { monthId, ledger, members, words, format, nameOf } = source
  const days = daysOf(monthId)

  const memberRows = ({ memberId, meals }: MemberFigures): Markup => {
    const name = markup`<td class="name" rowspan="3">${nameOf(memberId)}</td>`
    const total = markup`<td class="sum" rowspan="3">${format.count(meals)}</td>`
    const rows = SLOTS.map((slot, i) => {
      const cells = days.map((date) => {
        const cell = ledger.meals[memberId]?.[cellId({ memberId, date, slot })]
        const count = cell?.count ?? null
        return markup`<td>${count === null ? null : format.count(count)}</td>`
      })
      return markup`<tr>${i ? null : name}<td class="slot">${words.slots[slot]}</td>${cells}${i ? null : total}</tr>`
    })
    return markup`<tbody>${rows}</tbody>`
  }

  const headings = markup`<thead><tr><th class="name">${words.member}</th><th></th>${days.map(
    (day) => markup`<th>${format.count(dayNumber(day))}</th>`,
  )}<th class="sum">${words.total}</th></tr></thead>`

  return markup`${chunksOf(members, MEMBERS_PER_PAGE).map(
    (page) =>
      markup`<table class="grid"><caption>${source.books.house.name} · ${format.month(monthId)} · ${words.slotKey}</caption>${headings}${page.map(memberRows)}</table>`,
  )}`
}
