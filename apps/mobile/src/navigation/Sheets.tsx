import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { openSheets } from '../components/Sheet'
import { useAppDispatch, useAppSelector } from '../store/store'
import { toastSet } from '../store/ui'
import { useWatched } from '../store/watched'
import { laterParts, loadLaterParts, retryLaterParts } from './later'

/** Lets the first screen be drawn before anything else is fetched or run. */
const HEAD_START_MS = 150

/** Fetches the rest of the app unasked, or at once when a sheet needs it. */
const Fetcher = (): null => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const isRestored = useAppSelector((state) => state.account.isRestored)
  const online = useAppSelector((state) => state.sync.online)
  const isNeeded = Object.keys(useWatched(openSheets)).length > 0

  // `online` is here so that a failed fetch is made again when the network returns.
  useEffect(() => {
    if (!isRestored) return
    let timer: ReturnType<typeof setTimeout> | undefined
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(loadLaterParts, HEAD_START_MS)
    })
    return () => {
      cancelAnimationFrame(frame)
      clearTimeout(timer)
    }
  }, [isRestored, online])

  useEffect(() => {
    if (!isNeeded) return
    void loadLaterParts().then((ok) => {
      if (ok) return
      for (const sheet of Object.values(openSheets.get())) sheet.onClose()
      const action = { label: t('common.retry'), onPress: retryLaterParts }
      dispatch(toastSet({ text: t('errors.unreachable'), action }))
    })
  }, [isNeeded, dispatch, t])
  return null
}

export const Sheets = (): ReactElement => {
  const parts = useWatched(laterParts)
  return parts ? <parts.SheetHost /> : <Fetcher />
}
