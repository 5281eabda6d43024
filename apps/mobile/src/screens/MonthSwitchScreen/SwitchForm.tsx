import { ledgerOf } from '@mess/shared/ledger/books'
import type { Day, MonthId } from '@mess/shared/ledger/dates'
import { openFigures } from '@mess/shared/ledger/figures'
import { holdsEntries } from '@mess/shared/ledger/involvement'
import { openMonthOf } from '@mess/shared/ledger/months'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Chips } from '../../components/Chips'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { Toggle } from '../../components/Toggle'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useProblemText } from '../../hooks/useProblemText'
import { PendingRequests } from '../Housemates/PendingRequests'
import { TodaySheet } from '../TodaySheet'
import { MissedDays } from '../TodaySheet/MissedDays'
import { CarryPreview } from './CarryPreview'
import { ConfirmSheet } from './ConfirmSheet'
import { NewRate } from './NewRate'
import { useMonthSwitch } from './useMonthSwitch'
import { useWarnings } from './useWarnings'

interface Props {
  choices: [MonthId, ...MonthId[]]
}

export const SwitchForm = ({ choices }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const problemText = useProblemText()
  const { books, house } = useHouse()
  const { blocked, early, unbilled } = useWarnings()
  const [missedDay, setMissedDay] = useState<Day | null>(null)
  const { form, values, problem, isAsking, ask, cancel, confirm } =
    useMonthSwitch(choices[0])
  const { id, carryForward, cashMoved } = values
  const month = format.month(house.currentMonthId)
  const { members, mealSurplus } = openFigures(books)
  const isFixed = openMonthOf(books).pricingMode === 'fixed'
  const settlesCash = !carryForward && members.some((m) => m.balance !== 0)
  const obstacle =
    blocked ?? (settlesCash && !cashMoved ? t('months.needsCashMoved') : null)

  return (
    <>
      <Text tone="muted">{t('months.intro', { month })}</Text>
      {early && <Banner icon="lock" text={early} />}
      {unbilled && <Banner text={unbilled} />}
      <PendingRequests />
      <MissedDays monthId={house.currentMonthId} onOpen={setMissedDay} />
      {missedDay && (
        <TodaySheet date={missedDay} onClose={() => setMissedDay(null)} />
      )}
      <Section
        title={t('months.newMonth')}
        footer={
          holdsEntries(ledgerOf(books, id))
            ? t('months.waiting', { month: format.month(id) })
            : undefined
        }
      >
        <Chips
          label={t('months.newMonth')}
          options={choices.map((value) => ({
            value,
            label: format.month(value),
          }))}
          value={id}
          onChange={(value) => form.setValue('id', value)}
        />
      </Section>
      {isFixed && <NewRate form={form} monthId={id} />}
      <Card>
        <Toggle
          label={t('months.carry')}
          hint={t(carryForward ? 'months.carryOn' : 'months.carryOff')}
          value={carryForward}
          onChange={(value) => {
            form.setValue('carryForward', value)
            form.setValue('cashMoved', false)
          }}
        />
      </Card>
      <CarryPreview monthId={id} carryForward={carryForward} />
      {settlesCash && (
        <Card>
          <Toggle
            label={t('months.cashMoved')}
            hint={t('months.cashMovedHint')}
            value={cashMoved}
            onChange={(value) => form.setValue('cashMoved', value)}
          />
        </Card>
      )}
      {isFixed && mealSurplus < 0 && (
        <Text variant="caption">
          {t('months.shortfall', { amount: format.money(-mealSurplus) })}
        </Text>
      )}
      {problem && <Banner icon="alert-circle" text={problemText(problem)} />}
      {obstacle && <Banner text={obstacle} />}
      <Button
        label={t('months.close', { month })}
        disabled={!!obstacle}
        onPress={ask}
      />
      {isAsking && (
        <ConfirmSheet month={month} onConfirm={confirm} onClose={cancel} />
      )}
    </>
  )
}
