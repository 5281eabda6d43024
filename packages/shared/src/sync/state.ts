import type { Books } from '../ledger/books'
import type { Dropped } from './dropped'
import type { HouseStatus } from './houseSync'
import type { OutboxEntry } from './outbox'

export interface SyncState {
  houseId: string | null
  status: HouseStatus
  /** The open house: confirmed rows with the outbox replayed. */
  books: Books | null
  online: boolean
  /** Of all the user's houses, in order. */
  pending: readonly OutboxEntry[]
  notSaved: readonly OutboxEntry[]
  /** What a restored backup dropped from the open house, until it is dismissed. */
  dropped: Dropped | null
}

export const IDLE_STATE: SyncState = {
  houseId: null,
  status: 'loading',
  books: null,
  online: true,
  pending: [],
  notSaved: [],
  dropped: null,
}
