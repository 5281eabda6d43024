import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import type { Wording } from './wording'

export const useWording = (): Wording => {
  const { t, i18n } = useTranslation()
  const format = useFormat()
  const { house, names } = useHouse()
  return useMemo(
    () => ({
      t,
      format,
      nameOf: (id) => names[id] ?? t('history.someone'),
      clock: new Intl.DateTimeFormat(i18n.language, {
        day: 'numeric',
        month: 'short',
        year: 'numeric',
        hour: 'numeric',
        minute: '2-digit',
        timeZone: house.timeZone,
      }),
    }),
    [t, format, names, i18n.language, house.timeZone],
  )
}
