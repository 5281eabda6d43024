import { beforeAll, describe, expect, it } from 'vitest'
import { PERMISSIONS } from '@mess/shared/ledger/rows'
import { caller, outcome, signUp } from './support/http'
import {
  ACCOUNT_ROUTES,
  HOUSE_ROUTES,
  OPEN_ROUTES,
  furnishedHouse,
  inputFor,
  publishedRoutes,
  requestTo,
} from './support/routes'
import { serveWorld } from './support/world'

const world = serveWorld()
let outsider, elsewhere
beforeAll(async () => {
  outsider = await signUp(world.url, 'Outsider')
  elsewhere = await furnishedHouse(world)
})

it('every published route has its guard listed in this test', async () => {
  expect((await publishedRoutes(world.manager)).sort()).toEqual(
    [...OPEN_ROUTES, ...ACCOUNT_ROUTES, ...Object.keys(HOUSE_ROUTES)].sort(),
  )
})

it.each(ACCOUNT_ROUTES)('%s needs a session', async (route) => {
  expect(await outcome(caller(world.url).send(...requestTo(route, {})))).toBe(
    '401 unauthenticated',
  )
})

describe.each(Object.entries(HOUSE_ROUTES))('%s', (route, [need]) => {
  it(`is for ${need}, in that house alone`, async () => {
    const { manager, member, stranger: removed, url } = world
    const house = await furnishedHouse(world)
    const ask = (by, source) =>
      outcome(by.send(...requestTo(route, inputFor(route, house, source))))

    expect(await ask(caller(url))).toBe('401 unauthenticated')
    expect(await ask(caller(url, 'made-up'))).toBe('401 unauthenticated')
    expect(await ask(outsider)).toBe('404 house_not_found')
    expect(await ask(removed)).toBe('404 house_not_found')

    // The same manager runs both houses, so only the ids are foreign.
    const foreign = JSON.stringify(inputFor(route, house, elsewhere))
    const ids = [elsewhere.memberId, ...Object.values(elsewhere.ids)]
    if (ids.some((id) => foreign.includes(id)))
      expect(await ask(manager, elsewhere)).toMatch(/^404 /)
    expect((await house.balances()).seq).toBe(house.seq)

    if (need === 'anyone') return expect(await ask(member)).toBe('ok')
    const others = PERMISSIONS.filter((permission) => permission !== need)
    for (const held of [[], ...others.map((one) => [one]), others]) {
      house.seq = (await house.grant(...held)).seq
      expect(await ask(member), `holding ${held}`).toBe(`403 forbidden ${need}`)
      expect((await house.balances()).seq).toBe(house.seq)
    }
    if (need !== 'manager') await house.grant(need)
    expect(await ask(need === 'manager' ? manager : member)).toBe('ok')
  })
})
