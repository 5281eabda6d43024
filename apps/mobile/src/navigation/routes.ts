import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'

export type TabRoutes = {
  Dashboard: undefined
  Meals: undefined
  Bazar: undefined
  Money: undefined
}

export type HouseRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  Balances: undefined
  Statement: { memberId: string }
  People: undefined
  NotSaved: undefined
  History: undefined
  MonthSwitch: undefined
  Settings: undefined
  MemberStats: { memberId: string } | undefined
  Analysis: undefined
  Report: undefined
  Premium: undefined
  Notices: undefined
  BazarPlan: undefined
}

export const useHouseNavigation = (): NativeStackNavigationProp<HouseRoutes> =>
  useNavigation()
