import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { Row } from '../../components/Row'
import { Section } from '../../components/Section'

export interface Step {
  name: 'people' | 'deposit' | 'meals'
  isDone: boolean
  onPress(): void
}

interface FirstStepsProps {
  steps: Step[]
}

/** What a new house does first. It goes once every step is done. */
export const FirstSteps = ({ steps }: FirstStepsProps): ReactElement | null => {
  const { t } = useTranslation()
  if (steps.every((step) => step.isDone)) return null
  return (
    <Section title={t('dashboard.start.title')}>
      <Card>
        {steps.map(({ name, isDone, onPress }) => (
          <Row
            key={name}
            title={t(`dashboard.start.${name}`)}
            subtitle={t(`dashboard.start.${name}Hint`)}
            left={
              <Icon
                name={isDone ? 'check-circle' : 'circle'}
                tone={isDone ? 'credit' : 'muted'}
              />
            }
            chevron
            onPress={onPress}
          />
        ))}
      </Card>
    </Section>
  )
}
