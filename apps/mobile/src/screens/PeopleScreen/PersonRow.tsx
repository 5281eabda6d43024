import type { Member } from '@mess/shared/ledger/rows'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Avatar } from '../../components/Avatar'
import { Badge } from '../../components/Badge'
import { Row } from '../../components/Row'

interface Props {
  member: Member
  name: string
  isOwn: boolean
  isPending: boolean
  /** False where permissions decide nothing: for a manager, or with no manager. */
  hasPermissions: boolean
  first: boolean
  last: boolean
  onOpen?: (memberId: string) => void
}

export const PersonRow = memo(function PersonRow({
  member,
  name,
  isOwn,
  isPending,
  hasPermissions,
  first,
  last,
  onOpen,
}: Props) {
  const { t } = useTranslation()
  const granted = member.permissions
    .map((one) => t(`common.permissions.${one}`))
    .join(', ')
  return (
    <Row
      title={isOwn ? t('common.you', { name }) : name}
      subtitle={hasPermissions ? granted : undefined}
      left={<Avatar name={name} />}
      right={
        <View style={styles.badges}>
          {member.role === 'manager' && (
            <Badge tone="accent" label={t('common.permissions.manager')} />
          )}
          {member.userId === null && <Badge label={t('people.nameOnly')} />}
          {isPending && (
            <Badge tone="warning" label={t('common.pendingSync')} />
          )}
        </View>
      }
      position={{ first, last }}
      chevron={!!onOpen}
      onPress={onOpen && (() => onOpen(member.id))}
    />
  )
})

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-end', gap: 4, maxWidth: '40%' },
})
