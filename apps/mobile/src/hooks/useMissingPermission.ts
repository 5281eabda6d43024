import { may, type Need } from '@mess/shared/commands/access'
import { useState } from 'react'
import { useHouse } from './useHouse'

/**
 * What the user lacks for `need`. A grant opens the form at once; a permission
 * that is withdrawn refuses the save instead of taking the typed form away.
 */
export const useMissingPermission = (need: Need): Need => {
  const { house, me } = useHouse()
  const isAllowed = may(house, me, need)
  const [wasAllowed, setWasAllowed] = useState(isAllowed)
  if (isAllowed && !wasAllowed) setWasAllowed(true)
  return isAllowed || wasAllowed ? null : need
}
