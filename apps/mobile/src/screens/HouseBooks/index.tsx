import { isManager } from '@mess/shared/commands/access'
import { openMonthOf } from '@mess/shared/ledger/months'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Row } from '../../components/Row'
import { Section } from '../../components/Section'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { CountSheet } from './CountSheet'
import { OpeningSheet } from './OpeningSheet'
import { RateSheet } from './RateSheet'

const SHEETS = { rate: RateSheet, count: CountSheet, opening: OpeningSheet }
type Task = keyof typeof SHEETS

export const HouseBooks = () => {
  const { t } = useTranslation()
  const format = useFormat()
  const { books, house, me } = useHouse()
  const [task, setTask] = useState<Task | null>(null)
  if (!isManager(house, me)) return null

  const { id, pricingMode, fixedRate } = openMonthOf(books)
  const rate =
    pricingMode === 'fixed' ? format.money(fixedRate) : t('houses.calculated')
  const row = (name: Task, subtitle: string) => (
    <Row
      title={t(`months.books.${name}`)}
      subtitle={subtitle}
      chevron
      onPress={() => setTask(name)}
    />
  )
  const OpenSheet = task && SHEETS[task]

  return (
    <Section title={t('months.books.title', { month: format.month(id) })}>
      <Card>
        {row('rate', rate)}
        {row('count', t('months.books.countHint'))}
        {row('opening', t('months.books.openingHint'))}
      </Card>
      {OpenSheet && <OpenSheet onClose={() => setTask(null)} />}
    </Section>
  )
}
