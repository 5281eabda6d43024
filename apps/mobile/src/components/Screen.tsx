import { useRef, useState, type ReactNode, type ReactElement } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { MARGIN } from '../theme/metrics'
import { useListStyles } from '../theme/useListStyles'

interface Props {
  children: ReactNode
}

export const Screen = ({ children }: Props): ReactElement => {
  const { style, contentContainerStyle } = useListStyles()
  const frame = useRef<View>(null)
  // Keyboard avoidance needs the height of whatever header sits above.
  const [top, setTop] = useState(0)
  const handleLayout = () =>
    frame.current?.measureInWindow((_x, y) => setTop(y))

  return (
    <View ref={frame} onLayout={handleLayout} style={style}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top}
        style={style}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentContainerStyle, { gap: MARGIN }]}
        >
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  )
}
