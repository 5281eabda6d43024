import { useEffect, useLayoutEffect } from 'react'
import { holdUp } from '../later/load'
import { endGlimpse } from '../platform/launch'
import { restore } from '../store/connection'
import { useAppSelector } from '../store/store'
import { useWatched } from '../store/watched'

/** Picks up where the last run stopped, and uncovers the app once it has something to show. */
export const useLaunch = (): void => {
  useEffect(() => void restore(), [])
  const isUp = useAppSelector(
    ({ account, sync }) =>
      account.isRestored && !(account.houseId && sync.status === 'loading'),
  )
  const hasFailed = useWatched(holdUp) === 'failed'
  useLayoutEffect(() => {
    if (isUp || hasFailed) endGlimpse()
  }, [isUp, hasFailed])
}
