import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { openHouse } from '../store/connection'
import { useAppSelector } from '../store/store'
import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { Page } from './Page'

interface CrashedProps {
  onRetry: () => void
  onBack?: () => void
}

export const Crashed = ({ onRetry, onBack }: CrashedProps): ReactElement => {
  const { t } = useTranslation()
  const isInHouse = useAppSelector((state) => !!state.account.houseId)
  const handleLeave = (): Promise<void> => openHouse(null).finally(onRetry)
  return (
    <Page>
      <EmptyState
        icon="alert-triangle"
        title={t('crash.title')}
        text={t('crash.text')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
      {onBack && (
        <Button kind="plain" label={t('common.back')} onPress={onBack} />
      )}
      {!onBack && isInHouse && (
        <Button
          kind="plain"
          label={t('houses.switchHouse')}
          onPress={handleLeave}
        />
      )}
    </Page>
  )
}
