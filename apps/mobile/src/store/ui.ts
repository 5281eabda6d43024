import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

export type ThemeChoice = 'system' | 'light' | 'dark'

export interface Toast {
  text: string
  action?: { label: string; onPress: () => unknown }
}

interface UiState {
  theme: ThemeChoice
  toast: Toast | null
}

const initialState: UiState = { theme: 'system', toast: null }

export const ui = createSlice({
  name: 'ui',
  initialState,
  reducers: {
    themeChosen: (state, { payload }: PayloadAction<ThemeChoice>) => {
      state.theme = payload
    },
    toastSet: (state, { payload }: PayloadAction<Toast | null>) => {
      state.toast = payload
    },
  },
})

export const { themeChosen, toastSet } = ui.actions
