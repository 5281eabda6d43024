import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from './Button'

interface Props {
  onRedo(): unknown
  onKeepTheirs(): unknown
}

/** The two answers to a `VersionComparison`. */
export const ConflictChoices = ({
  onRedo,
  onKeepTheirs,
}: Props): ReactElement => {
  const { t } = useTranslation()
  return (
    <>
      <Button label={t('sync.compare.redo')} onPress={onRedo} />
      <Button
        kind="secondary"
        label={t('sync.compare.keep')}
        onPress={onKeepTheirs}
      />
    </>
  )
}
