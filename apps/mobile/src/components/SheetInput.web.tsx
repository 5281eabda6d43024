import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react'
import { TextInput, type TextInputProps } from 'react-native'

interface Props extends TextInputProps {
  ref?: Ref<TextInput>
}

/** Not BottomSheetTextInput, which throws on blur in a browser. */
export const SheetInput = ({
  autoFocus,
  ref,
  ...rest
}: Props): ReactElement => {
  const input = useRef<TextInput>(null)
  useImperativeHandle(ref, () => input.current as TextInput)
  useEffect(() => {
    // A browser would scroll to the field while its sheet is still sliding in.
    const element = input.current as unknown as HTMLElement | null
    if (autoFocus) element?.focus({ preventScroll: true })
  }, [autoFocus])
  return <TextInput {...rest} ref={input} />
}
