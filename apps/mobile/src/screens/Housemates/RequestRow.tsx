import type { AccessRequest } from '@mess/shared/ledger/rows'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Avatar } from '../../components/Avatar'
import { Button } from '../../components/Button'
import { Row } from '../../components/Row'
import { useHouse } from '../../hooks/useHouse'
import { MARGIN } from '../../theme/metrics'
import { ProblemNote } from './ProblemNote'
import { useAttempt } from './useAttempt'

interface Props {
  request: AccessRequest
}

export const RequestRow = ({ request }: Props) => {
  const { t } = useTranslation()
  const { names } = useHouse()
  const { attempt, problem } = useAttempt()
  const { id, memberId, permission, claimedId } = request
  const name = names[memberId] ?? ''
  const wish = {
    name,
    permission: permission && t(`common.permissions.${permission}`),
  }
  const pair = { joiner: name, name: names[claimedId ?? ''] }

  const answer = (approve: boolean) =>
    attempt(
      { name: 'requests.answer', input: { id, approve } },
      t(`housemates.requests.${approve ? 'granted' : 'denied'}`, wish),
    )
  const handleApprove = () =>
    claimedId === null
      ? answer(true)
      : attempt(
          {
            name: 'members.takeOver',
            input: { nameId: claimedId, joinerId: memberId },
          },
          t('housemates.samePerson.done', pair),
        )

  const title = permission
    ? t('housemates.requests.permission', wish)
    : t('housemates.requests.claim', pair)
  return (
    <View role="group" aria-label={title}>
      <Row
        title={title}
        subtitle={
          permission
            ? t(`people.allows.${permission}`)
            : t('housemates.samePerson.explain', pair)
        }
        left={<Avatar name={name} />}
      />
      <View style={styles.body}>
        <ProblemNote problem={problem} />
        <View style={styles.answers}>
          <View style={styles.answer}>
            <Button
              kind="secondary"
              label={t('housemates.requests.deny')}
              onPress={() => answer(false)}
            />
          </View>
          <View style={styles.answer}>
            <Button
              label={t('housemates.requests.approve')}
              onPress={handleApprove}
            />
          </View>
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  body: { gap: 8, paddingHorizontal: MARGIN, paddingBottom: MARGIN },
  answers: { flexDirection: 'row', gap: 8 },
  answer: { flex: 1 },
})
