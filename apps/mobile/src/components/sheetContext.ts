import { createContext } from 'react'

/** While it slides in, a sheet can leave out what is not in view. */
export type SheetStage = 'opening' | 'open'

/** Null outside a sheet. */
export const SheetContext = createContext<SheetStage | null>(null)
