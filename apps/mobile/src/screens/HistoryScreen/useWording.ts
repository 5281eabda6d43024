import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import type { Wording } from './wording'

export const useWording = (): Wording => {
  const { t } = useTranslation()
  const format = useFormat()
  const { house, names } = useHouse()
  return useMemo(
    () => ({
      t,
      format,
      nameOf: (id) => names[id] ?? t('history.someone'),
      clock: (instant) => format.moment(instant, house.timeZone),
    }),
    [t, format, names, house.timeZone],
  )
}
