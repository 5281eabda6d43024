import { mealNeed } from '@mess/shared/commands/access'
import { parseCount } from '@mess/shared/input/amount'
import { cellAt, type CellAddress } from '@mess/shared/ledger/meals'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { FormField } from '../../components/FormField'
import { RequestAccess } from '../../components/RequestAccess'
import { Sheet } from '../../components/Sheet'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useMissingPermission } from '../../hooks/useMissingPermission'
import { useProblemText } from '../../hooks/useProblemText'
import { CellStory } from './CellStory'
import { useCellWriter } from './useCellWriter'

interface CellSheetProps {
  at: CellAddress
  onClose(): void
}

/** Who set a cell, under a field for its count or the reason why there is none. */
export const CellSheet = ({ at, onClose }: CellSheetProps): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const problemText = useProblemText()
  const { books, house, me, names, today, monthId, isClosed } = useHouse()
  const missing = useMissingPermission(mealNeed(house, me, at, today))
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

  const title = t('meals.sheetTitle', {
    name: names[at.memberId],
    slot: t(`common.slots.${at.slot}`),
    day: format.day(at.date),
  })

  if (isClosed || missing) {
    return (
      <Sheet title={title} onClose={onClose}>
        <CellStory at={at} />
        {missing && !isClosed ? (
          <RequestAccess permission={missing} />
        ) : (
          <Banner
            icon="lock"
            text={t('dashboard.viewingClosed', {
              month: format.month(monthId),
            })}
          />
        )}
      </Sheet>
    )
  }
  return (
    <Sheet
      title={title}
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
      <CellStory at={at} />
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
