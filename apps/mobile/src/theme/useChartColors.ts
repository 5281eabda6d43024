import { ON_DARK, ON_LIGHT, type Palette } from '@mess/shared/report/palette'
import { useScheme } from './useTheme'

export const useChartColors = (): Palette =>
  useScheme() === 'dark' ? ON_DARK : ON_LIGHT
