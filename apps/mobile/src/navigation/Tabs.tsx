import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { NavigationState } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '../components/Icon'
import { outOfReach } from '../platform/focus'
import { fontStyle } from '../platform/font'
import { BazarScreen } from '../screens/BazarScreen'
import { DashboardScreen } from '../screens/DashboardScreen'
import { MealGridScreen } from '../screens/MealGridScreen'
import { MoneyScreen } from '../screens/MoneyScreen'
import { useColors } from '../theme/useTheme'
import { guardScreen } from './guardScreen'
import type { TabRoutes } from './routes'
import { TabHeader } from './TabHeader'
import { WhileChosen } from './WhileChosen'

const Tab = createBottomTabNavigator<TabRoutes>()

const TAB_BAR_HEIGHT = 56

const TABS = [
  ['Dashboard', () => DashboardScreen, 'home'],
  ['Meals', () => MealGridScreen, 'grid'],
  ['Bazar', () => BazarScreen, 'shopping-bag'],
  ['Money', () => MoneyScreen, 'credit-card'],
] as const

const isChosen = ({ routes, index }: NavigationState, key: string): boolean =>
  routes[index]?.key === key

export const Tabs = (): ReactElement => {
  const { t } = useTranslation()
  const { muted } = useColors()
  const { bottom } = useSafeAreaInsets()
  return (
    <Tab.Navigator
      screenLayout={(screen) => (
        <WhileChosen tab={screen.route.name}>{guardScreen(screen)}</WhileChosen>
      )}
      screenOptions={{
        tabBarInactiveTintColor: muted,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        tabBarLabelStyle: { ...fontStyle, fontSize: 11, fontWeight: '600' },
      }}
    >
      {TABS.map(([name, getComponent, icon]) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={({ navigation, route }) => ({
            sceneStyle:
              !isChosen(navigation.getState(), route.key) && outOfReach,
            title: t(`dashboard.tabs.${name}`),
            tabBarAccessibilityLabel: t(`dashboard.tabs.${name}`),
            header: () => (
              <WhileChosen tab={name}>
                <TabHeader
                  title={
                    name === 'Dashboard'
                      ? undefined
                      : t(`dashboard.tabs.${name}`)
                  }
                />
              </WhileChosen>
            ),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={icon}
                size={22}
                tone={focused ? 'accentText' : 'muted'}
              />
            ),
          })}
        />
      ))}
    </Tab.Navigator>
  )
}
