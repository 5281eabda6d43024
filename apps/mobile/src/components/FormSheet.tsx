import type { ReactElement, ReactNode } from 'react'
import { Button } from './Button'
import { Sheet } from './Sheet'
import { Text } from './Text'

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
          <Button label={submitLabel} onPress={() => onSubmit()} />
        </>
      }
    >
      {children}
    </Sheet>
  )
}
