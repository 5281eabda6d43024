import { cached } from '../ledger/cached'

/** A language's digits and grouping. Slow to make on a phone, so made once. */
export const numbersIn = cached(
  (language: string) => new Intl.NumberFormat(language),
)
