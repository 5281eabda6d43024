import { SECTIONS, type SectionName } from '@mess/shared/report/document'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { CheckRow } from '../../components/CheckRow'
import { Section } from '../../components/Section'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useReportExport } from './useReportExport'

export const ReportForm = (): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { monthId } = useHouse()
  const exportReport = useReportExport()
  const [chosen, setChosen] = useState<SectionName[]>([...SECTIONS])

  const choose = (name: SectionName, isOn: boolean): void =>
    setChosen(isOn ? [...chosen, name] : chosen.filter((one) => one !== name))

  return (
    <>
      <Section
        title={t('report.include', { month: format.month(monthId) })}
        footer={chosen.length ? undefined : t('report.chooseOne')}
      >
        <Card>
          {SECTIONS.map((name) => (
            <CheckRow
              key={name}
              label={t(`report.sections.${name}`)}
              hint={t(`report.hints.${name}`)}
              value={chosen.includes(name)}
              onChange={(isOn) => choose(name, isOn)}
            />
          ))}
        </Card>
      </Section>
      <Button
        icon="share"
        label={t('report.export')}
        disabled={!chosen.length}
        onPress={() => exportReport(chosen)}
      />
    </>
  )
}
