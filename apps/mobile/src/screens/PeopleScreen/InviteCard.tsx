import type { House } from '@mess/shared/ledger/rows'
import { setStringAsync } from 'expo-clipboard'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Section } from '../../components/Section'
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

export const InviteCard = ({ house }: Props) => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { link, whyMissing, retry } = useJoinLink(house)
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

  return (
    <Section title={t('people.invite')} footer={t('people.inviteHint')}>
      <Card padded>
        <View>
          <Text variant="heading">{t('people.houseId')}</Text>
          <Text selectable variant="hero" style={styles.code}>
            {code}
          </Text>
        </View>
        <View>
          <Text variant="heading">{t('people.joinLink')}</Text>
          {link ? (
            <Text selectable testID="join-link">
              {link}
            </Text>
          ) : (
            <Text tone="muted">{t(`people.${whyMissing}`)}</Text>
          )}
        </View>
        {link && LOOPBACK.test(link) && <Banner text={t('people.loopback')} />}
        {!link && whyMissing === 'linkFailed' && (
          <Button kind="plain" label={t('common.retry')} onPress={retry} />
        )}
        <View style={styles.actions}>
          <View style={styles.action}>
            <Button
              kind="secondary"
              icon="copy"
              label={t('people.copy')}
              onPress={handleCopy}
            />
          </View>
          <View style={styles.action}>
            <Button
              icon="share"
              label={t('people.share')}
              onPress={handleShare}
            />
          </View>
        </View>
        <InviteExtras link={link} />
      </Card>
    </Section>
  )
}

const styles = StyleSheet.create({
  code: { letterSpacing: 4 },
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
})
