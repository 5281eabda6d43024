import type { RefusedGroup } from '@mess/shared/refused/groups'
import { wayOn } from '@mess/shared/refused/ways'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '../../components/Banner'
import { Card } from '../../components/Card'
import { RequestAccess } from '../../components/RequestAccess'
import { Text } from '../../components/Text'
import { useProblemText } from '../../hooks/useProblemText'
import { makeStyles } from '../../theme/useTheme'
import { describeCalls } from './describeGroup'
import { DiscardButton } from './DiscardButton'
import { Summary } from './Summary'
import { useWaysOn } from './useWaysOn'
import { useWording } from './useWording'
import { WayOn } from './WayOn'

interface Props {
  group: RefusedGroup
}

export const RefusedCard = ({ group }: Props): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  const problemText = useProblemText()
  const wording = useWording()
  const steps = useWaysOn(group)
  const { causes, dependants } = group
  const { refusal } = causes[0]
  const way = wayOn(wording.books, group)

  const reason = (): string => {
    if (way.kind === 'settled') return t('sync.settled')
    if (way.kind === 'compare') return problemText('stale_version')
    if (way.kind === 'move' || way.kind === 'late') {
      return problemText('month_closed')
    }
    if (refusal?.code === 'house_not_found') return t('sync.removed')
    return refusal ? problemText(refusal) : ''
  }
  // The request for a permission states the reason itself.
  const isExplained = way.kind === 'access' && way.need !== 'manager'
  const summaries = (calls: typeof dependants): ReactElement[] =>
    describeCalls(wording, calls).map((description, index) => (
      <Summary key={index} {...description} />
    ))

  return (
    <View testID="refused">
      <Card padded>
        {summaries(causes)}
        {!isExplained && (
          <Text tone={way.kind === 'settled' ? 'muted' : 'owes'}>
            {reason()}
          </Text>
        )}
        {dependants.length > 0 && (
          <View style={styles.dependants}>
            <Text variant="caption">
              {t('sync.dependants', { count: dependants.length })}
            </Text>
            {summaries(dependants)}
          </View>
        )}
        {steps.problem?.permission ? (
          <RequestAccess permission={steps.problem.permission} />
        ) : (
          steps.problem && (
            <Banner icon="alert-circle" text={problemText(steps.problem)} />
          )
        )}
        <WayOn group={group} way={way} steps={steps} />
        {way.kind !== 'compare' && way.kind !== 'settled' && (
          <DiscardButton
            count={causes.length + dependants.length}
            onDiscard={() => steps.discard(t('sync.discarded'))}
          />
        )}
      </Card>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  dependants: {
    gap: 8,
    paddingStart: 12,
    borderStartWidth: 2,
    borderColor: colors.separator,
  },
}))
