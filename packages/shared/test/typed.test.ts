import { describe, expect, it } from 'vitest'
import { email } from '../src/commands/fields'
import { amountText, parseAmount, parseCount } from '../src/input/amount'
import { joinLink, parseInvitation } from '../src/input/invite'
import { countAfterTap } from '../src/ledger/meals'

describe('an amount', () => {
  it.each([
    ['500', 50_000],
    [' 500 ', 50_000],
    ['500.', 50_000],
    ['0500', 50_000],
    ['250,50', 25_050],
    ['1,500', 150_000],
    ['1 500', 150_000],
    ['1\u202f500', 150_000],
    ['1,25,000.50', 12_500_050],
    ['125,000.50', 12_500_050],
    ['125.000,50', 12_500_050],
    ['১২৫০.৫০', 125_050],
    ['१२५०.५०', 125_050],
    ['١٢٥٠٫٥٠', 125_050],
    ['１２５０．５０', 125_050],
    ['৳500', 50_000],
    ['Tk 500', 50_000],
    ['Tk. 500', 50_000],
    ['500 tk', 50_000],
    ['500/-', 50_000],
    ['৫০০ টাকা', 50_000],
    ['120+80+45.5', 24_550],
    ['19.99', 1999],
    ['1.15', 115],
    ['8.2', 820],
    ['12,500.00', 1_250_000],
    ['10000000', 1_000_000_000],
  ])('typed as "%s" is %i hundredths', (typed, value) => {
    expect(parseAmount(typed)).toEqual({ value })
  })

  it.each([
    ['1.500', 'amount_ambiguous'],
    ['1.2.3', 'amount_separators'],
    ['12abc', 'amount_unreadable'],
    ['1e3', 'amount_unreadable'],
    ['0', 'amount_zero'],
    ['-5', 'amount_negative'],
    ['10000000.01', 'amount_too_large'],
    ['9000000+2000000', 'amount_too_large'],
    ['1.2345', 'amount_decimals'],
    ['  ', 'amount_missing'],
  ])('typed as "%s" is refused as %s', (typed, error) => {
    expect(parseAmount(typed)).toEqual({ error })
  })

  it("may carry the house's own symbol", () => {
    expect(parseAmount('KSh 500', { currency: 'KSh' })).toEqual({
      value: 50_000,
    })
  })

  it('may be negative where the field allows it', () => {
    expect(parseAmount('−45.55', { allowNegative: true })).toEqual({
      value: -4555,
    })
  })

  it('of 12,500.00 is the same after being opened and saved', () => {
    expect(parseAmount(amountText(1_250_000))).toEqual({ value: 1_250_000 })
  })
})

describe('a meal count', () => {
  it.each(['1.5', '1,5', '১.৫', '1½'])('typed as "%s" is 1.5', (typed) => {
    expect(parseCount(typed)).toEqual({ value: 1.5 })
  })

  it.each(['1.25', '9.5', '-1', 'two', ''])(
    'typed as "%s" is refused',
    (typed) => {
      expect(parseCount(typed)).toEqual({ error: 'bad_count' })
    },
  )

  it('goes 0, 0.5, 1, 2 and on to 9, then 0, when tapped', () => {
    const counts = [0, 0.5, 1, 2, 3, 4, 5, 6, 7, 8, 9]
    expect(counts.map(countAfterTap)).toEqual([...counts.slice(1), 0])
  })

  it('goes from 1.5 to 2 when tapped', () => {
    expect(countAfterTap(1.5)).toBe(2)
  })
})

describe('the Join field', () => {
  const server = 'https://mess.example'
  const link = joinLink(server, 'aB3_x-9')

  it.each(['K7M2QX', 'k7m2qx', ' k7m 2Qx\r\n'])(
    'reads %j as a House ID',
    (typed) => {
      expect(parseInvitation(typed)).toEqual({ code: 'K7M2QX' })
    },
  )

  it.each([link, ` ${link}/ `, `Join our mess: ${link}. See you!`])(
    'finds the link in "%s"',
    (typed) => {
      expect(parseInvitation(typed)).toEqual({ joinToken: 'aB3_x-9', server })
    },
  )

  it.each(['', 'K7M2Q', server])('finds no invitation in "%s"', (typed) => {
    expect(parseInvitation(typed)).toBeNull()
  })
})

it('an email is the same whatever its letter case or surrounding spaces', () => {
  expect(email.parse('  Rafi@Example.COM ')).toBe('rafi@example.com')
})
