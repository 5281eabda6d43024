import type { Session } from '@mess/shared/api/protocol'
import type { Invitation } from '@mess/shared/input/invite'
import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

interface AccountState {
  isRestored: boolean
  server: string
  session: Session | null
  /** Whether the server ended the last session, which Sign-in explains. */
  hasExpired: boolean
  houseId: string | null
  /** A join link that waits for its reader to sign in. */
  invitation: Invitation | null
}

const initialState: AccountState = {
  isRestored: false,
  server: '',
  session: null,
  hasExpired: false,
  houseId: null,
  invitation: null,
}

export const account = createSlice({
  name: 'account',
  initialState,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<AccountState>>) => ({
      ...state,
      ...payload,
    }),
  },
})

export const accountChanged = account.actions.changed
