import { csvFileName, monthCsv } from '@mess/shared/ledger/csv'
import { figuresOf } from '@mess/shared/ledger/figures'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { Row } from '../../components/Row'
import { Section } from '../../components/Section'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { saveCsv } from '../../platform/files'
import { useAppDispatch } from '../../store/store'
import { toastSet } from '../../store/ui'
import { useChatShare } from './useChatShare'

export const MonthExports = (): ReactElement | null => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const format = useFormat()
  const { books, house, monthId } = useHouse()
  const { shareSummary } = useChatShare()
  const figures = figuresOf(books, monthId)
  if (!figures) return null

  const download = async () => {
    const csv = monthCsv(
      books,
      monthId,
      t('statement.csv', { returnObjects: true }),
    )
    try {
      if (csv) await saveCsv(csvFileName(house.name, monthId), csv)
    } catch {
      dispatch(toastSet({ text: t('statement.exports.csvFailed') }))
    }
  }

  return (
    <Section
      title={t('statement.exports.title', { month: format.month(monthId) })}
    >
      <Card>
        <Row
          title={t('statement.exports.summary')}
          subtitle={t('statement.exports.summaryHint')}
          left={<Icon name="share" size={20} tone="accentText" />}
          onPress={() => void shareSummary(figures)}
        />
        <Row
          title={t('statement.exports.csv')}
          subtitle={t('statement.exports.csvHint')}
          left={<Icon name="download" size={20} tone="accentText" />}
          onPress={() => void download()}
        />
      </Card>
    </Section>
  )
}
