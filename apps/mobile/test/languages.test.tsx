import { problem } from '@mess/shared/commands/refusal'
import { renderHook } from '@testing-library/react-native'
import i18next, { t } from 'i18next'
import { problemIn, useProblemText } from '../src/hooks/useProblemText'
import '../src/i18n'

jest.mock('expo-secure-store', () => ({ getItem: () => 'bn' }))

test('a phone starts in the language chosen last, with nothing to wait for', () => {
  expect(i18next.language).toBe('bn')
  expect(t('reminders.due.lunch')).toBe('দুপুরের মিল বসানোর সময় হয়েছে')
})

test("a number inside a sentence is in the language's digits", () => {
  expect(t('people.count', { count: 125_000 })).toBe('১,২৫,০০০ জন')
})

test.each([
  problem('forbidden', { permission: 'mealEdit' }),
  problem('invalid_input', { field: 'amount', cause: 'Expected a number' }),
  { ...problem('month_closed'), code: 'from_a_newer_server' },
  problemIn(new Error('Disk on fire')),
])('$code is worded without English', async (reason) => {
  const { result } = await renderHook(useProblemText)
  expect(result.current(reason)).toMatch(/^[^A-Za-z]+।$/)
})
