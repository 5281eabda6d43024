export const times = (count, make) =>
  Array.from({ length: count }, (_, i) => make(i))

/** Random choices that come out the same on every run. */
export const seeded = (start) => {
  let seed = start
  const below = (limit) => {
    seed = (seed * 48_271) % 2_147_483_647
    return seed % limit
  }
  const pick = (items) => items[below(items.length)]
  const shuffled = (items) =>
    items
      .map((item) => [below(1e9), item])
      .sort(([a], [b]) => a - b)
      .map(([, item]) => item)
  return { below, pick, shuffled }
}
