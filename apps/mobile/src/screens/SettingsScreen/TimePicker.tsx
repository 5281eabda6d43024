import { Picker } from '@react-native-picker/picker'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useFormat } from '../../hooks/useFormat'
import { fontStyle } from '../../platform/font'
import { TARGET } from '../../theme/metrics'
import { makeStyles, useColors } from '../../theme/useTheme'

const QUARTER_HOURS = Array.from({ length: 24 }, (_, hour) =>
  String(hour).padStart(2, '0'),
).flatMap((hour) => ['00', '15', '30', '45'].map((min) => `${hour}:${min}`))

interface TimePickerProps {
  label: string
  /** HH:mm */
  value: string
  onChange: (time: string) => void
}

/** The platform's own control: a wheel, a dialog or a browser's list. */
export const TimePicker = ({
  label,
  value,
  onChange,
}: TimePickerProps): ReactElement => {
  const styles = useStyles()
  const format = useFormat()
  const { muted } = useColors()
  return (
    <View style={styles.frame}>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(time) => onChange(time)}
        dropdownIconColor={muted}
        style={[fontStyle, styles.picker]}
        itemStyle={styles.wheel}
      >
        {QUARTER_HOURS.map((time) => (
          <Picker.Item key={time} value={time} label={format.time(time)} />
        ))}
      </Picker>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  frame: {
    width: 160,
    paddingHorizontal: 10,
    borderRadius: TARGET / 2,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  picker: {
    minHeight: TARGET,
    borderWidth: 0,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.fill,
  },
  wheel: { height: 110, fontSize: 17, color: colors.text },
}))
