import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import { Button } from '../../components/Button'
import { Text } from '../../components/Text'
import { RADIUS } from '../../theme/metrics'
import { Confirmation } from './Confirmation'

interface Props {
  /** Null while there is no link, which leaves the QR code out. */
  link: string | null
}

/** For inside the invite's padded card. */
export const InviteExtras = ({ link }: Props): ReactElement => {
  const { t } = useTranslation()
  const [isAsking, setAsking] = useState(false)
  return (
    <>
      {!!link && (
        <View style={styles.figure}>
          <View
            accessible
            role="img"
            aria-label={t('housemates.invite.qr')}
            style={styles.paper}
          >
            <QRCode value={link} size={160} />
          </View>
          <Text variant="caption">{t('housemates.invite.scan')}</Text>
        </View>
      )}
      {isAsking && (
        <Confirmation
          danger
          call={{ name: 'invite.regenerate', input: {} }}
          words={{
            explain: t('housemates.invite.explain'),
            confirm: t('housemates.invite.confirm'),
            done: t('housemates.invite.done'),
          }}
          onDone={() => setAsking(false)}
        />
      )}
      <Button
        kind="plain"
        label={t(`housemates.invite.${isAsking ? 'keep' : 'regenerate'}`)}
        onPress={() => setAsking(!isAsking)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center', gap: 4 },
  // Scanners need a light margin around the code, in dark mode too.
  paper: { padding: 18, borderRadius: RADIUS, backgroundColor: 'white' },
})
