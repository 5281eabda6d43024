import { readAudit } from '@mess/shared/api/houses'
import type { AuditPage } from '@mess/shared/api/protocol'
import type { Problem } from '@mess/shared/commands/refusal'
import { useCallback, useEffect, useRef, useState } from 'react'
import { useHouse } from '../../hooks/useHouse'
import { problemIn } from '../../hooks/useProblemText'
import { connection } from '../../store/connection'
import { useAppSelector } from '../../store/store'

interface Log {
  memberId: string | undefined
  page: AuditPage | null
  problem: Problem | null
}

/** The newest page, followed by the older events on show if it reaches them. */
const withNewest = (shown: AuditPage | null, newest: AuditPage): AuditPage => {
  const last = newest.events.at(-1)
  const seam = shown?.events.findIndex(({ seq }) => seq === last?.seq) ?? -1
  if (!shown || seam < 0) return newest
  const older = shown.events.slice(seam + 1)
  return { events: [...newest.events, ...older], next: shown.next }
}

interface Audit extends Omit<Log, 'memberId'> {
  refresh(): Promise<void>
  loadOlder(): Promise<void>
}

/** The edit log, newest first, kept up with the books. */
export const useAudit = (memberId: string | undefined): Audit => {
  const { books, house } = useHouse()
  const online = useAppSelector(({ sync }) => sync.online)
  const [log, setLog] = useState<Log>({ memberId, page: null, problem: null })
  const lastRefresh = useRef(0)

  const refresh = useCallback(async (): Promise<void> => {
    const turn = ++lastRefresh.current
    let newest: AuditPage | null = null
    let problem: Problem | null = null
    try {
      newest = await readAudit(connection().client, house.id, { memberId })
    } catch (error) {
      problem = problemIn(error)
    }
    if (turn !== lastRefresh.current) return
    setLog((old) => {
      const shown = old.memberId === memberId ? old.page : null
      const page = newest ? withNewest(shown, newest) : shown
      return { memberId, page, problem }
    })
  }, [house.id, memberId])

  useEffect(() => void refresh(), [refresh, books.seq, online])

  const { page, problem } =
    log.memberId === memberId ? log : { page: null, problem: null }

  const loadOlder = async (): Promise<void> => {
    const before = page?.next
    if (!before) return
    try {
      const { client } = connection()
      const older = await readAudit(client, house.id, { memberId, before })
      setLog((old) => {
        if (old.memberId !== memberId || old.page?.next !== before) return old
        const events = [...old.page.events, ...older.events]
        return { memberId, page: { events, next: older.next }, problem: null }
      })
    } catch (error) {
      setLog((old) => ({ ...old, problem: problemIn(error) }))
    }
  }

  return { page, problem, refresh, loadOlder }
}
