import AsyncStorage from '@react-native-async-storage/async-storage'
import { NavigationContext } from '@react-navigation/native'
import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native'
import {
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  TextInput,
} from 'react-native'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { Fab } from '../src/components/Fab'
import { Page } from '../src/components/Page'
import { Text } from '../src/components/Text'
import { useFieldInView } from '../src/components/useFieldInView'
import {
  ASHA,
  openApp,
  openNewHouse,
  press,
  signInAsAsha,
  type,
} from './support/app'
import { answer } from './support/network'

const KEYBOARD = { screenX: 0, screenY: 380, width: 320, height: 260 }

const onSmallPhone = (content) =>
  render(
    <SafeAreaInsetsContext value={{ top: 24, bottom: 48, left: 0, right: 0 }}>
      {content}
    </SafeAreaInsetsContext>,
  )

test('the back button closes a sheet, and asks first if something was typed', async () => {
  let listeners = []
  const spy = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, added) => {
      listeners.push(added)
      return {
        remove: () => (listeners = listeners.filter((one) => one !== added)),
      }
    })
  const goBack = () => act(() => void listeners.findLast((one) => one()))
  await openNewHouse()

  await press('Add bazar')
  await screen.findByLabelText('Total')
  goBack()
  expect(screen.queryByLabelText('Total')).toBeNull()

  await press('Add bazar')
  await screen.findByLabelText('Total')
  await act(async () => type('Total', '400'))
  goBack()
  await press('Keep editing')
  expect(screen.getByLabelText('Total')).toHaveDisplayValue('400')
  spy.mockRestore()
})

test('a screen ends where the keyboard begins', async () => {
  onSmallPhone(
    <Page>
      <Text>Form</Text>
    </Page>,
  )
  const frame = () => screen.UNSAFE_getByType(KeyboardAvoidingView).children[0]
  await act(async () =>
    fireEvent(frame(), 'layout', {
      persist: () => {},
      nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 640 } },
    }),
  )
  await act(async () =>
    DeviceEventEmitter.emit(
      Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow',
      { endCoordinates: KEYBOARD },
    ),
  )
  expect(frame().children[0]).toHaveStyle({ paddingBottom: 260 })
})

test('a sheet scrolls the focused field clear of the keyboard and of Save', async () => {
  const field = {}
  const scroll = jest.fn()
  TextInput.State = { currentlyFocusedInput: () => field }
  const { result } = renderHook(() => useFieldInView(150))
  result.current.current = {
    getScrollResponder: () => ({
      scrollResponderScrollNativeHandleToKeyboard: scroll,
    }),
  }
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: KEYBOARD })
  await waitFor(() => expect(scroll).toHaveBeenCalledWith(field, 150, true))
})

test('the add button stays above the system bar where no tab bar lifts it', () => {
  onSmallPhone(
    <NavigationContext
      value={{ isFocused: () => true, addListener: () => () => {} }}
    >
      <Fab label="Add" onPress={() => {}} />
    </NavigationContext>,
  )
  expect(screen.getByLabelText('Add')).toHaveStyle({ bottom: 48 + 24 })
})

test('Bazar has no text outside a Text, which a phone cannot draw', async () => {
  await openNewHouse()
  fireEvent.press(screen.getByLabelText('Bazar'))
  await press('Add receipt')
  await screen.findByLabelText('Total')
  type('Total', '400')
  await press('Save')
  await press('Filter')
  await screen.findByText('Total of these receipts')
  const loose = screen.UNSAFE_root.findAll(
    ({ type, children }) =>
      type === 'View' && children.some((one) => typeof one === 'string'),
  )
  expect(loose.length).toBe(0)
})

test('a full phone still lists the houses, with no error', async () => {
  answer('POST /auth/login', { token: 'token', user: ASHA })
  answer('GET /houses', [
    { id: 'h', name: 'Flat 3B', currentMonthId: '2025-03' },
  ])
  await openApp()
  const setItem = jest.mocked(AsyncStorage.setItem)
  const store = setItem.getMockImplementation()
  setItem.mockImplementation((key, value) =>
    value.includes('Flat 3B')
      ? Promise.reject(new Error('full'))
      : store(key, value),
  )
  await signInAsAsha()
  await screen.findByText('Flat 3B')
  setItem.mockImplementation(store)
  expect(screen.queryByText('Try again')).toBeNull()
})
