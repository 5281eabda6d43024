import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Badge } from '../components/Badge'
import { useAppSelector } from '../store/store'

export const SyncBadge = (): ReactElement | null => {
  const { t } = useTranslation()
  const count = useAppSelector((state) => state.sync.pending.length)
  const online = useAppSelector((state) => state.sync.online)
  if (online && !count) return null
  const offline = count
    ? t('dashboard.offlinePending', { count })
    : t('dashboard.offline')
  return (
    <View testID="sync-badge" style={styles.badge}>
      <Badge
        tone="warning"
        label={online ? t('dashboard.pending', { count }) : offline}
      />
    </View>
  )
}

const styles = StyleSheet.create({ badge: { marginHorizontal: 4 } })
