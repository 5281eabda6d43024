import type { Reader } from '@mess/shared/commands/notices'
import { todayIn } from '@mess/shared/ledger/months'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Avatar } from '../../components/Avatar'
import { Row } from '../../components/Row'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'

interface ReaderRowProps {
  reader: Reader
  position: { first: boolean; last: boolean }
}

export const ReaderRow = ({
  reader: { member, readAt },
  position,
}: ReaderRowProps): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { house, me, names } = useHouse()
  const name = names[member.id] ?? member.displayName
  const unreadHint = member.userId ? undefined : t('notices.noAccount')
  return (
    <View testID={readAt ? 'reader' : 'non-reader'}>
      <Row
        title={member.id === me.id ? t('common.you', { name }) : name}
        subtitle={readAt ? format.day(todayIn(house, readAt)) : unreadHint}
        left={<Avatar name={name} />}
        position={position}
      />
    </View>
  )
}
