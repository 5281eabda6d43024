import {
  useContext,
  useImperativeHandle,
  useRef,
  type Ref,
  type ReactElement,
} from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { fontStyle } from '../platform/font'
import { inputStyle, RADIUS, TARGET } from '../theme/metrics'
import { makeStyles, useColors, useScheme } from '../theme/useTheme'
import type { IconName } from './Icon'
import { IconButton } from './IconButton'
import { SheetContext } from './sheetContext'
import { SheetInput } from './SheetInput'
import { Text } from './Text'

interface Props extends TextInputProps {
  label: string
  error?: string
  hint?: string
  /** A button at the field's end that types what the keypad lacks. */
  extraKey?: { text: string; icon: IconName; label: string }
  ref?: Ref<TextInput>
}

export const Field = ({
  label,
  error,
  hint,
  extraKey,
  ref,
  style,
  ...rest
}: Props): ReactElement => {
  const styles = useStyles()
  const colors = useColors()
  const scheme = useScheme()
  const Input = useContext(SheetContext) ? SheetInput : TextInput
  const input = useRef<TextInput>(null)
  useImperativeHandle(ref, () => input.current as TextInput)
  const type = (text: string): void => {
    rest.onChangeText?.((rest.value ?? '') + text)
    input.current?.focus()
  }
  return (
    <View style={styles.field}>
      <Text variant="heading" style={styles.note}>
        {label}
      </Text>
      <View>
        <Input
          ref={input}
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          {...rest}
          style={[
            fontStyle,
            styles.input,
            rest.multiline && styles.multiline,
            !!error && styles.invalid,
            extraKey && styles.keyed,
            style,
          ]}
        />
        {extraKey && (
          <View style={styles.key}>
            <IconButton
              icon={extraKey.icon}
              label={extraKey.label}
              onPress={() => type(extraKey.text)}
            />
          </View>
        )}
      </View>
      {!!error && (
        <Text
          variant="caption"
          tone="owes"
          role="alert"
          aria-live="polite"
          style={styles.note}
        >
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" style={styles.note}>
          {hint}
        </Text>
      )}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  field: { gap: 6 },
  note: { paddingHorizontal: 4 },
  input: inputStyle(colors),
  multiline: { minHeight: 92, borderRadius: RADIUS, textAlignVertical: 'top' },
  keyed: { paddingEnd: TARGET + 4 },
  key: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 4,
    justifyContent: 'center',
  },
  invalid: { borderColor: colors.owes, outlineColor: colors.owes },
}))
