import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Text } from '../../components/Text'

interface Props {
  /** How many entries go. */
  count: number
  onDiscard(): Promise<void>
}

/** Asks first: this phone holds the only copy, so there is no undo. */
export const DiscardButton = ({ count, onDiscard }: Props): ReactElement => {
  const { t } = useTranslation()
  const [isAsking, setIsAsking] = useState(false)
  if (!isAsking) {
    return (
      <Button
        kind="danger"
        label={t('common.discard')}
        onPress={() => setIsAsking(true)}
      />
    )
  }
  // The question takes the button's place, so a double tap cannot answer yes.
  return (
    <>
      <Text strong role="alert">
        {t('sync.discardQuestion', { count })}
      </Text>
      <Button
        kind="secondary"
        label={t('sync.keep')}
        onPress={() => setIsAsking(false)}
      />
      <Button kind="danger" label={t('sync.discardNow')} onPress={onDiscard} />
    </>
  )
}
