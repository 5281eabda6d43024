import { useAppSelector } from '../store/store'

/** How many of the open house's entries were refused. */
export const useNotSavedCount = (): number =>
  useAppSelector(
    ({ sync }) =>
      sync.notSaved.filter(({ houseId }) => houseId === sync.houseId).length,
  )
