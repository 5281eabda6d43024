import * as z from 'zod'
import { isTimeZone, toInstant } from '../ledger/dates'
import { LIMITS } from '../ledger/limits'
import { PERMISSIONS, PRICING_MODES, SLOTS } from '../ledger/rows'
import type { ErrorCode } from './refusal'

// Each input's rules, declared once for the forms and for the server.
// A message is an error code, which either side words from the locale files.

/** NUL and half a surrogate pair: no database gives either back as it came. */
const UNSTORABLE = /[\0\ud800-\udfff]/u
const VISIBLE = /[^\s\p{Cc}\p{Cf}]/u

const text = (max: number, tooLong: ErrorCode) =>
  z
    .string()
    .trim()
    .refine((value) => !UNSTORABLE.test(value), 'bad_characters')
    .refine(
      (value) => value.length <= max * 2 && [...value].length <= max,
      tooLong,
    )

const line = (max: number, tooLong: ErrorCode) =>
  text(max, tooLong)
    .overwrite((value) => value.replace(/\s+/g, ' '))
    .refine((value) => VISIBLE.test(value), 'name_blank')

export const name = line(LIMITS.name, 'name_too_long')
export const currency = line(LIMITS.currency, 'currency_too_long')
export const note = text(LIMITS.note, 'text_too_long')
export const filledNote = note.refine((v) => VISIBLE.test(v), 'text_blank')

export const uuid = z.guid().toLowerCase()

/** The id of something that exists. A wrong one is "not found", not bad input. */
export const reference = z
  .string()
  .regex(/^[\w.-]{1,120}$/)
  .refine((id) => !(id in Object.prototype), 'Not an id')
  .overwrite((id) => (/^[\da-f-]{36}$/i.test(id) ? id.toLowerCase() : id))

export const signedAmount = z
  .int({
    error: (issue) =>
      typeof issue.input === 'number' && !Number.isInteger(issue.input)
        ? 'amount_fractional'
        : undefined,
  })
  .min(-LIMITS.amount, 'amount_too_large')
  .max(LIMITS.amount, 'amount_too_large')
export const amountOrZero = signedAmount.min(0, 'amount_negative')
export const amount = amountOrZero.min(1, 'amount_zero')

const inHalves = (min: number, max: number, code: ErrorCode) =>
  z
    .number(code)
    .min(min, code)
    .max(max, code)
    .refine((value) => Number.isInteger(value * 2), code)

export const mealCount = inHalves(0, LIMITS.mealCount, 'bad_count')
export const portions = inHalves(0.5, LIMITS.portions, 'bad_portions')

export const pattern = z.object({
  breakfast: mealCount,
  lunch: mealCount,
  dinner: mealCount,
})

export const day = z.iso.date('bad_date')
export const monthId = z
  .string()
  .regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/, 'bad_month')

export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) => {
    const epochMs = Date.parse(value)
    return Number.isNaN(epochMs) ? value : toInstant(epochMs)
  })
  .refine((value) => /^\d{4}-/.test(value), 'bad_date')

export const timeZone = z
  .string()
  .regex(/^[A-Za-z][\w+/-]{0,63}$/, { error: 'bad_time_zone', abort: true })
  .refine(isTimeZone, 'bad_time_zone')

export const slot = z.enum(SLOTS)
export const permission = z.enum(PERMISSIONS)
export const pricingMode = z.enum(PRICING_MODES)

/** A flag that may also arrive as the text of a query string. */
export const flag = z.union([z.boolean(), z.stringbool()])

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'bad_email')
  .refine(
    (value) =>
      /^[^\s@,;<>"]+@[^\s@,;<>"]+\.[^\s@,;<>".]+$/.test(value) &&
      !UNSTORABLE.test(value),
    'bad_email',
  )

export const password = z
  .string()
  .min(LIMITS.passwordMin, 'password_too_short')
  .max(LIMITS.passwordMax, 'password_too_long')
