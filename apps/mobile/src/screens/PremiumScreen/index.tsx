import type { ReactElement } from 'react'

export const PremiumScreen = (): ReactElement | null => null
