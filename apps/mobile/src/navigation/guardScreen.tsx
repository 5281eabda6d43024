import type { ReactElement } from 'react'
import { CrashBoundary } from '../components/CrashBoundary'

interface ScreenLayout {
  route: { name: string }
  navigation: { goBack(): void }
  children: ReactElement
}

const FIRST_SCREENS = ['Tabs', 'Dashboard']

/** A navigator's `screenLayout`, which keeps a crash to its own screen. */
export const guardScreen = ({
  route,
  navigation,
  children,
}: ScreenLayout): ReactElement => (
  <CrashBoundary
    onBack={
      FIRST_SCREENS.includes(route.name) ? undefined : () => navigation.goBack()
    }
  >
    {children}
  </CrashBoundary>
)
