import { cached } from '@mess/shared/ledger/cached'
import type { Day } from '@mess/shared/ledger/dates'
import type { CellAddress } from '@mess/shared/ledger/meals'
import type { Slot } from '@mess/shared/ledger/rows'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'

export interface CellWords {
  count(count: number | null): string
  label(name: string, at: CellAddress, value: string): string
  hold: string
  pending: string
}

/** Stands for the name in a label that every row shares. */
const NAME = '\uFFFC'

/** Hundreds of cells share a few dates and counts, and `Intl` is slow on a phone. */
export const useCellWords = (): CellWords => {
  const { t } = useTranslation()
  const format = useFormat()
  return useMemo(() => {
    const labelOn = cached((date: Day) => {
      const day = format.day(date)
      return cached((slot: Slot) =>
        cached((value: string) =>
          t('meals.cell', {
            name: NAME,
            slot: t(`common.slots.${slot}`),
            day,
            value,
          }),
        ),
      )
    })
    return {
      count: cached((count: number | null) =>
        count === null ? t('meals.empty') : format.count(count),
      ),
      label: (name, { slot, date }, value) =>
        labelOn(date)(slot)(value).replace(NAME, () => name),
      hold: t('meals.details'),
      pending: t('common.pendingSync'),
    }
  }, [t, format])
}
