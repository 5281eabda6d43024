import { act, fireEvent, screen } from '@testing-library/react-native'
import { openNewHouse, press, type } from './support/app'

const firstLunch = async () =>
  (await screen.findAllByLabelText(/^Asha, Lunch, /))[0]

beforeEach(async () => {
  await openNewHouse()
  fireEvent.press(screen.getAllByLabelText('Meals')[0])
  await screen.findByTestId('meal-grid')
})

test("a tapped cell reads as person, meal, date and count, and a screen reader's hold says who set it", async () => {
  const empty = await firstLunch()
  await act(async () => void fireEvent.press(empty))
  const cell = await screen.findByLabelText(/^Asha, Lunch, \w+, \w+ \d+: 0\.5$/)
  fireEvent(cell, 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  })
  expect(
    await screen.findByText(/^Asha (set it|lowered it from 1) to 0\.5$/),
  ).toBeOnTheScreen()
})

test('a search that finds nobody says so', async () => {
  await press('Search people')
  type('Search by name', 'Rafi')
  expect(await screen.findByText(/^Nobody by that name/)).toBeOnTheScreen()
  expect(screen.queryAllByLabelText(/^Asha, Lunch, /)).toEqual([])
})
