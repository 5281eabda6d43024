import type { ReactElement } from 'react'

export const NoticesScreen = (): ReactElement | null => null
