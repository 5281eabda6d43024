import { figuresOf } from '@mess/shared/ledger/figures'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { OtherMonthBanner } from '../../components/OtherMonthBanner'
import { Screen } from '../../components/Screen'
import { UnbilledMonth } from '../../components/UnbilledMonth'
import { useHouse } from '../../hooks/useHouse'
import { PremiumGate } from '../PremiumScreen/PremiumGate'
import { ReportForm } from './ReportForm'

export const ReportScreen = (): ReactElement => {
  const { t } = useTranslation()
  const { books, monthId } = useHouse()
  if (!figuresOf(books, monthId)) return <UnbilledMonth />
  return (
    <Screen>
      <OtherMonthBanner />
      <PremiumGate
        title={t('report.lockedTitle')}
        text={t('report.lockedText')}
      >
        <ReportForm />
      </PremiumGate>
    </Screen>
  )
}
