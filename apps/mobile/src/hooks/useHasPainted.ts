import { useDeferredValue } from 'react'

/** False in a component's first frame, which can leave out what is not in view. */
export const useHasPainted = (): boolean => useDeferredValue(true, false)
