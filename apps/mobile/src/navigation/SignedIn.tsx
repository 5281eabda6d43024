import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../components/Button'
import { EmptyState } from '../components/EmptyState'
import { Page } from '../components/Page'
import { Skeleton } from '../components/Skeleton'
import { selectMe } from '../hooks/useHouse'
import { useWakeUps } from '../hooks/useWakeUps'
import { HousePickerScreen } from '../screens/HousePickerScreen'
import { connection, openHouse } from '../store/connection'
import { useAppDispatch, useAppSelector } from '../store/store'
import { toastSet } from '../store/ui'
import { HouseStack } from './HouseStack'

/** The House Picker until a house is chosen, and then that house. */
export const SignedIn = (): ReactElement => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const houseId = useAppSelector((state) => state.account.houseId)
  const isInvited = useAppSelector((state) => state.account.invitation !== null)
  const isThere = useAppSelector((state) => selectMe(state) !== null)
  const status = useAppSelector(({ sync }) =>
    sync.houseId === houseId ? sync.status : 'loading',
  )
  useWakeUps()

  useEffect(() => {
    if (status !== 'gone') return
    dispatch(toastSet({ text: t('houses.gone') }))
    void openHouse(null)
  }, [status, dispatch, t])

  if (!houseId || isInvited) return <HousePickerScreen />
  if (isThere) return <HouseStack key={houseId} />
  return (
    <Page>
      {status === 'unreachable' ? (
        <EmptyState
          icon="wifi-off"
          title={t('houses.unreachableTitle')}
          text={t('errors.unreachable')}
          action={{
            label: t('common.retry'),
            onPress: () => connection().engine.wake(),
          }}
        />
      ) : (
        <Skeleton label={t('common.loading')} />
      )}
      <Button
        kind="plain"
        label={t('houses.switchHouse')}
        onPress={() => openHouse(null)}
      />
    </Page>
  )
}
