import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Banner } from '../components/Banner'
import { useWatched } from '../store/watched'
import { MARGIN } from '../theme/metrics'
import { fetchLaterParts, holdUp, retryLaterParts } from './load'

/** Lets Sign-in be drawn before anything else is fetched or run. */
const HEAD_START_MS = 300

/** Fetches the rest of the app while a password is typed, and tells of a failure that matters. */
export const LaterPartsFetcher = (): ReactElement | null => {
  const { t } = useTranslation()
  useEffect(() => {
    const timer = setTimeout(fetchLaterParts, HEAD_START_MS)
    return () => clearTimeout(timer)
  }, [])

  if (useWatched(holdUp) !== 'failed') return null
  return (
    <View style={styles.failure}>
      <Banner
        icon="wifi-off"
        text={t('errors.unreachable')}
        action={{ label: t('common.retry'), onPress: retryLaterParts }}
      />
    </View>
  )
}

const styles = StyleSheet.create({ failure: { padding: MARGIN } })
