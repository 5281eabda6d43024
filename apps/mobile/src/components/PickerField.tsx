import { Picker } from '@react-native-picker/picker'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { fontStyle } from '../platform/font'
import { inputStyle } from '../theme/metrics'
import { makeStyles, useColors } from '../theme/useTheme'
import { Section } from './Section'

interface Props {
  label: string
  hint?: string
  options: readonly { value: string; label: string }[]
  value: string
  onChange: (value: string) => void
}

/** The platform's own picker: a wheel on iOS, a menu elsewhere. */
export const PickerField = ({
  label,
  hint,
  options,
  value,
  onChange,
}: Props): ReactElement => {
  const styles = useStyles()
  const colors = useColors()
  return (
    <Section title={label} footer={hint}>
      <View style={styles.frame}>
        <Picker
          accessibilityLabel={label}
          aria-label={label}
          selectedValue={value}
          onValueChange={(chosen) => onChange(chosen)}
          dropdownIconColor={colors.muted}
          itemStyle={styles.wheel}
          style={[fontStyle, styles.picker]}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
    </Section>
  )
}

const useStyles = makeStyles((colors) => ({
  // Android draws no border or corners on the picker itself.
  frame: { ...inputStyle(colors), paddingVertical: 0, paddingHorizontal: 12 },
  picker: {
    minHeight: 44,
    borderWidth: 0,
    outlineColor: colors.action,
    backgroundColor: 'transparent',
    color: colors.text,
    fontSize: 16,
  },
  wheel: { height: 120, fontSize: 17, color: colors.text },
}))
