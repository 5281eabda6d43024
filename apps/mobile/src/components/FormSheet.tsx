import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from './Button'
import { Sheet } from './Sheet'
import { Text } from './Text'

interface FormSheetProps {
  title: string
  /** "Save" if left out. */
  submitLabel?: string
  dirty: boolean
  failure?: string
  onSubmit(): Promise<unknown>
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
      footer={
        <>
          {failure && (
            <Text role="alert" tone="owes">
              {failure}
            </Text>
          )}
          <Button
            label={submitLabel ?? t('common.save')}
            onPress={() => onSubmit()}
          />
        </>
      }
    >
      {children}
    </Sheet>
  )
}
