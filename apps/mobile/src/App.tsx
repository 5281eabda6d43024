// Expo sets up the loading of chunks, which a start in Bangla needs at once.
import 'expo'
import './i18n'
import type { ReactElement } from 'react'
import { useColorScheme } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'
import { CrashBoundary } from './components/CrashBoundary'
import { FormatContext, useHouseFormat } from './hooks/useFormat'
import { useLaunch } from './hooks/useLaunch'
import { useReminderUpkeep } from './hooks/useReminderUpkeep'
import { Root } from './navigation/Root'
import { startCrashReports } from './platform/crashes'
import { GestureRoot } from './platform/gestures'
import { store, useAppSelector } from './store/store'
import { SchemeContext } from './theme/useTheme'

startCrashReports()

const ThemedApp = (): ReactElement => {
  const theme = useAppSelector((state) => state.ui.theme)
  const system = useColorScheme() === 'dark' ? 'dark' : 'light'
  useLaunch()
  useReminderUpkeep()
  return (
    <SchemeContext value={theme === 'system' ? system : theme}>
      <FormatContext value={useHouseFormat()}>
        {/* Sheets are drawn here, outside their screen's boundary. */}
        <CrashBoundary>
          <Root />
        </CrashBoundary>
      </FormatContext>
    </SchemeContext>
  )
}

const App = (): ReactElement => (
  <GestureRoot>
    <SafeAreaProvider>
      <Provider store={store}>
        <ThemedApp />
      </Provider>
    </SafeAreaProvider>
  </GestureRoot>
)

export default App
