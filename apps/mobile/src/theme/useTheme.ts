import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'
import { dark, light, type Colors } from './colors'

type Scheme = 'light' | 'dark'

const palettes = { light, dark }

export const SchemeContext = createContext<Scheme>('light')

export const useScheme = (): Scheme => useContext(SchemeContext)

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

/** Each colour as a text's style. One that is made ahead costs less to draw. */
export const useInks = makeStyles(
  (colors) =>
    Object.fromEntries(
      Object.entries(colors).map(([tone, color]) => [tone, { color }]),
    ) as Record<keyof Colors, { color: string }>,
)
