import type { House } from '@mess/shared/ledger/rows'
import { setStringAsync } from 'expo-clipboard'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { IconButton } from '../../components/IconButton'
import { Section } from '../../components/Section'
import { Sheet } from '../../components/Sheet'
import { Text } from '../../components/Text'
import { shareText } from '../../platform/sharing'
import { useAppDispatch } from '../../store/store'
import { toastSet } from '../../store/ui'
import { InviteExtras } from '../Housemates/InviteExtras'
import { useJoinLink } from './useJoinLink'

const LOOPBACK = /^https?:\/\/(127\.|localhost\b|\[::1\])/

interface Props {
  house: House
}

export const InviteCard = ({ house }: Props): ReactElement => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { link, whyMissing, retry } = useJoinLink(house)
  const [showsCode, setShowsCode] = useState(false)
  const { code, name } = house
  const say = (text: string) => dispatch(toastSet({ text }))

  const handleCopy = async () => {
    const isCopied = await setStringAsync(link ?? code).catch(() => false)
    const done = link ? t('people.linkCopied') : t('people.idCopied')
    say(isCopied ? done : t('people.copyFailed'))
  }

  const handleShare = async () => {
    const message = link
      ? t('people.messageWithLink', { house: name, code, link })
      : t('people.messageWithId', { house: name, code })
    try {
      if ((await shareText(message)) === 'copied')
        say(t('people.messageCopied'))
    } catch {
      await handleCopy()
    }
  }

  const hint = t(
    link && LOOPBACK.test(link) ? 'people.loopback' : 'people.inviteHint',
  )
  const houseId = (
    <View style={styles.id}>
      <Text variant="heading">{t('people.houseId')}</Text>
      <Text selectable variant="figure" style={styles.code}>
        {code}
      </Text>
    </View>
  )
  return (
    <Section title={t('people.invite')} footer={hint}>
      <Card padded style={styles.card}>
        <View style={styles.line}>
          {houseId}
          <Button
            icon="share"
            label={t('people.share')}
            onPress={handleShare}
          />
        </View>
        <View style={styles.line}>
          {link ? (
            <Text
              selectable
              variant="caption"
              numberOfLines={1}
              testID="join-link"
              style={styles.grow}
            >
              {link}
            </Text>
          ) : (
            <Text variant="caption" style={styles.grow}>
              {t(`people.${whyMissing}`)}
            </Text>
          )}
          {!link && whyMissing === 'linkFailed' && (
            <IconButton
              icon="refresh-cw"
              label={t('common.retry')}
              onPress={retry}
            />
          )}
          <IconButton
            icon="copy"
            label={t('people.copy')}
            onPress={handleCopy}
          />
          <Button
            kind="plain"
            label={t('people.qr')}
            onPress={() => setShowsCode(true)}
          />
        </View>
      </Card>
      {showsCode && (
        <Sheet title={t('people.invite')} onClose={() => setShowsCode(false)}>
          <Card padded>
            <View style={styles.line}>{houseId}</View>
            <Text selectable variant="caption">
              {link ?? t(`people.${whyMissing}`)}
            </Text>
            <InviteExtras link={link} />
          </Card>
        </Sheet>
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 12, paddingBottom: 4 },
  code: { letterSpacing: 2 },
  id: { flexGrow: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  grow: { flex: 1 },
})
