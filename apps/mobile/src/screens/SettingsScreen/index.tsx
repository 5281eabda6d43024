import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { SignedInAs } from '../../components/SignedInAs'
import { Card } from '../../components/Card'
import { Chips } from '../../components/Chips'
import { Icon } from '../../components/Icon'
import { Row } from '../../components/Row'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { useHouseNavigation } from '../../navigation/routes'
import { chooseTheme } from '../../store/connection'
import { useAppSelector } from '../../store/store'
import { HouseBooks } from '../HouseBooks'
import { Language } from './Language'
import { Reminders } from './Reminders'

const THEMES = ['system', 'light', 'dark'] as const

export const SettingsScreen = (): ReactElement => {
  const { t } = useTranslation()
  const navigation = useHouseNavigation()
  const theme = useAppSelector((state) => state.ui.theme)
  return (
    <Screen>
      <Section title={t('settings.theme')}>
        <Card padded>
          <Chips
            label={t('settings.theme')}
            options={THEMES.map((value) => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            value={theme}
            onChange={chooseTheme}
          />
        </Card>
      </Section>
      <Language />
      <Reminders />
      <HouseBooks />
      <Card>
        <Row
          title={t('dashboard.titles.Premium')}
          subtitle={t('settings.premiumHint')}
          left={<Icon name="star" tone="accentText" />}
          chevron
          onPress={() => navigation.navigate('Premium')}
        />
      </Card>
      <SignedInAs />
    </Screen>
  )
}
