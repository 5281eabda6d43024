import { parseAmount } from '@mess/shared/input/amount'
import { openFigures } from '@mess/shared/ledger/figures'
import { useState } from 'react'
import { useForm, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useHouse } from '../../hooks/useHouse'
import { newId } from '../../platform/ids'
import { rowsToShow } from '../BalancesScreen/helpers'
import { useSave, type Saving } from './useSave'

export const SIDES = ['credit', 'owes'] as const

interface OpeningValues {
  cash: string
  people: {
    id: string
    memberId: string
    amount: string
    side: (typeof SIDES)[number]
  }[]
}

interface OpeningForm extends Pick<Saving, 'monthId' | 'failure'> {
  control: Control<OpeningValues>
  dirty: boolean
  people: OpeningValues['people']
  rule(text: string): string | undefined
  submit(): Promise<void>
}

export const useOpeningForm = (onClose: () => void): OpeningForm => {
  const { t } = useTranslation()
  const { books, house, me } = useHouse()
  const { monthId, failure, setFailure, save } = useSave(
    t('months.books.openingDone'),
    onClose,
  )
  // Ids are fixed at opening, so a repeated Save names the same entries.
  const [cashId] = useState(newId)
  const [people] = useState((): OpeningValues['people'] =>
    rowsToShow(books, openFigures(books), me.id).map(({ memberId }) => ({
      id: newId(),
      memberId,
      amount: '',
      side: 'credit',
    })),
  )
  const form = useForm<OpeningValues>({ defaultValues: { cash: '', people } })

  /** A blank field is an amount of nothing. */
  const parse = (text: string) =>
    parseAmount(text.trim() || '0', {
      currency: house.currency,
      allowZero: true,
    })

  const submit = form.handleSubmit(
    async (typed) => {
      const balances = typed.people.flatMap(({ amount, side, ...person }) => {
        const { value } = parse(amount)
        if (!value) return []
        return [{ ...person, amount: side === 'owes' ? -value : value }]
      })
      const amount = parse(typed.cash).value
      const cash = amount ? { id: cashId, amount } : undefined
      if (!balances.length && !cash) {
        return setFailure(t('months.books.openingEmpty'))
      }
      const note = t('months.books.openingNote')
      await save({
        name: 'openingBalances.enter',
        input: { monthId, note, balances, cash },
      })
    },
    () => setFailure(t('months.books.openingInvalid')),
  )

  return {
    control: form.control,
    dirty: form.formState.isDirty,
    people,
    monthId,
    failure,
    rule: (text: string) => parse(text).error,
    submit: async () => void (await submit()),
  }
}
