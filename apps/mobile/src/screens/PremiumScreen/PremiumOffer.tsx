import type { ReactElement } from 'react'

export const PremiumOffer = (): ReactElement | null => null
