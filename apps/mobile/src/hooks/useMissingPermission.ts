import { may, type Need } from '@mess/shared/commands/access'
import { useState } from 'react'
import { useHouse } from './useHouse'

/**
 * What the user lacks for `need`, as of mounting: a permission that is
 * withdrawn later refuses the save instead of taking the typed form away.
 */
export const useMissingPermission = (need: Need): Need => {
  const { house, me } = useHouse()
  const [missing] = useState(() => (may(house, me, need) ? null : need))
  return missing
}
