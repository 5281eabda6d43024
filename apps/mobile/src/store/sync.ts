import { IDLE_STATE, type SyncState } from '@mess/shared/sync/engine'
import { createAction, type UnknownAction } from '@reduxjs/toolkit'

export const synced = createAction<SyncState>('sync/synced')

/** Not a slice: the books are immutable already, and Immer would walk every cell. */
export const syncReducer = (
  state = IDLE_STATE,
  action: UnknownAction,
): SyncState => (synced.match(action) ? action.payload : state)
