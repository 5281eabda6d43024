import { expect, test } from 'vitest'
import { nameMatcher } from '../src/input/search'

const NAMES = ['Md. Rafiul Islam', 'Rafi (2)', 'José', 'রফিক']

test.each([
  ['  ', NAMES],
  ['RAFI', ['Md. Rafiul Islam', 'Rafi (2)']],
  ['islam  raf', ['Md. Rafiul Islam']],
  ['(2', ['Rafi (2)']],
  ['jose', ['José']],
  ['রফি', ['রফিক']],
  ['.*', []],
])('a search for "%s" finds %j', (query, found) => {
  expect(NAMES.filter(nameMatcher(query))).toEqual(found)
})
