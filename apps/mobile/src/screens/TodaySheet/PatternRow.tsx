import type { Pattern, Slot } from '@mess/shared/ledger/rows'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Row } from '../../components/Row'
import { stepped, Stepper } from './Stepper'
import { useStyles } from './styles'

interface Props {
  slot: Slot
  name: string
  pattern: Pattern
  onChange: (pattern: Pattern) => void
}

export const PatternRow = ({
  slot,
  name,
  pattern,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  const meal = t(`common.slots.${slot}`)
  return (
    <Row
      title={meal}
      right={
        <View style={styles.patternStepper}>
          <Stepper
            meal={meal}
            name={name}
            value={pattern[slot]}
            onStep={(direction) =>
              onChange({
                ...pattern,
                [slot]: stepped(pattern[slot], direction / 2),
              })
            }
          />
        </View>
      }
    />
  )
}
