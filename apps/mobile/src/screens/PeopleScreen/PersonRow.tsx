import type { Member } from '@mess/shared/ledger/rows'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Avatar } from '../../components/Avatar'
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
}: Props): ReactElement {
  const { t } = useTranslation()
  const notes = [
    member.role === 'manager' && t('common.permissions.manager'),
    member.userId === null && t('people.nameOnly'),
    ...(hasPermissions ? member.permissions : []).map((one) =>
      t(`common.permissions.${one}`),
    ),
    isPending && t('common.pendingSync'),
  ]
  return (
    <Row
      title={isOwn ? t('common.you', { name }) : name}
      subtitle={notes.filter(Boolean).join(' · ')}
      left={<Avatar name={name} />}
      position={{ first, last }}
      chevron={!!onOpen}
      onPress={onOpen && (() => onOpen(member.id))}
    />
  )
})
