import { StatusBar } from 'expo-status-bar'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { ToastBar } from '../components/ToastBar'
import { useHasPainted } from '../hooks/useHasPainted'
import { useJoinLinks } from '../hooks/useJoinLinks'
import { LaterPartsFetcher } from '../later/LaterPartsFetcher'
import { holdUp, laterParts } from '../later/load'
import { OtherServerScreen } from '../screens/OtherServerScreen'
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen'
import { SignInScreen } from '../screens/SignInScreen'
import { useAppSelector } from '../store/store'
import { useWatched } from '../store/watched'
import { makeStyles, useScheme } from '../theme/useTheme'

const CurrentScreen = (): ReactElement | null => {
  const parts = useWatched(laterParts)
  const token = useAppSelector((state) => state.account.session?.token)
  const resetToken = useAppSelector((state) => state.account.resetToken)
  const foreignLink = useAppSelector((state) => state.account.foreignLink)
  const [needsLink, setNeedsLink] = useState(false)
  if (token && needsLink) setNeedsLink(false)

  if (resetToken !== null) {
    return (
      <ResetPasswordScreen
        key={resetToken}
        token={resetToken}
        onAskAgain={() => setNeedsLink(true)}
      />
    )
  }
  if (!token)
    return <SignInScreen firstMode={needsLink ? 'forgot' : undefined} />
  if (foreignLink) return <OtherServerScreen link={foreignLink} />
  return parts && <parts.SignedIn key={token} />
}

/** The sheets' libraries start after the first screen is drawn. */
const Sheets = (): ReactElement | null => {
  const parts = useWatched(laterParts)
  return useHasPainted() && parts ? <parts.SheetHost /> : null
}

export const Root = (): ReactElement => {
  const styles = useStyles()
  const scheme = useScheme()
  const isRestored = useAppSelector((state) => state.account.isRestored)
  const isReady = useJoinLinks() && isRestored
  const isSignedIn = useAppSelector((state) => state.account.session !== null)
  const hasFailed = useWatched(holdUp) === 'failed'
  return (
    <View style={styles.root}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {(isReady || hasFailed) && <LaterPartsFetcher />}
      {isReady && <CurrentScreen />}
      <ToastBar />
      {isSignedIn && <Sheets />}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.ground },
}))
