import { createContext } from 'react'

/** True inside a Sheet, whose inputs must report their focus to it. */
export const SheetContext = createContext(false)
