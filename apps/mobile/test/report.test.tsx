import { screen, waitFor } from '@testing-library/react-native'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { ASHA, openNewHouse, press } from './support/app'
import { answer } from './support/network'

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-asset', () => {
  const actual = jest.requireActual('expo-asset')
  actual.Asset.prototype.downloadAsync = async function () {
    return Object.assign(this, { downloaded: true, localUri: 'font.ttf' })
  }
  return actual
})
jest.mock('expo-file-system', () => {
  const contents = new Map([
    ['font.ttf', 'Rk9OVA=='],
    ['printed.pdf', 'UERG'],
  ])
  class File {
    constructor(...parts) {
      this.uri = parts.join('/')
    }
    base64 = async () => contents.get(this.uri)
    move = async ({ uri }) => void contents.set(uri, contents.get(this.uri))
  }
  return { File, Paths: { cache: 'cache' } }
})

const DAY_MS = 86_400_000

const openWithPremium = async (days: number) => {
  const expiresAt = new Date(Date.now() + days * DAY_MS).toISOString()
  answer('GET /me/premium', {
    terms: [{ buyerId: ASHA.id, userId: ASHA.id, expiresAt }],
  })
  return openNewHouse()
}

beforeEach(() => {
  printToFileAsync.mockReset().mockResolvedValue({ uri: 'printed.pdf' })
  shareAsync.mockReset()
})

test('12. without Bazar, four sections are printed and the share sheet opens', async () => {
  const { currentMonthId } = await openWithPremium(30)
  await press(/^Report Export/)
  await press('Bazar', 'checkbox')
  await press('Export PDF')
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1))

  const [{ html, width, height }] = printToFileAsync.mock.calls[0]
  expect(html.match(/(?<=<h2>)\w+/g)).toEqual([
    'Summary',
    'Analysis',
    'Meal',
    'Manager',
  ])
  expect(html).toContain('url("data:font/ttf;base64,Rk9OVA==")')
  expect([width, height]).toEqual([595, 842])

  const [uri, options] = shareAsync.mock.calls[0]
  const { File } = require('expo-file-system')
  expect(uri).toBe(`cache/Flat-3B-${currentMonthId}.pdf`)
  expect(await new File(uri).base64()).toBe('UERG')
  expect(options).toMatchObject({ mimeType: 'application/pdf' })
})

test('a print that fails is shown, and shares nothing', async () => {
  printToFileAsync.mockRejectedValue(new Error('No space left'))
  await openWithPremium(30)
  await press(/^Report Export/)
  await press('Export PDF')
  expect(await screen.findByText(/could not be made/)).toBeOnTheScreen()
  expect(shareAsync).not.toHaveBeenCalled()
})

test('another year is offered when the first is about to end', async () => {
  await openWithPremium(0.5)
  await press(/^Settings/)
  await press(/^Premium/)
  expect(await screen.findByText('Add a year for $10.00')).toBeOnTheScreen()
})

test('premium that has run out brings back the ad and locks the report', async () => {
  await openWithPremium(-1)
  expect(await screen.findByText('Get Premium')).toBeOnTheScreen()
  await press(/^Report Export/)
  await press('See Premium')
  expect(await screen.findByText(/^Premium ended on/)).toBeOnTheScreen()
})
