import { Picker } from '@react-native-picker/picker'
import type { ReactElement } from 'react'
import { fontStyle } from '../platform/font'
import { MARGIN, RADIUS } from '../theme/metrics'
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
      <Picker
        accessibilityLabel={label}
        aria-label={label}
        selectedValue={value}
        onValueChange={(chosen) => onChange(chosen)}
        dropdownIconColor={colors.muted}
        itemStyle={{ color: colors.text }}
        style={[fontStyle, styles.picker]}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </Section>
  )
}

const useStyles = makeStyles((colors) => ({
  picker: {
    minHeight: 46,
    paddingHorizontal: MARGIN,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: 16,
  },
}))
