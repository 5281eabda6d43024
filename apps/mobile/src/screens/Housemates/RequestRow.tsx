import type { Problem } from '@mess/shared/commands/refusal'
import type { AccessRequest } from '@mess/shared/ledger/rows'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Avatar } from '../../components/Avatar'
import { Button } from '../../components/Button'
import { Row } from '../../components/Row'
import { useHouse } from '../../hooks/useHouse'
import { useMake } from '../../hooks/useMake'
import { useAppDispatch } from '../../store/store'
import { toastSet } from '../../store/ui'
import { MARGIN } from '../../theme/metrics'

interface Props {
  request: AccessRequest
}

export const RequestRow = ({ request }: Props): ReactElement => {
  const { t } = useTranslation()
  const { names } = useHouse()
  const dispatch = useAppDispatch()
  const { make, report } = useMake()
  const { id, memberId, permission, claimedId } = request
  const name = names[memberId] ?? ''
  const wish = {
    name,
    permission: permission && t(`common.permissions.${permission}`),
  }
  const pair = { joiner: name, name: names[claimedId ?? ''] }

  const approval = (): Promise<Problem | null> =>
    claimedId === null
      ? make(
          [{ name: 'requests.answer', input: { id, approve: true } }],
          t('housemates.requests.granted', wish),
        )
      : make(
          [
            {
              name: 'members.takeOver',
              input: { nameId: claimedId, joinerId: memberId },
            },
          ],
          t('housemates.samePerson.done', pair),
        )
  const handleApprove = (): Promise<void> => approval().then(report)

  // Only its author can reopen a request, so the way back from a denial is yes.
  const handleDeny = async (): Promise<void> => {
    const problem = await make([
      { name: 'requests.answer', input: { id, approve: false } },
    ])
    if (problem) return report(problem)
    const action = {
      label: t('housemates.requests.approveInstead'),
      onPress: handleApprove,
    }
    dispatch(
      toastSet({
        text: t('housemates.requests.denied', wish),
        action: permission ? action : undefined,
      }),
    )
  }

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
        <View style={styles.answers}>
          <View style={styles.answer}>
            <Button
              kind="secondary"
              label={t('housemates.requests.deny')}
              onPress={handleDeny}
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
