import type { Category } from '../ledger/analysis'

/** Okabe and Ito's colours, which colour-blind readers can tell apart. */
const OKABE_ITO = {
  orange: '#e69f00',
  skyBlue: '#56b4e9',
  green: '#009e73',
  blue: '#0072b2',
  vermillion: '#d55e00',
} as const

export type Palette = Record<Category | 'meals' | 'rate' | 'cost', string>

export const ON_LIGHT: Palette = {
  bazar: OKABE_ITO.blue,
  utilities: OKABE_ITO.vermillion,
  specialMeals: OKABE_ITO.green,
  meals: OKABE_ITO.blue,
  rate: OKABE_ITO.blue,
  cost: OKABE_ITO.vermillion,
}

export const ON_DARK: Palette = {
  bazar: OKABE_ITO.skyBlue,
  utilities: OKABE_ITO.orange,
  specialMeals: OKABE_ITO.green,
  meals: OKABE_ITO.skyBlue,
  rate: OKABE_ITO.skyBlue,
  cost: OKABE_ITO.orange,
}
