import type { ReactElement } from 'react'

export const ReportScreen = (): ReactElement | null => null
