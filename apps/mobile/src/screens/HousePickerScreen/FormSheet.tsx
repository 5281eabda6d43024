import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Sheet } from '../../components/Sheet'
import { Text } from '../../components/Text'

interface FormSheetProps {
  title: string
  submitLabel: string
  dirty: boolean
  failure?: string
  onSubmit(): Promise<void>
  onClose(): void
  children: ReactNode
}

export const FormSheet = ({
  submitLabel,
  failure,
  onSubmit,
  children,
  ...sheet
}: FormSheetProps): ReactElement => {
  const { t } = useTranslation()
  return (
    <Sheet
      {...sheet}
      closeLabel={t('common.close')}
      discard={{
        question: t('common.discardQuestion'),
        keep: t('common.keepEditing'),
        discard: t('common.discard'),
      }}
      footer={
        <>
          {failure && (
            <Text role="alert" tone="owes">
              {failure}
            </Text>
          )}
          <Button label={submitLabel} onPress={() => onSubmit()} />
        </>
      }
    >
      {children}
    </Sheet>
  )
}
