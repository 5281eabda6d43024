import { parseCount } from '@mess/shared/input/amount'
import { cellAt, type CellAddress } from '@mess/shared/ledger/meals'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { FormField } from '../../components/FormField'
import { Sheet } from '../../components/Sheet'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useProblemText } from '../../hooks/useProblemText'
import { useCellWriter } from './useCellWriter'

interface CountSheetProps {
  at: CellAddress
  onClose(): void
}

export const CountSheet = ({ at, onClose }: CountSheetProps): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const problemText = useProblemText()
  const { books, names } = useHouse()
  const { write } = useCellWriter()
  const current = cellAt(books, at)?.count ?? null
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { count: String(current ?? '') },
  })

  const save = async (count: number | null): Promise<void> => {
    const problem = await write(at, count)
    if (problem) setError('count', { message: problemText(problem) })
    else onClose()
  }
  const submit = handleSubmit(({ count }) =>
    save(parseCount(count).value ?? null),
  )

  return (
    <Sheet
      title={t('meals.sheetTitle', {
        name: names[at.memberId],
        slot: t(`common.slots.${at.slot}`),
        day: format.day(at.date),
      })}
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<Button label={t('common.save')} onPress={() => submit()} />}
    >
      <FormField
        control={control}
        name="count"
        rule={(text) => parseCount(text).error}
        label={t('meals.count')}
        hint={t('meals.countHint')}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => submit()}
      />
      {current !== null && (
        <Button
          kind="plain"
          label={t('meals.clear')}
          onPress={() => save(null)}
        />
      )}
    </Sheet>
  )
}
