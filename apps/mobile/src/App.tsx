import './i18n'
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { useEffect, type ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'
import { CrashBoundary } from './components/CrashBoundary'
import { useReminderUpkeep } from './hooks/useReminderUpkeep'
import { Root } from './navigation/Root'
import { startCrashReports } from './platform/crashes'
import { restore } from './store/connection'
import { store, useAppSelector } from './store/store'
import { ThemeContext } from './theme/useTheme'

startCrashReports()

const ThemedApp = (): ReactElement => {
  const theme = useAppSelector((state) => state.ui.theme)
  useReminderUpkeep()
  return (
    <ThemeContext value={theme}>
      {/* Sheets are drawn by the provider, outside their screen's boundary. */}
      <CrashBoundary>
        <BottomSheetModalProvider>
          <Root />
        </BottomSheetModalProvider>
      </CrashBoundary>
    </ThemeContext>
  )
}

const App = (): ReactElement => {
  useEffect(() => void restore(), [])
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          <ThemedApp />
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

export default App
