import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Field } from '../../components/Field'
import { IconButton } from '../../components/IconButton'
import { Text } from '../../components/Text'
import { useStyles } from './styles'

interface ToolbarProps {
  isClosed: boolean
  /** Null while the search is put away. */
  query: string | null
  onQuery(query: string | null): void
}

export const Toolbar = memo(function Toolbar({
  isClosed,
  query,
  onQuery,
}: ToolbarProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  if (query === null) {
    return (
      <View style={styles.toolbar}>
        <Text variant="caption" style={styles.grow}>
          {t(isClosed ? 'meals.closedHint' : 'meals.hint')}
        </Text>
        <IconButton
          icon="search"
          label={t('meals.search')}
          onPress={() => onQuery('')}
        />
      </View>
    )
  }
  return (
    <View style={[styles.toolbar, styles.searching]}>
      <View style={styles.grow}>
        <Field
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          label={t('today.search')}
          value={query}
          onChangeText={onQuery}
        />
      </View>
      <IconButton
        icon="x"
        label={t('meals.endSearch')}
        onPress={() => onQuery(null)}
      />
    </View>
  )
})
