import { may, mealNeed } from '@mess/shared/commands/access'
import type { CellAddress } from '@mess/shared/ledger/meals'
import { useCallback } from 'react'
import type { HouseView } from '../../hooks/useHouse'

export type IsLocked = (at: CellAddress) => boolean

/** Tells the cells that the reader may only look at. */
export const useLocks = ({ house, me, today, isClosed }: HouseView): IsLocked =>
  useCallback(
    (at) => isClosed || !may(house, me, mealNeed(house, me, at, today)),
    [house, me, today, isClosed],
  )
