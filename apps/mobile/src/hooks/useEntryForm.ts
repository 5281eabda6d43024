import type { Problem } from '@mess/shared/commands/refusal'
import type { TypedCall } from '@mess/shared/commands/registry'
import { ledgerOf, liveEntries } from '@mess/shared/ledger/books'
import {
  likenessOf,
  type DepositFields,
  type ReceiptFields,
} from '@mess/shared/ledger/lookalikes'
import type { Deposit, Entry, Receipt } from '@mess/shared/ledger/rows'
import { useRef, useState } from 'react'
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form'
import { newId } from '../platform/ids'
import { useHouse } from './useHouse'
import { useMake } from './useMake'

interface Options<Values> {
  table: 'bazar' | 'deposits'
  /** Left out when adding. */
  entry?: Entry
  values: Values
  /** The command's fields, from values that have passed the form's checks. */
  toFields: (values: Values) => ReceiptFields | DepositFields
  /** What the undo bar says. */
  done: Record<Verb, string>
  onClose: () => void
}

type Verb = 'add' | 'edit' | 'delete'

export interface EntryActions {
  dirty: boolean
  problem: Problem | null
  /** Saving has stopped to ask whether this repeats another entry. */
  doubting: boolean
  save: () => Promise<void>
  saveAnyway: () => Promise<void>
  keepEditing: () => void
  /** Absent when adding. */
  remove?: () => Promise<void>
}

const changesBetween = (before: object, after: object): object => {
  const earlier = new Map(Object.entries(before))
  return Object.fromEntries(
    Object.entries(after).filter(
      ([key, value]) =>
        JSON.stringify(value) !== JSON.stringify(earlier.get(key)),
    ),
  )
}

/** The form of one receipt or deposit, and the commands that it makes. */
export const useEntryForm = <Values extends FieldValues>({
  table,
  entry,
  values,
  toFields,
  done,
  onClose,
}: Options<Values>) => {
  const { books, monthId: openMonthId } = useHouse()
  const { make } = useMake()
  // Fixed at opening: a repeated Save names the same entry, and an edit cannot
  // overwrite a change that arrived while the sheet was open.
  const [{ id, monthId, baseVersion, initial }] = useState(() => ({
    id: entry?.id ?? newId(),
    monthId: entry?.monthId ?? openMonthId,
    baseVersion: entry?.version,
    initial: values,
  }))
  const form = useForm<Values>({
    defaultValues: initial as DefaultValues<Values>,
  })
  const [problem, setProblem] = useState<Problem | null>(null)
  const [doubting, setDoubting] = useState(false)
  const sent = useRef(false)

  const send = async (verb: Verb, input?: object) => {
    if (sent.current) return
    sent.current = true
    const call = { name: `${table}.${verb}`, input: { monthId, id, ...input } }
    const refusal = await make([call as TypedCall], done[verb])
    if (!refusal) return onClose()
    sent.current = false
    setProblem(refusal)
  }

  const repeatsAnother = (fields: ReceiptFields | DepositFields): boolean =>
    liveEntries<Receipt | Deposit>(ledgerOf(books, monthId)[table]).some(
      (other) => other.id !== id && likenessOf(other) === likenessOf(fields),
    )

  const submit = (confirmed: boolean) => {
    setProblem(null)
    setDoubting(false)
    return form.handleSubmit((typed) => {
      const fields = toFields(typed)
      if (baseVersion === undefined) {
        return !confirmed && repeatsAnother(fields)
          ? setDoubting(true)
          : send('add', fields)
      }
      const changes = changesBetween(toFields(initial), fields)
      if (Object.keys(changes).length === 0) return onClose()
      return send('edit', { ...changes, baseVersion })
    })()
  }

  const actions: EntryActions = {
    dirty: form.formState.isDirty,
    problem,
    doubting,
    save: async () => void (await submit(false)),
    saveAnyway: async () => void (await submit(true)),
    keepEditing: () => setDoubting(false),
    remove: entry && (() => send('delete')),
  }
  return { form, monthId, actions }
}
