import { describe, expect, it } from 'vitest'
import { parseNames } from '../src/input/names'

describe('a pasted list of names', () => {
  it.each([
    '1. Rafi',
    '2)Rafi',
    '(3) Rafi',
    '4 - Rafi',
    '৫। Rafi',
    '6\tRafi',
    '- Rafi',
    '•Rafi',
    '* 7. Rafi',
    '#8 Rafi',
    'Rafi,',
    '\ufeff \u200eRafi\u00a0',
  ])('reads %j as Rafi', (line) => {
    expect(parseNames(line)).toEqual(['Rafi'])
  })

  it.each(['Md. Rafi', 'Rafi 2', 'Anne-Marie', '2Pac', 'রাফি ২', 'র\u200d্যাব'])(
    'leaves %j as it is',
    (name) => {
      expect(parseNames(name)).toEqual([name])
    },
  )

  it('splits on any line ending', () => {
    expect(parseNames('A\r\nB\nC\rD\u2028E')).toEqual(['A', 'B', 'C', 'D', 'E'])
  })

  it('skips lines that hold no name', () => {
    expect(parseNames('\n  \n---\n3.\n4\n•\n===\nMina\n')).toEqual(['Mina'])
  })

  it('keeps two people with one name', () => {
    expect(parseNames('Rafi\nRafi')).toEqual(['Rafi', 'Rafi'])
  })
})
