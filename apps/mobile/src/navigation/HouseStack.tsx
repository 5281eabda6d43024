import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '../components/IconButton'
import { useGlimpse } from '../hooks/useGlimpse'
import { fontStyle } from '../platform/font'
import { resetAddress, screenAddresses } from '../platform/history'
import { AnalysisScreen } from '../screens/AnalysisScreen'
import { BalancesScreen } from '../screens/BalancesScreen'
import { BazarPlanScreen } from '../screens/BazarPlanScreen'
import { HistoryScreen } from '../screens/HistoryScreen'
import { MemberStatsScreen } from '../screens/MemberStatsScreen'
import { MonthSwitchScreen } from '../screens/MonthSwitchScreen'
import { NoticesScreen } from '../screens/NoticesScreen'
import { NotSavedScreen } from '../screens/NotSavedScreen'
import { PeopleScreen } from '../screens/PeopleScreen'
import { PremiumScreen } from '../screens/PremiumScreen'
import { ReportScreen } from '../screens/ReportScreen'
import { SettingsScreen } from '../screens/SettingsScreen'
import { StatementScreen } from '../screens/StatementScreen'
import { useColors, useScheme } from '../theme/useTheme'
import { guardScreen } from './guardScreen'
import { HouseAlerts } from './HouseAlerts'
import type { HouseRoutes } from './routes'
import { SyncBadge } from './SyncBadge'
import { Tabs } from './Tabs'

const Stack = createNativeStackNavigator<HouseRoutes>()

/** Each behind a function, so that its module runs when it is first opened. */
const SCREENS = [
  ['Balances', () => BalancesScreen],
  ['Statement', () => StatementScreen],
  ['People', () => PeopleScreen],
  ['History', () => HistoryScreen],
  ['MonthSwitch', () => MonthSwitchScreen],
  ['NotSaved', () => NotSavedScreen],
  ['Settings', () => SettingsScreen],
  ['MemberStats', () => MemberStatsScreen],
  ['Analysis', () => AnalysisScreen],
  ['Report', () => ReportScreen],
  ['Premium', () => PremiumScreen],
  ['Notices', () => NoticesScreen],
  ['BazarPlan', () => BazarPlanScreen],
] as const

const useNavigationTheme = (): Theme => {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme
  const { accentText, ground, card, text, separator } = useColors()
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: accentText,
      background: ground,
      card,
      text,
      border: separator,
    },
  }
}

export const HouseStack = (): ReactElement => {
  const { t } = useTranslation()
  // Before the container reads the address: a house opens on its Dashboard.
  useState(resetAddress)
  useGlimpse()
  return (
    <NavigationContainer
      linking={screenAddresses}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={guardScreen}
        screenOptions={({ navigation }) => ({
          headerTitleStyle: {
            fontFamily: fontStyle.fontFamily,
            fontSize: 17,
            fontWeight: '600',
          },
          // The stock arrow is an image, which a browser that is offline may lack.
          headerLeft: () => (
            <IconButton
              icon="arrow-left"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          ),
          headerRight: () => <SyncBadge />,
        })}
      >
        <Stack.Screen
          name="Tabs"
          component={Tabs}
          options={{ headerShown: false, title: t('dashboard.tabs.Dashboard') }}
        />
        {SCREENS.map(([name, getComponent]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={{ title: t(`dashboard.titles.${name}`) }}
          />
        ))}
      </Stack.Navigator>
      <HouseAlerts />
    </NavigationContainer>
  )
}
