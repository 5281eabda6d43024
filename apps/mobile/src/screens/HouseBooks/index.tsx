import { isManager } from '@mess/shared/commands/access'
import { openFigures } from '@mess/shared/ledger/figures'
import { openMonthOf } from '@mess/shared/ledger/months'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Row } from '../../components/Row'
import { Section } from '../../components/Section'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { CountSheet } from './CountSheet'
import { HouseSheet } from './HouseSheet'
import { OpeningSheet } from './OpeningSheet'
import { RateSheet } from './RateSheet'

const SHEETS = {
  house: HouseSheet,
  rate: RateSheet,
  count: CountSheet,
  opening: OpeningSheet,
}
type Task = keyof typeof SHEETS

export const HouseBooks = (): ReactElement | null => {
  const { t } = useTranslation()
  const format = useFormat()
  const { books, house, me } = useHouse()
  const [task, setTask] = useState<Task | null>(null)
  if (!isManager(house, me)) return null

  const { id, pricingMode, fixedRate } = openMonthOf(books)
  const { mealRate } = openFigures(books)
  const estimate = t(
    `costs.pricing.${mealRate === null ? 'noMeals' : 'estimate'}`,
    { rate: format.money(mealRate) },
  )
  const rate = pricingMode === 'fixed' ? format.money(fixedRate) : estimate
  const row = (name: Exclude<Task, 'house'>, subtitle: string) => (
    <Row
      title={t(`months.books.${name}`)}
      subtitle={subtitle}
      chevron
      onPress={() => setTask(name)}
    />
  )
  const OpenSheet = task && SHEETS[task]

  return (
    <>
      <Section title={t('costs.house.title')}>
        <Card>
          <Row
            title={t('costs.house.edit')}
            subtitle={`${house.name} · ${house.currency}`}
            chevron
            onPress={() => setTask('house')}
          />
        </Card>
      </Section>
      <Section title={t('months.books.title', { month: format.month(id) })}>
        <Card>
          {row('rate', rate)}
          {row('count', t('months.books.countHint'))}
          {row('opening', t('months.books.openingHint'))}
        </Card>
        {OpenSheet && <OpenSheet onClose={() => setTask(null)} />}
      </Section>
    </>
  )
}
