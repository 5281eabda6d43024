import './i18n'
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { useEffect, type ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'
import { Root } from './navigation/Root'
import { restore } from './store/connection'
import { store, useAppSelector } from './store/store'
import { ThemeContext } from './theme/useTheme'

const ThemedApp = (): ReactElement => (
  <ThemeContext value={useAppSelector((state) => state.ui.theme)}>
    <BottomSheetModalProvider>
      <Root />
    </BottomSheetModalProvider>
  </ThemeContext>
)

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
