import { monthOf, type Day } from '@mess/shared/ledger/dates'
import { dutyOn } from '@mess/shared/ledger/duties'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { MemberChooser } from '../../components/MemberChooser'
import { Sheet } from '../../components/Sheet'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useSave } from '../HouseBooks/useSave'

interface Props {
  day: Day
  onClose: () => void
}

/** Choosing a name saves it. */
export const DutySheet = ({ day, onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  const { books, names } = useHouse()
  const words = { day: useFormat().day(day) }
  const { failure, save } = useSave(t('plan.duty.cleared', words), onClose)
  const current = dutyOn(books, day)

  const give = async (memberId: string | null): Promise<void> => {
    if (memberId === current) return onClose()
    const input = { monthId: monthOf(day), date: day, memberId }
    await save(
      { name: 'duties.set', input },
      memberId
        ? t('plan.duty.given', { ...words, name: names[memberId] })
        : undefined,
    )
  }

  return (
    <Sheet
      title={t('plan.duty.on', words)}
      footer={
        <>
          {failure && <Banner icon="alert-circle" text={failure} />}
          {current && (
            <Button
              kind="secondary"
              label={t('plan.duty.clear')}
              onPress={() => give(null)}
            />
          )}
        </>
      }
      onClose={onClose}
    >
      <MemberChooser
        wrap
        label={t('plan.duty.who')}
        value={current ?? ''}
        onChange={(memberId) => void give(memberId)}
      />
    </Sheet>
  )
}
