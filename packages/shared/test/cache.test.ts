import { expect, it } from 'vitest'
import { openFigures } from '../src/ledger/figures'
import { Cache } from '../src/sync/cache'
import { booksFor } from './support/books'

it('a month of over 2 MB is kept whole, in records that Android can read', async () => {
  const records = new Map()
  const storage = {
    multiGet: async (keys) => keys.map((key) => [key, records.get(key)]),
    multiSet: async (pairs) => pairs.forEach((pair) => records.set(...pair)),
  }
  const name = 'চাল'.repeat(25)
  const books = booksFor({
    bazar: Array(3000).fill({ amount: 100, items: [{ name }] }),
    deposits: Array(3000).fill({ amount: 300, note: name }),
  })
  const cache = new Cache(storage, 'owner|', 'house')
  await cache.save(books, [])

  const sizes = [...records.values()].map((json) => Buffer.byteLength(json))
  expect(sizes.reduce((a, b) => a + b)).toBeGreaterThan(2_000_000)
  expect(Math.max(...sizes)).toBeLessThan(2_000_000)
  expect(openFigures((await cache.load()).books).houseBalance).toBe(600_000)
})
