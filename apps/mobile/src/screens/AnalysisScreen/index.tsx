import type { ReactElement } from 'react'

export const AnalysisScreen = (): ReactElement | null => null
