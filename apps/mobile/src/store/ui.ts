import type { MonthId } from '@mess/shared/ledger/dates'
import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

export type ThemeChoice = 'system' | 'light' | 'dark'

export interface Toast {
  text: string
  action?: { label: string; onPress: () => unknown }
}

interface UiState {
  theme: ThemeChoice
  toast: Toast | null
  /** The month on show, where it is not the open one. */
  monthId: MonthId | null
}

const initialState: UiState = { theme: 'system', toast: null, monthId: null }

export const ui = createSlice({
  name: 'ui',
  initialState,
  reducers: {
    themeChosen: (state, { payload }: PayloadAction<ThemeChoice>) => {
      state.theme = payload
    },
    monthViewed: (state, { payload }: PayloadAction<MonthId | null>) => {
      state.monthId = payload
    },
    toastSet: (state, { payload }: PayloadAction<Toast | null>) => {
      state.toast = payload
    },
  },
})

export const { monthViewed, themeChosen, toastSet } = ui.actions
