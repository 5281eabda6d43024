import type { FastifyRequest } from 'fastify'
import * as z from 'zod'
import * as field from '@mess/shared/commands/fields'
import type { Books } from '@mess/shared/ledger/books'
import type { MonthId } from '@mess/shared/ledger/dates'
import { callerOf } from '../http/caller'
import { booksFor, visit, type Visitor } from '../services/membership'
import {
  balances,
  history,
  houseDetails,
  liveMonthsOf,
  memberList,
  missedChanges,
  snapshot,
  wholeMonth,
} from '../services/reports'
import type { Services } from '../services/services'
import { HOUSE_PATH, houseParams, type Api } from './api'

const monthParams = houseParams.extend({ monthId: field.monthId })
const seq = z.coerce.number().int().min(0)

/** A filter that is left blank, as in `?memberId=&before=`, filters nothing. */
const filter = <Schema extends z.ZodType>(schema: Schema) =>
  z
    .preprocess(
      (value) => (value === '' ? undefined : value),
      schema.optional(),
    )
    .optional()

const changesQuery = z.object({
  since: seq.default(0),
  mark: z.string().optional(),
})
const auditQuery = z.object({
  memberId: filter(field.reference),
  monthId: filter(field.monthId),
  entityId: filter(z.string().regex(/^[\w./-]{1,200}$/)),
  before: filter(seq),
})

type HouseRequest = FastifyRequest & { params: z.output<typeof houseParams> }
type MonthRequest = FastifyRequest & { params: z.output<typeof monthParams> }

const visitorOf = (request: HouseRequest): Visitor => ({
  userId: callerOf(request).user.id,
  houseId: request.params.houseId,
})

export const reportRoutes = (api: Api, services: Services): void => {
  const { db } = services
  const booksOf = (request: HouseRequest): Promise<Books> =>
    booksFor(services, visitorOf(request))
  const ofMonth =
    <Result>(report: (books: Books, monthId: MonthId) => Result) =>
    async (request: MonthRequest): Promise<Result> => {
      const { monthId } = request.params
      const books = await booksFor(services, visitorOf(request), () => [
        monthId,
      ])
      return report(books, monthId)
    }

  api.get(
    HOUSE_PATH,
    { schema: { summary: 'The house', params: houseParams } },
    (request) => visit(services, visitorOf(request), houseDetails),
  )
  api.get(
    `${HOUSE_PATH}/members`,
    {
      schema: { summary: 'Its members, in roster order', params: houseParams },
    },
    async (request) => memberList(await booksOf(request)),
  )
  api.get(
    `${HOUSE_PATH}/snapshot`,
    {
      schema: {
        summary: 'The house with the months that can still change',
        params: houseParams,
      },
    },
    async (request) =>
      snapshot(await booksFor(services, visitorOf(request), liveMonthsOf)),
  )
  api.get(
    `${HOUSE_PATH}/months/:monthId`,
    { schema: { summary: 'A whole month', params: monthParams } },
    ofMonth(wholeMonth),
  )
  api.get(
    `${HOUSE_PATH}/months/:monthId/balances`,
    {
      schema: {
        summary: "A month's figures and each member's share",
        params: monthParams,
      },
    },
    ofMonth(balances),
  )
  api.get(
    `${HOUSE_PATH}/changes`,
    {
      schema: {
        summary: 'The changes after a given one, paged',
        params: houseParams,
        querystring: changesQuery,
      },
    },
    async (request) => missedChanges(db, await booksOf(request), request.query),
  )
  api.get(
    `${HOUSE_PATH}/audit`,
    {
      schema: {
        summary: 'History, newest first, paged',
        params: houseParams,
        querystring: auditQuery,
      },
    },
    async (request) => history(db, await booksOf(request), request.query),
  )
}
