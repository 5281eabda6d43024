import { unreadNotice } from '@mess/shared/commands/notices'
import type { Notice } from '@mess/shared/ledger/rows'
import { useEffect, useState } from 'react'
import { selectMe } from '../../hooks/useHouse'
import { notifier } from '../../platform/notifier'
import { useAppSelector, type State } from '../../store/store'

const selectUnread = (state: State): Notice | undefined => {
  const { books } = state.sync
  const me = selectMe(state)
  return books && me ? unreadNotice(books, me.id) : undefined
}

/**
 * An unread notice that arrived after the house was opened, and a way to put
 * its alert away. One that was there already is left to the Dashboard's banner.
 */
export const useArrivedNotice = (): [Notice | undefined, () => void] => {
  const unread = useAppSelector(selectUnread)
  const [knownId, setKnownId] = useState(unread?.id)
  const arrived = unread?.id === knownId ? undefined : unread
  const arrivedId = arrived?.id

  useEffect(() => {
    // Where the device will not notify, the alert is all there is.
    if (arrivedId) notifier.notifyNotice(arrivedId).catch(() => {})
  }, [arrivedId])

  return [arrived, () => setKnownId(arrivedId)]
}
