import { screen } from '@testing-library/react-native'
import { TurboModuleRegistry } from 'react-native'
import { reportCrash, startCrashReports } from '../src/platform/crashes'
import { openNewHouse, press } from './support/app'

const mockCrashing = new Set()
const mockFirebase = { getCrashlytics: jest.fn(), recordError: jest.fn() }

jest.mock('@react-native-firebase/crashlytics', () => mockFirebase)
jest.mock('../src/screens/SettingsScreen/Reminders', () => ({
  Reminders: () => {
    if (mockCrashing.has('screen')) throw new Error('Screen broke')
    return null
  },
}))
jest.mock('../src/components/ToastBar', () => ({
  ToastBar: () => {
    const { useAppSelector } = require('../src/store/store')
    const theme = useAppSelector((state) => state.ui.theme)
    if (theme === 'dark' && mockCrashing.has('root')) throw new Error('Broke')
    return null
  },
}))

const { get } = TurboModuleRegistry
let isLinked: boolean

beforeEach(() => {
  isLinked = true
  mockCrashing.clear()
  mockFirebase.getCrashlytics.mockReset().mockReturnValue('crashlytics')
  mockFirebase.recordError.mockReset()
  jest.spyOn(console, 'error').mockImplementation(() => {})
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) =>
      name === 'NativeRNFBTurboCrashlytics'
        ? isLinked
          ? {}
          : null
        : get(name),
    )
})

test('a crashed screen is reported, and offers a way back and another try', async () => {
  await openNewHouse()
  mockCrashing.add('screen')
  await press(/^Settings/)
  await screen.findByText('This screen stopped working')
  expect(mockFirebase.recordError.mock.calls).toEqual([
    ['crashlytics', new Error('Screen broke')],
  ])

  await press('Go back')
  await press(/^Settings/)
  mockCrashing.clear()
  await press('Try again')
  expect(await screen.findByText('Sign out')).toBeOnTheScreen()
})

test('a crash outside any screen leads back to the list of houses', async () => {
  await openNewHouse()
  await press(/^Settings/)
  mockCrashing.add('root')
  await press('Dark', 'radio')
  await screen.findByText('This screen stopped working')

  mockCrashing.clear()
  await press('Switch house')
  expect(await screen.findByText('Create a house')).toBeOnTheScreen()
})

test('without the native module, Firebase is left alone', () => {
  isLinked = false
  startCrashReports()
  reportCrash(new Error('Unheard'))
  expect(mockFirebase.getCrashlytics).not.toHaveBeenCalled()
})

test('a Crashlytics that fails drops the report silently', () => {
  mockFirebase.getCrashlytics.mockImplementation(() => {
    throw new Error('No Firebase App has been created')
  })
  startCrashReports()
  reportCrash(new Error('Dropped'))
  expect(mockFirebase.getCrashlytics).toHaveBeenCalledTimes(2)
  expect(mockFirebase.recordError).not.toHaveBeenCalled()
})
