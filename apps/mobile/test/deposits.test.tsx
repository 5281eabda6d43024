import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { openNewHouse, press, type } from './support/app'
import { sentTo } from './support/network'

let route: string

beforeEach(async () => {
  const { id, currentMonthId } = await openNewHouse()
  route = `POST /houses/${id}/months/${currentMonthId}/deposits`
  fireEvent.press(screen.getByLabelText('Money'))
  await press('Add deposit')
  await screen.findByLabelText('Amount')
})

test('a bad amount gets its cause, and stays as it was typed', async () => {
  for (const [typed, cause] of [
    ['', 'Enter an amount.'],
    ['lots', /^Use digits only/],
    ['0', 'The amount must be more than 0.'],
    ['-50', 'This amount cannot be negative.'],
    ['1.500', /could mean decimals or thousands/],
    ['20000000', 'An amount can be at most 10,000,000.'],
  ] as const) {
    type('Amount', typed)
    await press('Save')
    expect(await screen.findByText(cause)).toBeOnTheScreen()
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(typed)
  }
  expect(sentTo(route)).toEqual([])
})

test('a deposit is listed at once, though the server does not answer', async () => {
  type('Amount', '1200+50.50')
  await press('Save')

  expect(await screen.findAllByText(/1,250\.50/)).not.toHaveLength(0)
  expect(await screen.findAllByText(/pending sync/i)).not.toHaveLength(0)
  await waitFor(() =>
    expect(sentTo(route)[0]).toMatchObject({ amount: 125_050 }),
  )
})
