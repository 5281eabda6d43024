import { t } from 'i18next'
import { keepOffline } from '../platform/offline'
import { store } from './store'
import { toastSet } from './ui'

const whenRestored = (): Promise<void> =>
  new Promise((resolve) => {
    const stop = store.subscribe(() => {
      if (!store.getState().account.isRestored) return
      stop()
      resolve()
    })
  })

/** Stores the web app for use with no network, and offers each new release. */
export const followReleases = (): void =>
  keepOffline({
    shown: whenRestored(),
    onRelease: (restart) => {
      // An Undo on offer matters more.
      if (store.getState().ui.toast?.action) return
      const action = { label: t('sync.release.restart'), onPress: restart }
      store.dispatch(toastSet({ text: t('sync.release.ready'), action }))
    },
  })
