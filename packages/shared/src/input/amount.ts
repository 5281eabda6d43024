import type { ErrorCode } from '../commands/refusal'
import { LIMITS } from '../ledger/limits'
import type { Hundredths } from '../ledger/money'
import { plainText } from './digits'

export type Parsed<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: ErrorCode }

export interface AmountOptions {
  /** The house's own symbol, which may be typed beside the number. */
  currency?: string
  allowNegative?: boolean
  allowZero?: boolean
}

const UNIT =
  '\\p{Sc}|(?:taka|tk|bdt|rupees?|rs|inr|npr|pkr|lkr|usd|eur|gbp|aed|sar|rm|rp|kr|zł|টাকা|রুপি|रु)\\.?'
const UNIT_BEFORE = new RegExp(`^(-?) ?(?:${UNIT}) ?`, 'u')
const UNIT_AFTER = new RegExp(` ?(?:${UNIT})$`, 'u')
const CLOSING_MARK = / ?(?:\/[-=]?|=)$/

/** Thousands as in 1,250,000 or, in lakhs, 12,50,000. */
const GROUPED = /^[1-9]\d{0,2}(?:_\d{3})+$|^[1-9]\d?(?:_\d{2})+_\d{3}$/

const bareNumber = (term: string): string =>
  term
    .trim()
    .replace(CLOSING_MARK, '')
    .replace(UNIT_AFTER, '')
    .replace(CLOSING_MARK, '')
    .replace(UNIT_BEFORE, '$1')

/** Where the decimal mark is, or -1: the last mark, unless it groups thousands. */
const decimalMarkIn = (number: string): number => {
  const at = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','))
  if (at < 0 || number.indexOf(number.charAt(at)) < at) return -1
  return /^[1-9]\d{0,2},\d{3}$/.test(number) ? -1 : at
}

const parseTerm = (term: string): Parsed<Hundredths> => {
  const bare = bareNumber(term)
  const sign = bare.startsWith('-') ? -1 : 1
  const number = bare.replace(/^- ?/, '')
  if (!/^[\d.,' ’]+$/.test(number) || !/\d/.test(number)) {
    return { error: 'amount_unreadable' }
  }
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(number)) return { error: 'amount_ambiguous' }

  const at = decimalMarkIn(number)
  const units = at < 0 ? number : number.slice(0, at)
  const fraction = at < 0 ? '' : number.slice(at + 1)
  const groups = units.replace(/\D/g, '_')
  const isWellGrouped = !groups.includes('_') || GROUPED.test(groups)
  if (!isWellGrouped || /\D/.test(fraction))
    return { error: 'amount_separators' }
  if (fraction.length > 2) return { error: 'amount_decimals' }
  return {
    value: sign * Number(groups.replace(/_/g, '') + fraction.padEnd(2, '0')),
  }
}

/** Reads an amount as people type it: `৳1,250.50`, `500/-`, `১২০+৮০`. */
export const parseAmount = (
  typed: string,
  { currency = '', allowNegative, allowZero }: AmountOptions = {},
): Parsed<Hundredths> => {
  let text = plainText(typed).toLowerCase()
  if (!text) return { error: 'amount_missing' }
  if (/^[^\d.,+-][^\d]*$/.test(currency)) {
    text = text.split(currency.toLowerCase()).join('¤')
  }

  let total = 0
  for (const term of text.replace(/^\+/, '').split('+')) {
    const part = parseTerm(term)
    if (part.error) return part
    if (part.value < 0 && !allowNegative) return { error: 'amount_negative' }
    total += part.value
    if (Math.abs(total) > LIMITS.amount) return { error: 'amount_too_large' }
  }
  return total === 0 && !allowZero ? { error: 'amount_zero' } : { value: total }
}

/** An amount as a field holds it: text that `parseAmount` reads back exactly. */
export const amountText = (amount: Hundredths): string => {
  const digits = String(Math.abs(amount)).padStart(3, '0')
  const text = `${digits.slice(0, -2)}.${digits.slice(-2)}`.replace(/\.00$/, '')
  return amount < 0 ? `-${text}` : text
}

/** Reads a meal count or portions: `1.5`, `1,5`, `১.৫`, `1½`. */
export const parseCount = (
  typed: string,
  max: number = LIMITS.mealCount,
): Parsed<number> => {
  const text = plainText(typed).replace(/ ?½$|(?:^| )1\/2$/, '.5')
  const value = /^(?:\d+[.,]?\d*|[.,]\d+)$/.test(text)
    ? Number(text.replace(',', '.'))
    : NaN
  if (value <= max && Number.isInteger(value * 2)) return { value }
  return { error: max === LIMITS.mealCount ? 'bad_count' : 'bad_portions' }
}
