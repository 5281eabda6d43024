import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Segments } from '../../components/Segments'
import { MARGIN, MAX_WIDTH } from '../../theme/metrics'
import { makeStyles } from '../../theme/useTheme'
import { Changes } from './Changes'
import { Months } from './Months'
import { Trash } from './Trash'

const VIEWS = ['changes', 'trash', 'months'] as const

export const HistoryScreen = (): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  const [view, setView] = useState<(typeof VIEWS)[number]>('changes')
  return (
    <View style={styles.ground}>
      <View style={styles.views}>
        <Segments
          label={t('history.view')}
          choices={VIEWS}
          wordFor={(name) => t(`history.views.${name}`)}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'changes' && <Changes />}
      {view === 'trash' && <Trash />}
      {view === 'months' && <Months />}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  ground: { flex: 1, backgroundColor: colors.ground },
  views: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: MARGIN,
    paddingTop: MARGIN,
    paddingBottom: 4,
  },
}))
