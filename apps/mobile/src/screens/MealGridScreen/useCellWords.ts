import type { CellAddress } from '@mess/shared/ledger/meals'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'

export interface CellWords {
  count(count: number | null): string
  label(name: string, at: CellAddress, value: string): string
  hold: string
  pending: string
}

const cached = <Key>(wordFor: (key: Key) => string): ((key: Key) => string) => {
  const known = new Map<Key, string>()
  return (key) => {
    const word = known.get(key) ?? wordFor(key)
    known.set(key, word)
    return word
  }
}

/** Hundreds of cells share a few dates and counts, and `Intl` is slow on a phone. */
export const useCellWords = (): CellWords => {
  const { t } = useTranslation()
  const format = useFormat()
  return useMemo(() => {
    const dayWord = cached(format.day)
    const slotWord = cached((slot: CellAddress['slot']) =>
      t(`common.slots.${slot}`),
    )
    return {
      count: cached((count: number | null) =>
        count === null ? t('meals.empty') : format.count(count),
      ),
      label: (name, { slot, date }, value) =>
        t('meals.cell', {
          name,
          slot: slotWord(slot),
          day: dayWord(date),
          value,
        }),
      hold: t('meals.details'),
      pending: t('common.pendingSync'),
    }
  }, [t, format])
}
