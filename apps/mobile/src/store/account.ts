import type { Session } from '@mess/shared/api/protocol'
import type { Invitation } from '@mess/shared/input/invite'
import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

export interface ForeignLink {
  server: string
  joinToken: string
}

interface AccountState {
  isRestored: boolean
  server: string
  session: Session | null
  /** Whether the server ended the last session, which Sign-in explains. */
  hasExpired: boolean
  houseId: string | null
  /** A join link that waits for its reader to sign in. */
  invitation: Invitation | null
  /** A join link of another server than this session's, until the user chooses. */
  foreignLink: ForeignLink | null
  /** The token of the password reset link that the app was opened by. */
  resetToken: string | null
}

const initialState: AccountState = {
  isRestored: false,
  server: '',
  session: null,
  hasExpired: false,
  houseId: null,
  invitation: null,
  foreignLink: null,
  resetToken: null,
}

export const account = createSlice({
  name: 'account',
  initialState,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<AccountState>>) => ({
      ...state,
      ...('session' in payload && { foreignLink: null }),
      ...payload,
    }),
  },
})

export const accountChanged = account.actions.changed
