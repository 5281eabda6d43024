import type { Day } from '@mess/shared/ledger/dates'
import { SLOTS, type Slot } from '@mess/shared/ledger/rows'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Section } from '../../components/Section'
import { Sheet } from '../../components/Sheet'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { CellSheet } from '../MealGridScreen/CellSheet'
import { CellStory } from '../MealGridScreen/CellStory'

interface Props {
  memberId: string
  date: Day
  onClose: () => void
}

/** One member's meals on one day, and who set each. */
export const MealsSheet = ({
  memberId,
  date,
  onClose,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { names, isClosed } = useHouse()
  const [edited, setEdited] = useState<Slot | null>(null)
  return (
    <>
      <Sheet
        title={`${names[memberId]} · ${format.day(date)}`}
        onClose={onClose}
      >
        {SLOTS.map((slot) => {
          const meal = t(`common.slots.${slot}`)
          return (
            <Section
              key={slot}
              title={meal}
              action={
                !isClosed && (
                  <Button
                    kind="plain"
                    label={t('statement.changeMeal', { meal })}
                    onPress={() => setEdited(slot)}
                  />
                )
              }
            >
              <CellStory at={{ memberId, date, slot }} />
            </Section>
          )
        })}
      </Sheet>
      {edited && (
        <CellSheet
          at={{ memberId, date, slot: edited }}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  )
}
