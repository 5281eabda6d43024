import { mealCalls } from '@mess/shared/commands/meals'
import type { Problem } from '@mess/shared/commands/refusal'
import {
  cellAt,
  countAfterTap,
  type CellAddress,
} from '@mess/shared/ledger/meals'
import { distinctNames } from '@mess/shared/ledger/roster'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { useMake } from '../../hooks/useMake'
import { connection } from '../../store/connection'
import { store } from '../../store/store'

interface CellWriter {
  /** Null empties the cell. Resolves to the problem, if there is one. */
  write(at: CellAddress, count: number | null): Promise<Problem | null>
  cycle(at: CellAddress): void
}

/** Reads the store at each call, since a second tap can land before a render. */
export const useCellWriter = (): CellWriter => {
  const { t } = useTranslation()
  const format = useFormat()
  const { make, report } = useMake()

  return useMemo(() => {
    const write: CellWriter['write'] = async (at, count) => {
      const { books } = store.getState().sync
      if (!books) return null
      const done = t(count === null ? 'meals.cleared' : 'meals.set', {
        name: distinctNames(books.members)[at.memberId],
        slot: t(`common.slots.${at.slot}`),
        day: format.day(at.date),
        value: format.count(count ?? 0),
      })
      const now = connection().engine.now()
      return make(mealCalls(books, now, [{ ...at, count }]), done)
    }
    const cycle: CellWriter['cycle'] = (at) => {
      const { books } = store.getState().sync
      if (!books) return
      const count = countAfterTap(cellAt(books, at)?.count ?? null)
      void write(at, count).then(report)
    }
    return { write, cycle }
  }, [t, format, make, report])
}
