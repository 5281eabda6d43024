import type { MonthId } from '@mess/shared/ledger/dates'
import {
  createSlice,
  prepareAutoBatched,
  type PayloadAction,
} from '@reduxjs/toolkit'

export type ThemeChoice = 'system' | 'light' | 'dark'

export interface Toast {
  text: string
  action?: { label: string; onPress: () => unknown }
}

interface UiState {
  theme: ThemeChoice
  toast: Toast | null
  /** The open sheets, the topmost last. */
  sheetIds: string[]
  /** The sheet that was on top when the toast came, and so shows it. */
  toastSheetId: string | null
  /** The month on show, where it is not the open one. */
  monthId: MonthId | null
}

const initialState: UiState = {
  theme: 'system',
  toast: null,
  sheetIds: [],
  toastSheetId: null,
  monthId: null,
}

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
    // Drawn in the same frame as the change that it tells of.
    toastSet: {
      prepare: prepareAutoBatched<Toast | null>(),
      reducer: (state, { payload }: PayloadAction<Toast | null>) => {
        state.toast = payload
        state.toastSheetId = state.sheetIds.at(-1) ?? null
      },
    },
    sheetOpened: (state, { payload }: PayloadAction<string>) => {
      state.sheetIds.push(payload)
    },
    sheetClosed: (state, { payload }: PayloadAction<string>) => {
      state.sheetIds = state.sheetIds.filter((id) => id !== payload)
      if (state.toastSheetId === payload)
        state.toastSheetId = state.sheetIds.at(-1) ?? null
    },
  },
})

export const { monthViewed, sheetClosed, sheetOpened, themeChosen, toastSet } =
  ui.actions
