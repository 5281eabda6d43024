import type { Instant } from '@mess/shared/ledger/dates'
import type { TFunction } from 'i18next'
import type { Format } from '../../hooks/useFormat'

/** What it takes to put an event into words. */
export interface Wording {
  t: TFunction
  format: Format
  nameOf(memberId: string): string
  /** Formats an instant in the house's time zone. */
  clock(instant: Instant): string
}

export interface Description {
  sentence: string
  details: string[]
}
