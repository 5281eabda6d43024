import { StatusBar } from 'expo-status-bar'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { ToastBar } from '../components/ToastBar'
import { useJoinLinks } from '../hooks/useJoinLinks'
import { SignInScreen } from '../screens/SignInScreen'
import { useAppSelector } from '../store/store'
import { makeStyles, useScheme } from '../theme/useTheme'
import { SignedIn } from './SignedIn'

export const Root = (): ReactElement => {
  const styles = useStyles()
  const scheme = useScheme()
  const isRestored = useAppSelector((state) => state.account.isRestored)
  const token = useAppSelector((state) => state.account.session?.token)
  useJoinLinks()
  return (
    <View style={styles.root}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {isRestored && (token ? <SignedIn key={token} /> : <SignInScreen />)}
      <ToastBar />
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.ground },
}))
