import type { Books, Ledger } from '../ledger/books'
import type { Day, MonthId } from '../ledger/dates'
import type { Figures, MemberFigures } from '../ledger/figures'
import type { Hundredths } from '../ledger/money'
import type { english } from '../locales/english'

/** The document's wording, in the reader's language. */
export type ReportWords = typeof english.report.document

export interface ReportFormat {
  money(amount: Hundredths | null): string
  count(count: number): string
  day(day: Day): string
  month(monthId: MonthId): string
}

/** What every section of a report is drawn from. */
export interface Source {
  books: Books
  monthId: MonthId
  ledger: Ledger
  figures: Figures
  members: MemberFigures[]
  words: ReportWords
  format: ReportFormat
  nameOf(memberId: string): string
}
