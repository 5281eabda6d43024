import { isManager } from '@mess/shared/commands/access'
import { todayIn } from '@mess/shared/ledger/months'
import type { Notice } from '@mess/shared/ledger/rows'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Badge } from '../../components/Badge'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useMake } from '../../hooks/useMake'
import { usePendingIds } from '../../hooks/usePendingIds'
import { TARGET } from '../../theme/metrics'

interface NoticeCardProps {
  notice: Notice
}

export const NoticeCard = ({ notice }: NoticeCardProps): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { house, me, names } = useHouse()
  const { make, report } = useMake()
  const { id, text, pinned, createdBy, createdAt } = notice
  const isPending = usePendingIds().has(id)
  const handleToggle = async (): Promise<void> =>
    report(
      await make(
        [{ name: 'notices.setPinned', input: { id, pinned: !pinned } }],
        t(pinned ? 'notices.takenDown' : 'notices.pinnedDone'),
      ),
    )
  return (
    <Card padded style={styles.card}>
      <Text selectable>{text}</Text>
      <View style={styles.footer}>
        <Text variant="caption" style={styles.byline}>
          {t('notices.byline', {
            name: names[createdBy],
            day: format.day(todayIn(house, createdAt)),
          })}
        </Text>
        {isPending && <Badge tone="warning" label={t('common.pendingSync')} />}
        {isManager(house, me) && (
          <Button
            kind="plain"
            label={t(pinned ? 'notices.takeDown' : 'notices.pinAgain')}
            onPress={handleToggle}
          />
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 4 },
  footer: {
    minHeight: TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
  },
  byline: { flexGrow: 1, flexBasis: 120 },
})
