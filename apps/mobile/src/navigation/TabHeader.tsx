import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Avatar } from '../components/Avatar'
import { OtherMonthBanner } from '../components/OtherMonthBanner'
import { Text } from '../components/Text'
import { useFormat } from '../hooks/useFormat'
import { useHouse } from '../hooks/useHouse'
import { openHouse } from '../store/connection'
import { HEADER_HEIGHT } from '../theme/metrics'
import { makeStyles } from '../theme/useTheme'
import { Bell } from './Bell'
import { SyncBadge } from './SyncBadge'

interface TabHeaderProps {
  /** The house's name where there is none. */
  title?: string
}

export const TabHeader = ({ title }: TabHeaderProps): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const { house, monthId } = useHouse()
  const { top } = useSafeAreaInsets()
  return (
    <>
      <View style={[styles.header, { paddingTop: top }]}>
        <Pressable
          role="button"
          aria-label={t('houses.switchHouse')}
          onPress={() => openHouse(null)}
          style={({ pressed }) => [styles.house, pressed && styles.pressed]}
        >
          <Avatar name={house.name} size={28} />
        </Pressable>
        <View style={styles.titles}>
          <Text variant="title" role="heading" numberOfLines={1}>
            {title ?? house.name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {format.month(monthId)}
          </Text>
        </View>
        <SyncBadge />
        <Bell />
      </View>
      <View style={styles.banner}>
        <OtherMonthBanner offersWaiting={title !== undefined} />
      </View>
    </>
  )
}

const useStyles = makeStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    backgroundColor: colors.card,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  house: {
    width: 44,
    height: HEADER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Fills the banner's round corners, so that it reads as a strip of the header.
  banner: { backgroundColor: colors.warningTint },
  titles: { flex: 1, marginLeft: 4 },
  pressed: { opacity: 0.7 },
}))
