import { spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'
import { expect, type Page } from '@playwright/test'
import { test as base } from './support/phones'
import { button, createHouse, field, signUp } from './support/steps'

const CLI = fileURLToPath(new URL('../dist/cli.js', import.meta.url))

/** Adds `other`: a second server, whose console the test can read. */
const test = base.extend<{
  other: { url: string; printed(pattern: RegExp): Promise<string> }
}>({
  other: async ({ baseURL: _first }, provide) => {
    const child = spawn(process.execPath, [CLI, '--demo'], {
      env: { HOST: '127.0.0.1', PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    })
    const exited = once(child, 'exit')
    let output = ''
    child.stdout.on('data', (data) => (output += data))
    const printed = async (pattern: RegExp) => {
      await expect.poll(() => output, { timeout: 60_000 }).toMatch(pattern)
      return pattern.exec(output)?.[0] ?? ''
    }
    try {
      await provide({ url: await printed(/http:\S+/), printed })
    } finally {
      child.kill()
      await exited
    }
  },
})

const choosePassword = async (page: Page, link: string) => {
  await page.goto(link)
  await page
    .getByLabel('New password', { exact: true })
    .fill('khichuri on fridays')
  await button(page, 'Save password').click()
}

test('a reset link signs in once, and signs the old phone out', async ({
  page,
  second,
  other,
}) => {
  const email = await createHouse(page, other.url)
  await second.goto(other.url)
  await second.getByRole('radio', { name: 'I have an account' }).click()
  await field(second, 'Email').fill(email)
  await button(second, 'Forgot password?').click()
  await button(second, 'Send reset link').click()
  await expect(second.getByText('This server sends no mail')).toBeVisible()

  const link = await other.printed(/http:\S+\/reset#\w+/)
  await choosePassword(second, link)
  await expect(
    second.getByText('Your password has been changed.'),
  ).toBeVisible()
  await expect(second.getByText('Flat 3B')).toBeVisible()
  expect(second.url()).not.toContain('reset')
  await expect(page.getByText('Your session has ended')).toBeVisible()

  await choosePassword(page, link)
  await expect(page.getByText('expired or was already used')).toBeVisible()
  await button(page, 'Ask for a new link').click()
  await expect(button(page, 'Send reset link')).toBeVisible()
})

test('a reset link works in a browser that is signed in', async ({
  page,
  request,
  other,
}) => {
  const email = await createHouse(page, other.url)
  await request.post(`${other.url}/auth/forgot`, { data: { email } })
  await choosePassword(page, await other.printed(/http:\S+\/reset#\w+/))
  await expect(page.getByTestId('house-id')).toBeVisible()
  await page.reload()
  await expect(page.getByTestId('house-id')).toBeVisible()
})

test('a join link works in a browser that has another house open', async ({
  page,
  request,
  other,
}) => {
  const post = async (path: string, data: object, token = '') => {
    const headers = {
      authorization: `Bearer ${token}`,
      'idempotency-key': randomUUID(),
    }
    return (await request.post(other.url + path, { data, headers })).json()
  }
  const { token } = await post('/auth/demo', {})
  const { joinToken } = await post(
    '/houses',
    {
      name: 'Hall 7',
      currency: '৳',
      pricingMode: 'calculated',
      noManager: false,
      timeZone: 'Asia/Dhaka',
    },
    token,
  )
  await createHouse(page, other.url)
  await page.goto(`${other.url}/join/${joinToken}`)
  await expect(page.getByRole('heading', { name: 'Hall 7' })).toBeVisible()
})

test("a pasted link of another server opens there, without this server's token", async ({
  page,
  context,
  other,
}) => {
  const sent: { isOther: boolean; text: string }[] = []
  context.on('request', (request) =>
    sent.push({
      isOther: request.url().startsWith(other.url),
      text: JSON.stringify([
        request.url(),
        request.headers(),
        request.postData(),
      ]),
    }),
  )
  const heard = (byOther: boolean) =>
    sent
      .filter(({ isOther }) => isOther === byOther)
      .map(({ text }) => text)
      .join()

  await signUp(page, 'Asha')
  await button(page, 'Join a house').click()
  await field(page, 'House ID or link').fill(`${other.url}/join/their-invite`)
  await button(page, 'Join').click()
  await expect(page.getByText(`The link is for ${other.url}`)).toBeVisible()
  expect(heard(true)).toBe('')

  const opened = context.waitForEvent('page')
  await button(page, 'Open the link').click()
  await expect((await opened).getByText('You have been invited')).toBeVisible()
  await expect(button(page, 'Create a house')).toBeVisible()
  const [, token] = /Bearer ([\w-]+)/.exec(heard(false)) ?? []
  expect(token).toBeTruthy()
  expect(heard(true)).not.toContain(token)
  expect(heard(false)).not.toContain('their-invite')
})

test.describe('Google', () => {
  test.use({ serviceWorkers: 'block' })

  test('is neither shown nor loaded where it is not set up', async ({
    page,
  }) => {
    const urls: string[] = []
    page.on('request', (request) => urls.push(request.url()))
    await page.goto('/', { waitUntil: 'networkidle' })
    await expect(button(page, 'Create account')).toBeVisible()
    await expect(button(page, 'Continue with Google')).toHaveCount(0)
    expect(urls.join()).not.toContain('googlePrompt')
  })

  test("hands the pop-up's ID token to the server", async ({
    page,
    context,
    baseURL,
  }) => {
    await context.route('/config', async (route) =>
      route.fulfill({
        response: await route.fetch(),
        json: { demo: false, publicUrl: null, google: { web: 'for-web' } },
      }),
    )
    // The API's own tests verify tokens; here any new account's session will do.
    await context.route('/auth/google', async (route) =>
      route.fulfill({
        response: await route.fetch({
          url: `${baseURL}/auth/register`,
          postData: {
            email: `${randomUUID()}@example.com`,
            password: 'rice and dal',
            displayName: 'Nila',
          },
        }),
      }),
    )
    // The pop-up skips Google, and goes straight to where Google would send it.
    await page.addInitScript(() => {
      const open = window.open.bind(window)
      window.open = (url, ...rest) => {
        const asked = new URL(String(url)).searchParams
        const idToken = `${asked.get('response_type')}.${asked.get('client_id')}.${asked.has('nonce')}`
        return open(
          `${asked.get('redirect_uri')}#state=${asked.get('state')}&id_token=${idToken}`,
          ...rest,
        )
      }
    })
    const loaded = page.waitForRequest(/googlePrompt/)
    await page.goto('/')
    await loaded
    const posted = page.waitForRequest('/auth/google')
    await button(page, 'Continue with Google').click()
    expect((await posted).postDataJSON()).toEqual({
      idToken: 'id_token.for-web.true',
    })
    await expect(button(page, 'Create a house')).toBeVisible()
    await expect.poll(() => context.pages()).toHaveLength(1)
  })
})
