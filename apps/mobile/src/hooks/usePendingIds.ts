import { commandOf } from '@mess/shared/commands/registry'
import { memoised } from '@mess/shared/ledger/books'
import type { OutboxEntry } from '@mess/shared/sync/outbox'
import { useAppSelector } from '../store/store'

const idsIn = memoised(
  (pending: readonly OutboxEntry[]): ReadonlySet<string> =>
    new Set(
      pending.flatMap(({ id, name, input }) => [
        id,
        ...(commandOf(name).writes?.(input) ?? []),
      ]),
    ),
)

/** What the server has yet to take: ids of entries and members, and each cell's `commandId`. */
export const usePendingIds = (): ReadonlySet<string> =>
  useAppSelector((state) => idsIn(state.sync.pending))
