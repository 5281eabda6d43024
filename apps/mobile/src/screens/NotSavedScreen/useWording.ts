import type { InputOf } from '@mess/shared/commands/registry'
import { memoised } from '@mess/shared/ledger/books'
import { distinctNames } from '@mess/shared/ledger/roster'
import type { OutboxEntry } from '@mess/shared/sync/outbox'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { useAppSelector } from '../../store/store'
import type { Wording } from './describe'

/** People whose adding was refused are in no books, yet other entries name them. */
const refusedNames = memoised((entries: readonly OutboxEntry[]) =>
  Object.fromEntries(
    entries
      .flatMap(({ name, input }) => {
        if (name === 'members.add') return [input as InputOf<'members.add'>]
        if (name !== 'members.addMany') return []
        return (input as InputOf<'members.addMany'>).people
      })
      .map(({ id, displayName }) => [id, displayName]),
  ),
)

/** What describing a change takes. It works with no house open, knowing less. */
export const useWording = (): Wording => {
  const { t } = useTranslation()
  const format = useFormat()
  const books = useAppSelector((state) => state.sync.books)
  const refused = useAppSelector((state) => refusedNames(state.sync.notSaved))
  return useMemo(() => {
    const names = { ...refused, ...(books && distinctNames(books.members)) }
    return { t, format, books, names }
  }, [t, format, books, refused])
}
