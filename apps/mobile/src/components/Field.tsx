import { useContext, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { fontStyle } from '../platform/font'
import { MARGIN } from '../theme/metrics'
import { makeStyles, useColors, useScheme } from '../theme/useTheme'
import { SheetContext } from './sheetContext'
import { SheetInput } from './SheetInput'
import { Text } from './Text'

interface Props extends TextInputProps {
  label: string
  error?: string
  hint?: string
  ref?: Ref<TextInput>
}

export const Field = ({ label, error, hint, style, ...rest }: Props) => {
  const styles = useStyles()
  const colors = useColors()
  const scheme = useScheme()
  const Input = useContext(SheetContext) ? SheetInput : TextInput
  return (
    <View style={styles.field}>
      <Text variant="heading" style={styles.note}>
        {label}
      </Text>
      <Input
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
          style,
        ]}
      />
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
  input: {
    minHeight: 46,
    paddingHorizontal: MARGIN,
    paddingVertical: 10,
    borderRadius: 23,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: 16,
  },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
  invalid: { borderColor: colors.owes },
}))
