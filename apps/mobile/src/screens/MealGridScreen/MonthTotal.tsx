import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../hooks/useFormat'
import { Label } from './Label'
import { useStyles } from './styles'

interface MonthTotalProps {
  total: number
}

export const MonthTotal = ({ total }: MonthTotalProps): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  return (
    <View accessible style={styles.corner}>
      <Label variant="figure" adjustsFontSizeToFit testID="month-total">
        {format.count(total)}
      </Label>
      <Label variant="caption">{t('meals.monthTotal')}</Label>
    </View>
  )
}
