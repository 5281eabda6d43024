import type { ReactElement } from 'react'

export const NoticeBanner = (): ReactElement | null => null
