import { figuresOf } from '@mess/shared/ledger/figures'
import { ratePerMeal } from '@mess/shared/ledger/money'
import { rosterOf } from '@mess/shared/ledger/roster'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Row } from '../../components/Row'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { SharersSheet } from './SharersSheet'

/** Who splits the month's bills. A month that waits has no split yet. */
export const Sharers = (): ReactElement | null => {
  const { t } = useTranslation()
  const format = useFormat()
  const { books, monthId } = useHouse()
  const [isOpen, setOpen] = useState(false)
  const figures = figuresOf(books, monthId)
  if (!figures) return null
  const roster = rosterOf(books, monthId)
  const sharers = roster.filter(({ shares }) => shares).length

  return (
    <>
      <Card>
        <Row
          title={t('costs.sharing.title')}
          subtitle={t('costs.sharing.summary', {
            sharers: format.count(sharers),
            people: format.count(roster.length),
            amount: format.money(
              ratePerMeal(figures.totals.utilities, sharers),
            ),
          })}
          chevron
          onPress={() => setOpen(true)}
        />
      </Card>
      {isOpen && (
        <SharersSheet figures={figures} onClose={() => setOpen(false)} />
      )}
    </>
  )
}
