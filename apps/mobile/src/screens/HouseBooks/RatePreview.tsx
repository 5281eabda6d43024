import { ledgerOf } from '@mess/shared/ledger/books'
import { computeFigures, openFigures } from '@mess/shared/ledger/figures'
import type { Hundredths } from '@mess/shared/ledger/money'
import { openMonthOf } from '@mess/shared/ledger/months'
import { rosterOf } from '@mess/shared/ledger/roster'
import type { PricingMode } from '@mess/shared/ledger/rows'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Row } from '../../components/Row'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { rowsToShow, standingOf } from '../BalancesScreen/helpers'
import { useSurplusWords } from '../BalancesScreen/useSurplusWords'

interface Props {
  pricingMode: PricingMode
  /** Undefined while the typed rate cannot be read. */
  fixedRate: Hundredths | null | undefined
}

export const RatePreview = ({
  pricingMode,
  fixedRate,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { books, me, names } = useHouse()
  const month = openMonthOf(books)
  const repriced =
    fixedRate === undefined
      ? null
      : computeFigures(
          { ...month, pricingMode, fixedRate },
          rosterOf(books, month.id),
          ledgerOf(books, month.id),
        )
  const after = new Map(
    repriced?.members.map((row) => [row.memberId, row.balance]),
  )
  const surplus = useSurplusWords(
    repriced ?? openFigures(books),
    pricingMode === 'fixed',
  )
  const rows = rowsToShow(books, openFigures(books), me.id)

  return (
    <Section title={t('months.books.preview')}>
      <Card>
        <Row
          title={surplus.title}
          subtitle={surplus.hint}
          right={
            <Text strong tone={surplus.isAlarming ? 'owes' : 'text'}>
              {format.money(repriced && Math.abs(repriced.mealSurplus))}
            </Text>
          }
        />
        {rows.map(({ memberId, balance }) => (
          <Row
            key={memberId}
            title={names[memberId] ?? ''}
            subtitle={t('months.books.wasBalance', {
              amount: format.money(balance),
            })}
            right={
              <Text strong tone={standingOf(after.get(memberId) ?? 0).tone}>
                {format.money(after.get(memberId) ?? null)}
              </Text>
            }
          />
        ))}
      </Card>
    </Section>
  )
}
