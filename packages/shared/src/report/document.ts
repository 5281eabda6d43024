import { countedMembers } from '../ledger/analysis'
import { ledgerOf, type Books } from '../ledger/books'
import type { MonthId } from '../ledger/dates'
import { figuresOf } from '../ledger/figures'
import { distinctNames } from '../ledger/roster'
import { analysisSection } from './analysis'
import { bazarSection } from './bazar'
import { markup, type Markup } from './html'
import { managerSection } from './manager'
import { mealSection } from './meals'
import type { ReportFormat, ReportWords, Source } from './source'
import { styleSheet, type ReportFonts } from './styles'
import { summarySection } from './summary'

export const SECTIONS = [
  'summary',
  'analysis',
  'meal',
  'bazar',
  'manager',
] as const
export type SectionName = (typeof SECTIONS)[number]

const BODIES: Record<SectionName, (source: Source) => Markup> = {
  summary: summarySection,
  analysis: analysisSection,
  meal: mealSection,
  bazar: bazarSection,
  manager: managerSection,
}

export interface ReportRequest {
  books: Books
  monthId: MonthId
  sections: readonly SectionName[]
  /** What a browser offers as the PDF's name. */
  title: string
  /** The line under the house's name: the month, and whether it is final. */
  subtitle: string
  language: string
  words: ReportWords
  format: ReportFormat
  fonts: ReportFonts
}

/** A month as one HTML document without scripts; null if it has no figures. */
export const reportHtml = (request: ReportRequest): string | null => {
  const { books, monthId, words, format } = request
  const figures = figuresOf(books, monthId)
  if (!figures) return null
  const names = distinctNames(books.members)
  const source: Source = {
    books,
    monthId,
    figures,
    words,
    format,
    ledger: ledgerOf(books, monthId),
    members: countedMembers(books, figures),
    nameOf: (id) => names[id] ?? '',
  }
  const sections = SECTIONS.filter((name) => request.sections.includes(name))
  return markup`<!doctype html>
<html lang="${request.language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${request.title}</title>
<style>${styleSheet(request.fonts)}</style></head>
<body><h1>${books.house.name}</h1><p>${request.subtitle}</p>
${sections.map(
  (name) =>
    markup`<section><h2>${words.sections[name]}</h2>${BODIES[name](source)}</section>`,
)}</body></html>`.text
}
