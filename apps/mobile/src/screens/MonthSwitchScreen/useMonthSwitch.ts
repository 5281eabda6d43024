import type { Problem } from '@mess/shared/commands/refusal'
import type { InputOf } from '@mess/shared/commands/registry'
import { amountText, parseAmount } from '@mess/shared/input/amount'
import type { MonthId } from '@mess/shared/ledger/dates'
import { openMonthOf } from '@mess/shared/ledger/months'
import { useState } from 'react'
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useMake } from '../../hooks/useMake'
import { useHouseNavigation } from '../../navigation/routes'
import { useAppDispatch } from '../../store/store'
import { monthViewed } from '../../store/ui'

export interface SwitchValues {
  id: MonthId
  rate: string
  carryForward: boolean
  cashMoved: boolean
}

interface MonthSwitch {
  form: UseFormReturn<SwitchValues>
  values: SwitchValues
  problem: Problem | null
  isAsking: boolean
  ask(): Promise<void>
  cancel(): void
  confirm(): Promise<void>
}

/** The choices for the new month, and the two steps that close the open one. */
export const useMonthSwitch = (firstChoice: MonthId): MonthSwitch => {
  const { t } = useTranslation()
  const format = useFormat()
  const dispatch = useAppDispatch()
  const navigation = useHouseNavigation()
  const { make } = useMake()
  const { books, house } = useHouse()
  const month = openMonthOf(books)
  const form = useForm<SwitchValues>({
    defaultValues: {
      id: firstChoice,
      rate: month.fixedRate === null ? '' : amountText(month.fixedRate),
      carryForward: true,
      cashMoved: false,
    },
  })
  const values = useWatch({ control: form.control }) as SwitchValues
  const [asked, setAsked] = useState<InputOf<'months.switch'> | null>(null)
  const [problem, setProblem] = useState<Problem | null>(null)

  const ask = form.handleSubmit(({ id, rate, carryForward }) => {
    const fixedRate =
      month.pricingMode === 'fixed' ? parseAmount(rate, house).value : undefined
    setProblem(null)
    setAsked({ id, carryForward, fixedRate, previewedSeq: books.seq })
  })

  const confirm = async (): Promise<void> => {
    if (!asked) return
    const refusal = await make(
      [{ name: 'months.switch', input: asked }],
      t('months.done', {
        closed: format.month(month.id),
        opened: format.month(asked.id),
      }),
    )
    setAsked(null)
    if (refusal) return setProblem(refusal)
    dispatch(monthViewed(null))
    if (navigation.isFocused()) navigation.goBack()
  }

  return {
    form,
    values,
    problem,
    isAsking: asked !== null,
    ask: () => ask(),
    cancel: () => setAsked(null),
    confirm,
  }
}
