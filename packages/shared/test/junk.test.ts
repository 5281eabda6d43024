import fc from 'fast-check'
import { expect, it } from 'vitest'
import { isErrorCode } from '../src/commands/refusal'
import { amountText, parseAmount, parseCount } from '../src/input/amount'
import { parseInvitation } from '../src/input/invite'
import { parseNames } from '../src/input/names'
import { LIMITS } from '../src/ledger/limits'

/** Any text, and text made of the pieces that the parsers look for. */
const typed = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({
    unit: fc.constantFrom(
      ...'0159১৫.,+-−/ e৳%\n\r\t',
      ...['Tk', '/-', '999999', 'https://', '/join/', 'a'.repeat(32)],
    ),
  }),
)

const forAnyText = (check) =>
  fc.assert(fc.property(typed, check), { seed: 7, numRuns: 3000 })

it('any text is a whole amount within the limit, or an error with words', () =>
  forAnyText((text) => {
    const options = { currency: '৳', allowNegative: true }
    const { value, error } = parseAmount(text, options)
    if (error) return void expect(isErrorCode(error)).toBe(true)
    expect(Number.isInteger(value)).toBe(true)
    expect(Math.abs(value)).toBeLessThanOrEqual(LIMITS.amount)
    expect(parseAmount(amountText(value), options).value).toBe(value)
  }))

it('any text is a count in halves, or an error with words', () =>
  forAnyText((text) => {
    const { value, error } = parseCount(text)
    if (error) expect(isErrorCode(error)).toBe(true)
    else expect([...Array(19).keys()]).toContain(value * 2)
  }))

it('any pasted list gives names that are trimmed and on one line', () =>
  forAnyText((text) => {
    for (const name of parseNames(text)) expect(name).toMatch(/^\S(.*\S)?$/u)
  }))

it("any text is no invitation, or a House ID or a link's token", () =>
  forAnyText((text) => {
    const found = parseInvitation(text)
    if (found) expect(found.code ?? found.joinToken).toMatch(/^(\S{6}|[\w-]+)$/)
  }))
