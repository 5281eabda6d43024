import type { LinkingOptions } from '@react-navigation/native'
import type { HouseRoutes } from '../navigation/routes'

/** A phone's back button needs no addresses. */
export const screenAddresses: LinkingOptions<HouseRoutes> | undefined =
  undefined

/** A phone has no address bar to tidy. */
export const resetAddress = (): void => {}
