import type { LinkingOptions } from '@react-navigation/native'
import type { HouseRoutes } from '../navigation/routes'

/** With an address a screen, the browser's Back goes back inside the app. */
export const screenAddresses: LinkingOptions<HouseRoutes> | undefined = {
  prefixes: [],
  config: { path: 'app', screens: {} },
}

/** Clears a used join link, or a screen of the last visit, from the address bar. */
export const resetAddress = (): void =>
  window.history.replaceState(null, '', '/')
