import { useRef, useState, type ReactElement, type ReactNode } from 'react'
import { KeyboardAvoidingView, View } from 'react-native'
import { useListStyles } from '../theme/useListStyles'

interface Props {
  children: ReactNode
}

/** Ends a screen at the keyboard, which neither iOS nor edge-to-edge Android does. */
export const AboveKeyboard = ({ children }: Props): ReactElement => {
  const { style } = useListStyles()
  const frame = useRef<View>(null)
  // The height of whatever header sits above.
  const [top, setTop] = useState(0)
  const handleLayout = (): void =>
    frame.current?.measureInWindow((_x, y) => setTop(y))

  return (
    <View ref={frame} onLayout={handleLayout} style={style}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top}
        style={style}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  )
}
