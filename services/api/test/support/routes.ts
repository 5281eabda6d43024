import { randomUUID } from 'node:crypto'
import { MONTH, TODAY, YESTERDAY, openHouse } from './world'

/** Every route of the OpenAPI document, as "METHOD /path". */
export const publishedRoutes = async (api) =>
  Object.entries((await api.get('/openapi.json')).paths).flatMap(
    ([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  )

const LISTS = {
  bazar: 'receipt',
  deposits: 'deposit',
  utilities: 'utility',
  'special-meals': 'specialMeal',
}

/** A house in which every route has something to act on. */
export const furnishedHouse = async (people) => {
  const { manager, stranger: leaver } = people
  const house = await openHouse(people)
  const { path, month } = house
  const post = async (url, body, by = manager) =>
    (await by.must('POST', url, body)).change.id
  const name = (displayName) =>
    post(`${path}/members`, { id: randomUUID(), displayName })
  const count = () => ({ id: randomUUID(), counted: 500 })

  const ids = {
    name: await name('Tuli'),
    former: await post('/houses/join', { code: house.code }, leaver),
    notice: await post(`${path}/notices`, { id: randomUUID(), text: 'Hello' }),
    request: await post(`${path}/requests`, { permission: 'mealEdit' }),
    'cash-counts': await post(`${month}/cash-counts`, count()),
  }
  for (const [list, kind] of Object.entries(LISTS))
    ids[list] = await post(`${month}/${list}`, house[kind]())
  await manager.must('DELETE', `${path}/members/${ids.former}`)
  return { ...house, ids, count, seq: (await house.balances()).seq }
}

export const OPEN_ROUTES = [
  'GET /health',
  'GET /config',
  'GET /ws',
  'POST /auth/register',
  'POST /auth/login',
  'POST /auth/google',
  'POST /auth/forgot',
  'POST /auth/reset',
]

/** For anyone who is signed in. */
export const ACCOUNT_ROUTES = [
  'POST /auth/logout',
  'GET /houses',
  'GET /me/premium',
  'POST /houses',
  'POST /houses/join',
]

const H = '/houses/{houseId}'
const M = `${H}/months/{monthId}`
const person = () => ({ id: randomUUID(), displayName: 'Nila' })
const read = ['anyone', () => ({})]

const trashRoutes = (list) => ({
  [`DELETE ${M}/${list}/{id}`]: ['manager', (h) => ({ id: h.ids[list] })],
  [`POST ${M}/${list}/{id}/restore`]: ['manager', (h) => ({ id: h.ids[list] })],
})

const entryRoutes = ([list, kind]) => ({
  [`POST ${M}/${list}`]: [
    list === 'bazar' ? 'bazarEntry' : 'manager',
    (h) => h[kind](),
  ],
  [`PATCH ${M}/${list}/{id}`]: [
    'manager',
    (h) => ({ id: h.ids[list], baseVersion: 1, date: YESTERDAY }),
  ],
  ...trashRoutes(list),
})

/** What each route of a house needs, and good input for it in a furnished one. */
export const HOUSE_ROUTES = {
  [`GET ${H}`]: read,
  [`GET ${H}/members`]: read,
  [`GET ${H}/snapshot`]: read,
  [`GET ${H}/changes`]: ['anyone', () => ({ since: 1, mark: '' })],
  [`GET ${H}/audit`]: [
    'anyone',
    () => ({ before: 9, memberId: '', monthId: MONTH, entityId: '' }),
  ],
  [`GET ${M}`]: read,
  [`GET ${M}/balances`]: read,
  [`PUT ${M}/meals`]: ['mealEntry', (h) => h.lunch({ memberId: h.ids.name })],
  ...Object.assign({}, ...Object.entries(LISTS).map(entryRoutes)),
  [`POST ${M}/cash-counts`]: ['manager', (h) => h.count()],
  ...trashRoutes('cash-counts'),
  [`POST ${M}/opening-balances`]: [
    'manager',
    (h) => ({
      note: 'From the book',
      balances: [{ id: randomUUID(), memberId: h.memberId, amount: -500 }],
    }),
  ],
  [`PUT ${M}/duties/{date}`]: [
    'bazarEntry',
    (h) => ({ date: TODAY, memberId: h.memberId }),
  ],
  [`POST ${H}/months`]: [
    'manager',
    (h) => ({ id: '2026-04', carryForward: true, previewedSeq: h.seq }),
  ],
  [`PATCH ${H}`]: ['manager', () => ({ name: 'Mess 4C', fixedRate: 5000 })],
  [`PUT ${H}/manager`]: ['manager', (h) => ({ memberId: h.memberId })],
  [`POST ${H}/invite`]: ['managePeople', () => ({})],
  [`POST ${H}/members`]: ['managePeople', person],
  [`POST ${H}/member-lists`]: ['managePeople', () => ({ people: [person()] })],
  [`POST ${H}/member-lists/withdraw`]: [
    'managePeople',
    (h) => ({ ids: [h.ids.name] }),
  ],
  [`PATCH ${H}/members/{id}`]: [
    'manager',
    (h) => ({ id: h.memberId, permissions: ['managePeople'] }),
  ],
  [`DELETE ${H}/members/{id}`]: [
    'managePeople',
    (h) => ({ id: h.ids.name, sharesUtilities: false }),
  ],
  [`POST ${H}/members/{id}/readmit`]: [
    'managePeople',
    (h) => ({ id: h.ids.former }),
  ],
  [`POST ${H}/members/{nameId}/takeover`]: [
    'manager',
    (h) => ({ nameId: h.ids.name, joinerId: h.memberId }),
  ],
  [`POST ${H}/members/{nameId}/claim`]: [
    'anyone',
    (h) => ({ nameId: h.ids.name }),
  ],
  [`POST ${H}/requests`]: ['anyone', () => ({ permission: 'bazarEntry' })],
  [`POST ${H}/requests/{id}/answer`]: [
    'manager',
    (h) => ({ id: h.ids.request, approve: true }),
  ],
  [`PUT ${H}/bazar-note`]: ['bazarEntry', () => ({ text: 'Eggs' })],
  [`POST ${H}/notices`]: ['manager', () => ({ id: randomUUID(), text: 'Hi' })],
  [`PATCH ${H}/notices/{id}`]: [
    'manager',
    (h) => ({ id: h.ids.notice, pinned: false }),
  ],
  [`POST ${H}/notices/{id}/read`]: ['anyone', (h) => ({ id: h.ids.notice })],
  [`POST ${H}/premium`]: [
    'anyone',
    () => ({ id: randomUUID(), productId: 'premium.single' }),
  ],
}

/** A route's arguments for `send`: its path filled in, and the rest beside it. */
export const requestTo = (route, values) => {
  const [method, template] = route.split(' ')
  const rest = { ...values }
  const path = template.replace(/{(\w+)}/g, (_, key) => {
    delete rest[key]
    return encodeURIComponent(String(values[key]).toWellFormed())
  })
  if (!['GET', 'DELETE'].includes(method)) return [method, path, rest]
  return [method, `${path}?${new URLSearchParams(rest)}`]
}

/** Good input for a route of `house`, naming the rows of `source`. */
export const inputFor = (route, house, source = house) => ({
  houseId: house.id,
  ...(route.includes('{monthId}') && { monthId: MONTH }),
  ...HOUSE_ROUTES[route][1](source),
})
