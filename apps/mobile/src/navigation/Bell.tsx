import { unreadNotice } from '@mess/shared/commands/notices'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../components/Card'
import { EmptyState } from '../components/EmptyState'
import { Icon } from '../components/Icon'
import { IconButton } from '../components/IconButton'
import { Row } from '../components/Row'
import { Sheet } from '../components/Sheet'
import { useHouse } from '../hooks/useHouse'
import { useNotSavedCount } from '../hooks/useNotSavedCount'
import { PendingRequests } from '../screens/Housemates/PendingRequests'
import { requestsFor } from '../screens/Housemates/requestsFor'
import { useAppSelector } from '../store/store'
import { useHouseNavigation } from './routes'

/** Gathers what waits for the reader: requests, an unread notice, refused entries. */
export const Bell = (): ReactElement => {
  const { t } = useTranslation()
  const navigation = useHouseNavigation()
  const { books, me } = useHouse()
  const [isOpen, setOpen] = useState(false)
  const notSaved = useNotSavedCount()
  const wasRestored = useAppSelector((state) => state.sync.dropped !== null)
  const isUnread = !!unreadNotice(books, me.id)
  const count =
    requestsFor(books, me).length +
    notSaved +
    Number(wasRestored) +
    Number(isUnread)

  const open = (route: 'Notices' | 'NotSaved'): void => {
    setOpen(false)
    navigation.navigate(route)
  }
  const title = t('dashboard.bell.title')
  return (
    <>
      <IconButton
        icon="bell"
        label={title}
        badge={count}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {count === 0 && (
            <EmptyState
              icon="check"
              title={t('dashboard.bell.emptyTitle')}
              text={t('dashboard.bell.emptyText')}
            />
          )}
          {(notSaved > 0 || wasRestored) && (
            <Card>
              <Row
                title={t('dashboard.titles.NotSaved')}
                subtitle={
                  notSaved > 0
                    ? t('dashboard.notSaved', { count: notSaved })
                    : t('dashboard.restored')
                }
                left={<Icon name="alert-circle" tone="owes" />}
                chevron
                onPress={() => open('NotSaved')}
              />
            </Card>
          )}
          {isUnread && (
            <Card>
              <Row
                title={t('dashboard.bell.unread')}
                subtitle={t('dashboard.bell.unreadHint')}
                left={<Icon name="message-square" tone="accentText" />}
                chevron
                onPress={() => open('Notices')}
              />
            </Card>
          )}
          <PendingRequests />
        </Sheet>
      )}
    </>
  )
}
