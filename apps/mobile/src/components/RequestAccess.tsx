import { may } from '@mess/shared/commands/access'
import type { Problem } from '@mess/shared/commands/refusal'
import type { Permission } from '@mess/shared/ledger/rows'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useHouse } from '../hooks/useHouse'
import { useMake } from '../hooks/useMake'
import { useProblemText } from '../hooks/useProblemText'
import { Banner } from './Banner'
import { Button } from './Button'

interface Props {
  permission: Permission | 'manager'
}

/** Says what a refused action needs, and follows the request for it. */
export const RequestAccess = ({ permission }: Props): ReactElement => {
  const { t } = useTranslation()
  const { books, house, me } = useHouse()
  const { make } = useMake()
  const problemText = useProblemText()
  const [problem, setProblem] = useState<Problem | null>(null)

  if (permission === 'manager') {
    return <Banner icon="lock" text={t('housemates.access.managerOnly')} />
  }
  const words = { permission: t(`common.permissions.${permission}`) }
  if (may(house, me, permission)) {
    return <Banner icon="unlock" text={t('housemates.access.granted', words)} />
  }
  // A takeover brings the joiner's requests along, so there can be two.
  const status = Object.values(books.requests)
    .filter((one) => one.memberId === me.id && one.permission === permission)
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))[0]?.status
  if (status === 'pending') {
    return <Banner icon="clock" text={t('housemates.access.pending', words)} />
  }

  const isDenied = status === 'denied'
  const handleRequest = async () =>
    setProblem(
      await make([{ name: 'requests.permission', input: { permission } }]),
    )
  return (
    <View style={styles.stack}>
      <Banner
        icon="lock"
        text={t(`housemates.access.${isDenied ? 'denied' : 'needed'}`, words)}
      />
      {problem && <Banner icon="alert-circle" text={problemText(problem)} />}
      <Button
        kind={isDenied ? 'secondary' : 'primary'}
        label={t(`housemates.access.${isDenied ? 'again' : 'request'}`)}
        onPress={handleRequest}
      />
    </View>
  )
}

const styles = StyleSheet.create({ stack: { gap: 8 } })
