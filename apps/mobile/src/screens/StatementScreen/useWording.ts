import type { Hundredths } from '@mess/shared/ledger/money'
import type {
  LineKind,
  Statement,
  StatementLine,
} from '@mess/shared/ledger/statement'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'

const MOST_ITEMS = 4

interface Wording {
  signed(amount: Hundredths): string
  meals(count: number): string
  partHint(kind: LineKind, statement: Statement): string
  lineTitle(line: StatementLine): string
  lineDetail(line: StatementLine): string | null
}

/** Phrases that the screen and the shared text have in common. */
export const useWording = (): Wording => {
  const { t } = useTranslation()
  const format = useFormat()

  const signed = (amount: Hundredths): string =>
    (amount > 0 ? '+' : '') + format.money(amount)

  const meals = (count: number): string =>
    t('statement.meals', { count, meals: format.count(count) })

  const partHint = (kind: LineKind, statement: Statement): string =>
    kind === 'meals'
      ? t('statement.mealsAtRate', {
          meals: meals(statement.meals),
          rate: format.money(statement.mealRate),
        })
      : t(`statement.hints.${kind}`)

  const lineTitle = (line: StatementLine): string => {
    if (line.kind === 'meals') return meals(line.meals)
    if (line.kind === 'special') return line.special.label
    return t(`statement.parts.${line.kind}`)
  }

  const lineDetail = (line: StatementLine): string | null => {
    if (line.kind === 'special') return t('statement.specialMeal')
    if (line.kind !== 'pocket')
      return 'deposit' in line ? line.deposit.note : null
    const names = line.receipt.items.map((item) => item.name)
    return (
      names.slice(0, MOST_ITEMS).join(', ') +
      (names.length > MOST_ITEMS ? '…' : '')
    )
  }

  return { signed, meals, partHint, lineTitle, lineDetail }
}
