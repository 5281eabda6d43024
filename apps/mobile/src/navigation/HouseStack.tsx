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
import { fontStyle } from '../platform/font'
import { resetAddress, screenAddresses } from '../platform/history'
import { useColors, useScheme } from '../theme/useTheme'
import { guardScreen } from './guardScreen'
import { HouseAlerts } from './HouseAlerts'
import { laterScreen } from './laterScreen'
import type { HouseRoutes } from './routes'
import { SyncBadge } from './SyncBadge'
import { Tabs } from './Tabs'

const Stack = createNativeStackNavigator<HouseRoutes>()

const SCREENS = [
  ['Balances', laterScreen('BalancesScreen')],
  ['Statement', laterScreen('StatementScreen')],
  ['People', laterScreen('PeopleScreen')],
  ['History', laterScreen('HistoryScreen')],
  ['MonthSwitch', laterScreen('MonthSwitchScreen')],
  ['NotSaved', laterScreen('NotSavedScreen')],
  ['Settings', laterScreen('SettingsScreen')],
  ['MemberStats', laterScreen('MemberStatsScreen')],
  ['Analysis', laterScreen('AnalysisScreen')],
  ['Report', laterScreen('ReportScreen')],
  ['Premium', laterScreen('PremiumScreen')],
  ['Notices', laterScreen('NoticesScreen')],
  ['BazarPlan', laterScreen('BazarPlanScreen')],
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
        {SCREENS.map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ title: t(`dashboard.titles.${name}`) }}
          />
        ))}
      </Stack.Navigator>
      <HouseAlerts />
    </NavigationContainer>
  )
}
