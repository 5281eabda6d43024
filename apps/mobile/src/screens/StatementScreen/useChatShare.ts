import { countedMembers } from '@mess/shared/ledger/analysis'
import {
  waitingCredit,
  type Figures,
  type MemberFigures,
} from '@mess/shared/ledger/figures'
import type { Statement } from '@mess/shared/ledger/statement'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { shareText } from '../../platform/sharing'
import { useAppDispatch } from '../../store/store'
import { toastSet } from '../../store/ui'
import { standingOf } from '../BalancesScreen/helpers'
import { useWording } from './useWording'

interface ChatShare {
  shareStatement(statement: Statement): Promise<void>
  shareSummary(figures: Figures): Promise<void>
}

/** Shares figures as short plain lines: chat fonts do not keep columns aligned. */
export const useChatShare = (): ChatShare => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const format = useFormat()
  const wording = useWording()
  const { books, house, names, monthId, today, isClosed } = useHouse()

  const pair = (label: string, value: string): string =>
    t('statement.chat.pair', { label, value })

  const paidSince = (memberId: string): string[] => {
    const since = isClosed ? 0 : waitingCredit(books, memberId)
    return since ? [t('statement.since', { amount: format.money(since) })] : []
  }

  const share = async (paragraphs: string[][]): Promise<void> => {
    const heading = [
      t('statement.heading', {
        house: house.name,
        month: format.month(monthId),
      }),
      isClosed
        ? t('statement.chat.final')
        : t('statement.chat.asOf', { day: format.day(today) }),
    ]
    const text = [heading, ...paragraphs]
      .map((lines) => lines.join('\n'))
      .join('\n\n')
    try {
      if ((await shareText(text)) === 'copied')
        dispatch(toastSet({ text: t('statement.copied') }))
    } catch {
      dispatch(toastSet({ text: t('statement.shareFailed') }))
    }
  }

  const shareStatement = (statement: Statement): Promise<void> => {
    const { memberId, balance, parts } = statement
    const standing = t(`statement.standing.${standingOf(balance).word}`, {
      amount: format.money(Math.abs(balance)),
    })
    const terms = parts.map(({ kind, amount }) => {
      const label = t(`statement.parts.${kind}`)
      return pair(
        kind === 'meals'
          ? t('statement.chat.detailed', {
              label,
              detail: wording.partHint(kind, statement),
            })
          : label,
        wording.signed(amount),
      )
    })
    return share([
      [pair(names[memberId] ?? '', standing), ...paidSince(memberId)],
      [...terms, pair(t('statement.balance'), wording.signed(balance))],
    ])
  }

  const memberLines = (row: MemberFigures): string[] => [
    t('statement.chat.member', {
      name: names[row.memberId],
      amount: format.money(Math.abs(row.balance)),
      meals: wording.meals(row.meals),
      paid: format.money(row.deposits),
    }),
    ...paidSince(row.memberId).map((line) => `  ${line}`),
  ]

  const shareSummary = (figures: Figures): Promise<void> => {
    const { totals } = figures
    const isEstimate =
      !isClosed && books.months[monthId]?.pricingMode === 'calculated'
    const rows = countedMembers(books, figures).sort(
      (a, b) => Math.abs(b.balance) - Math.abs(a.balance),
    )
    const groups = (['owes', 'credit', 'square'] as const).flatMap((word) => {
      const group = rows.filter((row) => standingOf(row.balance).word === word)
      return group.length
        ? [[t(`common.${word}`), ...group.flatMap(memberLines)]]
        : []
    })
    const ifAny = (label: string, amount: number): string[] =>
      amount ? [pair(label, format.money(amount))] : []
    return share([
      [
        pair(
          t(isEstimate ? 'costs.pricing.rate' : 'balances.rate'),
          format.money(figures.mealRate),
        ),
        pair(t('balances.meals'), format.count(figures.totalMeals)),
        pair(t('balances.deposits'), format.money(totals.deposits)),
        pair(t('balances.bazar'), format.money(totals.bazar)),
        ...ifAny(t('statement.chat.utilities'), totals.utilities),
        ...ifAny(t('statement.parts.special'), totals.specialMeals),
        pair(t('balances.cash'), format.money(figures.cashInHand)),
      ],
      ...groups,
    ])
  }

  return { shareStatement, shareSummary }
}
