import type { Call } from '@mess/shared/commands/define'
import type { Problem } from '@mess/shared/commands/refusal'
import type { TypedCall } from '@mess/shared/commands/registry'
import { ledgerOf, liveEntries } from '@mess/shared/ledger/books'
import { monthOf } from '@mess/shared/ledger/dates'
import { repeatId, twinOf } from '@mess/shared/ledger/lookalikes'
import {
  moneyIn,
  type FieldsOf,
  type MoneyEntry,
  type MoneyFields,
  type MoneyTable,
} from '@mess/shared/ledger/moneyEntries'
import type { Entry } from '@mess/shared/ledger/rows'
import { baseVersionOf } from '@mess/shared/ledger/versions'
import { conflictOf, type Conflict } from '@mess/shared/refused/ways'
import { useRef, useState } from 'react'
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form'
import { newId } from '../platform/ids'
import { connection } from '../store/connection'
import { useEntryWords, type Batch, type Verb } from './useEntryWords'
import { useHouse } from './useHouse'
import { useMake } from './useMake'

interface Options<Values, Table extends MoneyTable> {
  table: Table
  /** Left out when adding. */
  entry?: Entry
  values: Values
  /** Each entry's fields, from values that have passed the form's checks. */
  toFields: (values: Values) => FieldsOf<Table>[]
  onClose: () => void
}

interface Doubt {
  question: string
  /** Some of the new entries repeat nothing, and can be saved alone. */
  hasOthers: boolean
}

/** What to do about entries that look like ones already there. */
type OnRepeat = 'ask' | 'save' | 'skip'

export interface EntryActions {
  dirty: boolean
  problem: Problem | null
  /** Saving has stopped to ask this about an entry that may be a repeat. */
  doubt: Doubt | null
  /** Saving has stopped because someone else changed the entry first. */
  conflict: Conflict | null
  redo: () => Promise<void>
  save: () => Promise<void>
  saveAnyway: () => Promise<void>
  saveOthers: () => Promise<void>
  keepEditing: () => void
  /** Absent when adding. */
  remove?: () => Promise<void>
}

const isBatch = (entries: readonly MoneyFields[]): entries is Batch =>
  entries.length > 0

const changesBetween = (before: object, after: object): object => {
  const earlier = new Map(Object.entries(before))
  return Object.fromEntries(
    Object.entries(after).filter(
      ([key, value]) =>
        JSON.stringify(value) !== JSON.stringify(earlier.get(key)),
    ),
  )
}

/** The form of a money entry, and the commands that it makes. */
export const useEntryForm = <
  Values extends FieldValues,
  Table extends MoneyTable,
>({
  table,
  entry,
  values,
  toFields,
  onClose,
}: Options<Values, Table>): {
  form: UseFormReturn<Values>
  actions: EntryActions
} => {
  const { books } = useHouse()
  const { make } = useMake()
  const words = useEntryWords(table)
  // Fixed at opening, so that an edit cannot overwrite a change that arrived
  // while the sheet was open.
  const [{ opened, initial }] = useState({ opened: entry, initial: values })
  const form = useForm<Values>({
    defaultValues: initial as DefaultValues<Values>,
  })
  const [problem, setProblem] = useState<Problem | null>(null)
  const [doubt, setDoubt] = useState<Doubt | null>(null)
  const [stale, setStale] = useState<Call[] | null>(null)
  const conflict = stale && conflictOf(books, stale)
  const sent = useRef(false)
  const batchOf = (typed: Values) => toFields(typed) as unknown as Batch

  const send = async (verb: Verb, entries: Batch, inputs: object[]) => {
    if (sent.current) return
    sent.current = true
    const calls = inputs.map((input) => ({
      name: `${table}.${verb}`,
      input,
    })) as Call[]
    const refusal = await make(calls as TypedCall[], words.done(verb, entries))
    if (!refusal) return onClose()
    sent.current = false
    setProblem(refusal)
    setStale(refusal.code === 'stale_version' ? calls : null)
  }

  const add = (typed: Batch, onRepeat: OnRepeat) => {
    const monthId = monthOf(typed[0].date)
    const existing = liveEntries(moneyIn(ledgerOf(books, monthId), table))
    const repeats = typed.filter((fields) => twinOf(fields, existing))
    const others = typed.filter((fields) => !repeats.includes(fields))
    if (onRepeat === 'ask' && isBatch(repeats)) {
      const question = words.doubt(repeats)
      return setDoubt({ question, hasOthers: others.length > 0 })
    }
    const entries = onRepeat === 'skip' ? others : typed
    if (!isBatch(entries)) return onClose()
    const inputs = entries.map((fields) => {
      const twin = twinOf(fields, existing)
      const id = twin ? repeatId(twin, newId()) : newId()
      return { ...fields, monthId, id }
    })
    return send('add', entries, inputs)
  }

  const edit = (seen: Entry, entries: Batch) => {
    const changes = changesBetween(batchOf(initial)[0], entries[0])
    if (Object.keys(changes).length === 0) return onClose()
    const { id, monthId } = seen
    const now = ledgerOf(connection().engine.state.books ?? books, monthId)
    const baseVersion = baseVersionOf(seen, now[table][id])
    return send('edit', entries, [{ ...changes, id, monthId, baseVersion }])
  }

  const redo = async (): Promise<void> => {
    if (!conflict?.redo.length) return onClose()
    const inputs = conflict.redo.map(({ input }) => input)
    await send('edit', [conflict.mine as MoneyEntry], inputs)
  }

  const submit = async (onRepeat: OnRepeat): Promise<void> => {
    setProblem(null)
    setDoubt(null)
    await form.handleSubmit((typed) =>
      opened ? edit(opened, batchOf(typed)) : add(batchOf(typed), onRepeat),
    )()
  }

  const actions: EntryActions = {
    dirty: form.formState.isDirty,
    problem,
    doubt,
    conflict,
    redo,
    save: () => submit('ask'),
    saveAnyway: () => submit('save'),
    saveOthers: () => submit('skip'),
    keepEditing: () => {
      setDoubt(null)
      setStale(null)
    },
    remove:
      opened &&
      (() =>
        send('delete', batchOf(initial), [
          { id: opened.id, monthId: opened.monthId },
        ])),
  }
  return { form, actions }
}
