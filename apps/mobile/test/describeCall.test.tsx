import { COMMANDS } from '@mess/shared/commands/registry'
import { t } from 'i18next'
import '../src/i18n'
import { describeCall } from '../src/screens/NotSavedScreen/describeCall'

const format = { day: String, count: String, money: String }
const wording = { t, format, books: null, names: { a: 'Asha' } }
const offline = Object.keys(COMMANDS).filter((name) => COMMANDS[name].offline)

it.each(offline)('has plain words for %s', (name) => {
  const { title } = describeCall(wording, { name, input: {} })
  expect(title).toMatch(/^[A-Z][a-z ,]+$/)
  expect(title).not.toBe(t('sync.otherChange'))
})

it('says what a change to a member was', () => {
  const input = { id: 'a', away: { from: '2027-03-01', to: '2027-03-04' } }
  expect(describeCall(wording, { name: 'members.edit', input }).lines).toEqual([
    'Asha',
    'Away from 2027-03-01 to 2027-03-04',
  ])
})
