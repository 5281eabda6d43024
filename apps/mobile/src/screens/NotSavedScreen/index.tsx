import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'
import { useAppSelector } from '../../store/store'
import { DroppedList } from './DroppedList'
import { NotSavedList } from './NotSavedList'

export const NotSavedScreen = (): ReactElement => {
  const { t } = useTranslation()
  const { houseId, notSaved, dropped } = useAppSelector((state) => state.sync)
  const entries = notSaved.filter((entry) => entry.houseId === houseId)

  return (
    <Screen>
      {entries.length > 0 && <NotSavedList entries={entries} />}
      {dropped && <DroppedList dropped={dropped} />}
      {entries.length === 0 && !dropped && (
        <EmptyState
          icon="check-circle"
          title={t('sync.emptyTitle')}
          text={t('sync.emptyText')}
        />
      )}
    </Screen>
  )
}
