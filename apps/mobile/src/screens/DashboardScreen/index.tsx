import { useState, type ReactElement } from 'react'
import { Paused } from '../../components/Paused'
import { ReceiptSheet } from '../BazarScreen/ReceiptSheet'
import { DepositSheet } from '../MoneyScreen/DepositSheet'
import { TodaySheet } from '../TodaySheet'
import { Overview, type QuickSheet } from './Overview'

export const DashboardScreen = (): ReactElement => {
  const [sheet, setSheet] = useState<QuickSheet | null>(null)
  const day = typeof sheet === 'object' ? sheet : null
  const closeSheet = (): void => setSheet(null)
  return (
    <>
      <Paused when={day !== null}>
        <Overview onOpen={setSheet} />
      </Paused>
      {sheet === 'receipt' && <ReceiptSheet onClose={closeSheet} />}
      {sheet === 'deposit' && <DepositSheet onClose={closeSheet} />}
      {day && <TodaySheet date={day.date} onClose={closeSheet} />}
    </>
  )
}
