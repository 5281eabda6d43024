import { parseAmount } from '@mess/shared/input/amount'
import { cashInBox, waitingCash } from '@mess/shared/ledger/figures'
import { useState, type ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { FormField } from '../../components/FormField'
import { Row } from '../../components/Row'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { newId } from '../../platform/ids'
import { FormSheet } from '../../components/FormSheet'
import { useSave } from './useSave'

export const CountSheet = ({
  onClose,
}: {
  onClose: () => void
}): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { books, house } = useHouse()
  const [id] = useState(newId)
  const { monthId, failure, save } = useSave(
    t('months.books.countDone'),
    onClose,
  )
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { counted: '' },
  })
  const parse = (text: string) =>
    parseAmount(text, { currency: house.currency, allowZero: true })
  const counted = parse(useWatch({ control, name: 'counted' })).value
  const expected = cashInBox(books)
  const waiting = waitingCash(books)

  const difference = (): string => {
    if (counted === undefined) return format.money(null)
    if (counted === expected) return t('months.books.exact')
    return t(counted > expected ? 'months.books.over' : 'months.books.short', {
      amount: format.money(Math.abs(counted - expected)),
    })
  }
  const submit = handleSubmit(async () => {
    if (counted === undefined) return
    await save({ name: 'cashCounts.add', input: { monthId, id, counted } })
  })

  return (
    <FormSheet
      title={t('months.books.count')}
      dirty={formState.isDirty}
      failure={failure}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="counted"
        rule={(text) => parse(text).error}
        label={t('months.books.counted')}
        hint={t('months.books.countedHint')}
        keyboardType="decimal-pad"
        autoComplete="off"
      />
      <Card>
        <Row
          title={t('months.books.expected')}
          subtitle={
            waiting
              ? t('months.books.expectedWithWaiting', {
                  amount: format.money(waiting),
                })
              : undefined
          }
          right={format.money(expected)}
        />
        <Row title={t('months.books.difference')} right={difference()} />
      </Card>
    </FormSheet>
  )
}
