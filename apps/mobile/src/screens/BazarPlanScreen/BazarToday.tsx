import type { ReactElement } from 'react'

export const BazarToday = (): ReactElement | null => null
