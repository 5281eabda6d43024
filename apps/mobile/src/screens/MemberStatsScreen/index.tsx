import type { ReactElement } from 'react'

export const MemberStatsScreen = (): ReactElement | null => null
