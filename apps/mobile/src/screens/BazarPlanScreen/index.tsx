import type { ReactElement } from 'react'

export const BazarPlanScreen = (): ReactElement | null => null
