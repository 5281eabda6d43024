/** `items` in runs of `size`; the last may be shorter. */
export const chunksOf = <Item>(
  items: readonly Item[],
  size: number,
): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, i) =>
    items.slice(i * size, (i + 1) * size),
  )
