import { LIMITS } from '@mess/shared/ledger/limits'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '../../components/IconButton'
import { Row } from '../../components/Row'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { TARGET } from '../../theme/metrics'
import { makeStyles } from '../../theme/useTheme'

const STEP = 0.5

interface Props {
  name: string
  portions: number
  onChange: (portions: number) => void
}

export const PortionRow = ({
  name,
  portions,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  return (
    <Row
      lines={2}
      title={name}
      right={
        <View style={styles.steps}>
          <IconButton
            icon="minus"
            label={t('costs.special.fewer', { name })}
            onPress={() => onChange(Math.max(STEP, portions - STEP))}
          />
          <Text strong aria-live="polite" style={styles.count}>
            {format.count(portions)}
          </Text>
          <IconButton
            icon="plus"
            label={t('costs.special.more', { name })}
            onPress={() => onChange(Math.min(LIMITS.portions, portions + STEP))}
          />
        </View>
      }
    />
  )
}

const useStyles = makeStyles((colors) => ({
  // The buttons reach into the row's padding, so the row stays one line high.
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -4,
    borderRadius: TARGET / 2,
    backgroundColor: colors.fill,
  },
  count: { minWidth: 32, textAlign: 'center' },
}))
