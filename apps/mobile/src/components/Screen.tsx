import type { ReactElement, ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { MARGIN } from '../theme/metrics'
import { useListStyles } from '../theme/useListStyles'
import { AboveKeyboard } from './AboveKeyboard'

interface Props {
  children: ReactNode
}

export const Screen = ({ children }: Props): ReactElement => {
  const { contentContainerStyle } = useListStyles()
  return (
    <AboveKeyboard>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentContainerStyle, { gap: MARGIN }]}
      >
        {children}
      </ScrollView>
    </AboveKeyboard>
  )
}
