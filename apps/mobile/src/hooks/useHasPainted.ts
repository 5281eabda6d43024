import { useDeferredValue } from 'react'

/** False in a component's first frame, which can leave out what is not in view. */
export const useHasPainted = (): boolean => useDeferredValue(true, false)

const FIRST_ROWS = 6

/** The rows of a long card: its top ones in the first frame, then all. */
export const useTopRowsFirst = <Item>(
  rows: readonly Item[],
): readonly Item[] => (useHasPainted() ? rows : rows.slice(0, FIRST_ROWS))
