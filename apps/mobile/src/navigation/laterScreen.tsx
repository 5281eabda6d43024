import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../components/Banner'
import { Screen } from '../components/Screen'
import { Skeleton } from '../components/Skeleton'
import { useWatched } from '../store/watched'
import {
  laterParts,
  loadLaterParts,
  retryLaterParts,
  type LaterParts,
} from './later'

const Waiting = (): ReactElement => {
  const { t } = useTranslation()
  const [hasFailed, setFailed] = useState(false)
  useEffect(() => void loadLaterParts().then((ok) => setFailed(!ok)), [])
  return (
    <Screen>
      {hasFailed ? (
        <Banner
          icon="wifi-off"
          text={t('errors.unreachable')}
          action={{ label: t('common.retry'), onPress: retryLaterParts }}
        />
      ) : (
        <Skeleton label={t('common.loading')} />
      )}
    </Screen>
  )
}

/** A screen that is not part of the first download. */
export const laterScreen = (
  name: Extract<keyof LaterParts, `${string}Screen`>,
): ComponentType =>
  function LaterScreen() {
    const Loaded = useWatched(laterParts)?.[name]
    return Loaded ? <Loaded /> : <Waiting />
  }
