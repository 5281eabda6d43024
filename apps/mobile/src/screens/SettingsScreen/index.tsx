import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AccountSection } from '../../components/AccountSection'
import { Card } from '../../components/Card'
import { Chips } from '../../components/Chips'
import { Screen } from '../../components/Screen'
import { chooseTheme } from '../../store/connection'
import { useAppSelector } from '../../store/store'
import { HouseBooks } from '../HouseBooks'

const THEMES = ['system', 'light', 'dark'] as const

export const SettingsScreen = (): ReactElement => {
  const { t } = useTranslation()
  const theme = useAppSelector((state) => state.ui.theme)
  return (
    <Screen>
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
      <HouseBooks />
      <AccountSection />
    </Screen>
  )
}
