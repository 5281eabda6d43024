import { monthOf } from '@mess/shared/ledger/dates'
import {
  amountOf,
  subjectOf,
  type MoneyFields,
  type MoneyTable,
} from '@mess/shared/ledger/moneyEntries'
import { useTranslation } from 'react-i18next'
import { useFormat } from './useFormat'
import { useHouse } from './useHouse'

export type Verb = 'add' | 'edit' | 'delete'
/** Entries that one form makes: they differ only in whose they are. */
export type Batch<Fields = MoneyFields> = readonly [Fields, ...Fields[]]

const MOST_NAMED = 3

interface EntryWords {
  /** What the undo bar says. */
  done(verb: Verb, entries: Batch): string
  /** Asks about new entries that look like ones already there. */
  doubt(entries: Batch): string
}

export const useEntryWords = (table: MoneyTable): EntryWords => {
  const { t } = useTranslation()
  const format = useFormat()
  const { house, names, monthId: shown } = useHouse()

  const wordsOf = (entries: Batch) => ({
    name:
      entries.length > MOST_NAMED
        ? t('money.entry.people', { count: entries.length })
        : entries.map((entry) => subjectOf(entry, names)).join(', '),
    amount: format.money(amountOf(entries[0])),
    day: format.day(entries[0].date),
  })

  const sentenceOf = (verb: Verb, entries: Batch): string => {
    const [first] = entries
    const kind =
      'kind' in first &&
      (first.kind === 'refund' || first.kind === 'adjustment') &&
      first.kind
    return entries.length > 1
      ? t(`money.doneForSeveral.${kind || 'cash'}`, wordsOf(entries))
      : t(`money.done.${kind || table}.${verb}`, wordsOf(entries))
  }

  return {
    done: (verb, entries) => {
      const done = sentenceOf(verb, entries)
      const monthId = monthOf(entries[0].date)
      const isWaiting = monthId > house.currentMonthId
      if (verb !== 'add' || (monthId === shown && !isWaiting)) return done
      return t(`money.entry.${isWaiting ? 'waitsIn' : 'countsIn'}`, {
        done,
        month: format.month(monthId),
      })
    },
    doubt: (entries) => t('money.entry.lookalikeQuestion', wordsOf(entries)),
  }
}
