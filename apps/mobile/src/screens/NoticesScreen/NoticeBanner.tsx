import { pinnedNotice, unreadNotice } from '@mess/shared/commands/notices'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Badge } from '../../components/Badge'
import { Icon } from '../../components/Icon'
import { Text } from '../../components/Text'
import { useHouse } from '../../hooks/useHouse'
import { useHouseNavigation } from '../../navigation/routes'
import { MARGIN, pressedStyle, RADIUS } from '../../theme/metrics'
import { makeStyles } from '../../theme/useTheme'

export const NoticeBanner = (): ReactElement | null => {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useHouseNavigation()
  const { books, me } = useHouse()
  const notice = pinnedNotice(books)
  if (!notice) return null
  const { text } = notice
  const isUnread = !!unreadNotice(books, me.id)
  return (
    <Pressable
      role="button"
      aria-label={t(
        isUnread ? 'notices.unreadBannerLabel' : 'notices.bannerLabel',
        { text },
      )}
      onPress={() => navigation.navigate('Notices')}
      style={({ pressed }) => [
        styles.banner,
        isUnread && styles.unread,
        pressed && pressedStyle,
      ]}
    >
      <Icon name="message-square" tone="accentText" />
      <View style={styles.words}>
        <Text variant="heading">{t('notices.pinned')}</Text>
        <Text strong={isUnread} numberOfLines={2}>
          {text}
        </Text>
      </View>
      {isUnread && <Badge tone="accentText" label={t('notices.new')} />}
      <Icon name="chevron-right" size={18} tone="muted" />
    </Pressable>
  )
}

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: MARGIN,
    paddingVertical: 12,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  unread: { borderColor: colors.accent },
  words: { flex: 1, minWidth: 0 },
}))
