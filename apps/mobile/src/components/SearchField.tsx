import { useContext, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'
import { fontStyle } from '../platform/font'
import { inputStyle } from '../theme/metrics'
import { makeStyles, useColors, useScheme } from '../theme/useTheme'
import { Icon } from './Icon'
import { SheetContext } from './sheetContext'
import { SheetInput } from './SheetInput'
import { Text } from './Text'

interface Props {
  /** Says so under the field. */
  foundNobody: boolean
  onSearch: (query: string) => void
}

/** Uncontrolled: a value reaches a sheet a frame late, and would drop letters. */
export const SearchField = ({ foundNobody, onSearch }: Props): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  const colors = useColors()
  const scheme = useScheme()
  const Input = useContext(SheetContext) ? SheetInput : TextInput
  return (
    <View style={styles.field}>
      <View>
        <Input
          aria-label={t('today.search')}
          placeholder={t('today.search')}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={onSearch}
          style={[fontStyle, styles.input]}
        />
        <View style={styles.icon}>
          <Icon name="search" size={18} tone="muted" />
        </View>
      </View>
      {foundNobody && (
        <Text variant="caption" aria-live="polite" style={styles.note}>
          {t('today.nobodyFound')}
        </Text>
      )}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  field: { gap: 6 },
  input: { ...inputStyle(colors), paddingStart: 42 },
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 15,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  note: { paddingHorizontal: 4 },
}))
