import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Sheet } from '../../components/Sheet'
import { Text } from '../../components/Text'
import { useWarnings } from './useWarnings'

interface Props {
  month: string
  onConfirm: () => Promise<void>
  onClose: () => void
}

export const ConfirmSheet = ({
  month,
  onConfirm,
  onClose,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const { blocked, early, unbilled } = useWarnings()
  return (
    <Sheet
      title={t('months.question', { month })}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('months.confirm')}
            disabled={!!blocked}
            onPress={onConfirm}
          />
          <Button
            kind="secondary"
            label={t('months.notYet')}
            onPress={onClose}
          />
        </>
      }
    >
      <Text>{t('months.final')}</Text>
      {early && <Banner icon="lock" text={early} />}
      {unbilled && <Banner text={unbilled} />}
      {blocked && <Banner text={blocked} />}
    </Sheet>
  )
}
