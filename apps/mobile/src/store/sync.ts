import { IDLE_STATE, type SyncState } from '@mess/shared/sync/state'
import {
  createAction,
  prepareAutoBatched,
  type UnknownAction,
} from '@reduxjs/toolkit'

/** Screens hear of it once a frame, however many steps a write or a catch-up takes. */
export const synced = createAction(
  'sync/synced',
  prepareAutoBatched<SyncState>(),
)

/** Not a slice: the books are immutable already, and Immer would walk every cell. */
export const syncReducer = (
  state = IDLE_STATE,
  action: UnknownAction,
): SyncState => (synced.match(action) ? action.payload : state)
