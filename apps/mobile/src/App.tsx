// Expo sets up the loading of chunks, which a start in Bangla needs at once.
import 'expo'
import './i18n'
import { useEffect, type ReactElement } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'
import { CrashBoundary } from './components/CrashBoundary'
import { useReminderUpkeep } from './hooks/useReminderUpkeep'
import { Root } from './navigation/Root'
import { Sheets } from './navigation/Sheets'
import { startCrashReports } from './platform/crashes'
import { GestureRoot } from './platform/gestures'
import { restore } from './store/connection'
import { store, useAppSelector } from './store/store'
import { ThemeContext } from './theme/useTheme'

startCrashReports()

const ThemedApp = (): ReactElement => {
  const theme = useAppSelector((state) => state.ui.theme)
  useReminderUpkeep()
  return (
    <ThemeContext value={theme}>
      {/* Sheets are drawn here, outside their screen's boundary. */}
      <CrashBoundary>
        <Root />
        <Sheets />
      </CrashBoundary>
    </ThemeContext>
  )
}

const App = (): ReactElement => {
  useEffect(() => void restore(), [])
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <Provider store={store}>
          <ThemedApp />
        </Provider>
      </SafeAreaProvider>
    </GestureRoot>
  )
}

export default App
