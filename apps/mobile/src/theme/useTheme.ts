import { createContext, useContext } from 'react'
import { StyleSheet, useColorScheme } from 'react-native'
import { dark, light, type Colors } from './colors'

type Scheme = 'light' | 'dark'

const palettes = { light, dark }

export const ThemeContext = createContext<Scheme | 'system'>('system')

export const useScheme = (): Scheme => {
  const chosen = useContext(ThemeContext)
  const system = useColorScheme()
  if (chosen !== 'system') return chosen
  return system === 'dark' ? 'dark' : 'light'
}

export const useColors = (): Colors => palettes[useScheme()]

/** Returns a hook whose styles are built once for each scheme. */
export const makeStyles = <T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T,
): (() => T) => {
  const cache: Partial<Record<Scheme, T>> = {}
  const stylesFor = (scheme: Scheme): T =>
    (cache[scheme] ??= StyleSheet.create(build(palettes[scheme])))
  return function useStyles(): T {
    return stylesFor(useScheme())
  }
}
