import { isManager } from '@mess/shared/commands/access'
import { activeMembers } from '@mess/shared/ledger/roster'
import { setStringAsync } from 'expo-clipboard'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { Row } from '../../components/Row'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { useHouse } from '../../hooks/useHouse'
import { useHouseNavigation } from '../../navigation/routes'
import { useAppDispatch } from '../../store/store'
import { toastSet } from '../../store/ui'

const ICONS = {
  Balances: 'bar-chart-2',
  People: 'users',
  History: 'clock',
  MonthSwitch: 'calendar',
  Settings: 'settings',
  Notices: 'message-square',
  MemberStats: 'user',
  Analysis: 'pie-chart',
  Report: 'file-text',
} as const

export const HouseLinks = (): ReactElement => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useHouseNavigation()
  const { books, house, me } = useHouse()
  const handleCopy = async (): Promise<void> => {
    if (await setStringAsync(house.code))
      dispatch(toastSet({ text: t('dashboard.copied') }))
  }
  const link = (name: keyof typeof ICONS, subtitle?: string): ReactElement => (
    <Row
      title={t(`dashboard.titles.${name}`)}
      subtitle={subtitle}
      left={<Icon name={ICONS[name]} tone="accentText" />}
      chevron
      onPress={() => navigation.navigate(name)}
    />
  )
  return (
    <>
      <Section title={t('dashboard.house')}>
        <Card>
          {link('Balances', t('dashboard.balancesHint'))}
          {link(
            'People',
            t('dashboard.members', {
              count: activeMembers(books.members).length,
            }),
          )}
          <Row
            title={t('dashboard.houseId')}
            label={`${t('dashboard.copyId')} ${house.code}`}
            left={<Icon name="copy" tone="accentText" />}
            right={
              <Text strong testID="house-id">
                {house.code}
              </Text>
            }
            onPress={handleCopy}
          />
          {link('Notices')}
          {link('History', t('dashboard.historyHint'))}
          {isManager(house, me) && link('MonthSwitch')}
          {link('Settings')}
        </Card>
      </Section>
      <Section title={t('dashboard.reports')}>
        <Card>
          {link('MemberStats')}
          {link('Analysis')}
          {link('Report')}
        </Card>
      </Section>
    </>
  )
}
