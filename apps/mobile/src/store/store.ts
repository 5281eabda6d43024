import { configureStore } from '@reduxjs/toolkit'
import { useDispatch, useSelector } from 'react-redux'
import { account } from './account'
import { premium } from './premium'
import { syncReducer } from './sync'
import { ui } from './ui'

export const store = configureStore({
  reducer: {
    account: account.reducer,
    premium: premium.reducer,
    sync: syncReducer,
    ui: ui.reducer,
  },
  // Both checks walk the whole state on each action, and a toast holds its undo.
  middleware: (defaults) =>
    defaults({ immutableCheck: false, serializableCheck: false }),
})

export type State = ReturnType<typeof store.getState>
export const useAppSelector = useSelector.withTypes<State>()
export const useAppDispatch = useDispatch.withTypes<typeof store.dispatch>()
