import { markup, type Content, type Markup } from './html'

export interface Column {
  heading: string
  /** A `number` is set right and unbroken; a `short` text is unbroken. */
  kind?: 'number' | 'short' | 'bar'
}

interface Table {
  title: string
  columns: Column[]
  rows: Content[][]
  total?: Content[]
  /** Printed in place of a table that has no rows. */
  empty: string
}

export const numbers = (...headings: string[]): Column[] =>
  headings.map((heading) => ({ heading, kind: 'number' }))

export const table = ({
  title,
  columns,
  rows,
  total,
  empty,
}: Table): Markup => {
  if (!rows.length) return markup`<h3>${title}</h3><p>${empty}</p>`
  const kindOf = (i: number): string => columns[i]?.kind ?? 'text'
  const cells = (row: Content[]): Markup[] =>
    row.map((cell, i) => markup`<td class="${kindOf(i)}">${cell}</td>`)
  const headings = columns.map(
    ({ heading }, i) => markup`<th class="${kindOf(i)}">${heading}</th>`,
  )
  // The total is not a footer, which a browser would print on every page.
  return markup`<h3>${title}</h3><table>
<thead><tr>${headings}</tr></thead>
<tbody>${rows.map((row) => markup`<tr>${cells(row)}</tr>`)}
${total ? markup`<tr class="total">${cells(total)}</tr>` : null}</tbody></table>`
}

/** Labelled figures, side by side. */
export const facts = (...pairs: [label: string, value: string][]): Markup =>
  markup`<div class="facts">${pairs.map(
    ([label, value]) => markup`<div><b>${value}</b>${label}</div>`,
  )}</div>`
