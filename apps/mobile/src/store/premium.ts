import type { Term } from '@mess/shared/ledger/premium'
import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { accountChanged } from './account'

interface PremiumState {
  /** The server's last answer; null until the phone has looked for one. */
  terms: Term[] | null
}

const initialState: PremiumState = { terms: null }

export const premium = createSlice({
  name: 'premium',
  initialState,
  reducers: {
    termsFetched: (_, { payload }: PayloadAction<Term[]>) => ({
      terms: payload,
    }),
    termsRecalled: (state, { payload }: PayloadAction<Term[]>) => ({
      terms: state.terms ?? payload,
    }),
  },
  extraReducers: (builder) => {
    builder.addCase(accountChanged, (state, { payload }) =>
      payload.session === null ? initialState : state,
    )
  },
})

export const { termsFetched, termsRecalled } = premium.actions
