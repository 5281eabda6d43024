import { csvFileName } from '@mess/shared/ledger/csv'
import { reportHtml, type SectionName } from '@mess/shared/report/document'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { exportPdf, reportFonts } from '../../platform/printing'
import { useAppDispatch } from '../../store/store'
import { toastSet } from '../../store/ui'

/** Exports the month on show, and says in the bar if that failed. */
export const useReportExport = (): ((
  sections: SectionName[],
) => Promise<void>) => {
  const { t, i18n } = useTranslation()
  const dispatch = useAppDispatch()
  const format = useFormat()
  const { books, house, monthId, today, isClosed } = useHouse()

  return async (sections) => {
    const title = csvFileName(house.name, monthId).replace(/\.csv$/, '')
    try {
      const html = reportHtml({
        books,
        monthId,
        sections,
        format,
        title,
        subtitle: t(isClosed ? 'report.final' : 'report.asOf', {
          month: format.month(monthId),
          day: format.day(today),
        }),
        language: i18n.language,
        words: t('report.document', { returnObjects: true }),
        fonts: await reportFonts(),
      })
      if (html) await exportPdf(title, html)
    } catch {
      dispatch(toastSet({ text: t('report.failed') }))
    }
  }
}
