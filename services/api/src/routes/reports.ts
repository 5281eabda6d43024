import type { FastifyRequest } from 'fastify'
import * as z from 'zod'
import * as field from '@mess/shared/commands/fields'
import { callerOf } from '../http/caller'
import { readAsMember, type Visit } from '../services/membership'
import {
  balances,
  history,
  houseDetails,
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
  entityId: filter(z.string().max(200)),
  before: filter(seq),
})

export const reportRoutes = (api: Api, services: Services): void => {
  const { cache } = services
  const read = <Result>(
    request: FastifyRequest & { params: { houseId: string } },
    report: (visit: Visit) => Result | Promise<Result>,
  ): Promise<Result> =>
    readAsMember(
      services,
      { userId: callerOf(request).user.id, houseId: request.params.houseId },
      report,
    )

  api.get(
    HOUSE_PATH,
    { schema: { summary: 'The house', params: houseParams } },
    (request) => read(request, houseDetails),
  )
  api.get(
    `${HOUSE_PATH}/members`,
    {
      schema: { summary: 'Its members, in roster order', params: houseParams },
    },
    (request) => read(request, memberList),
  )
  api.get(
    `${HOUSE_PATH}/snapshot`,
    {
      schema: {
        summary: 'The house with the months that can still change',
        params: houseParams,
      },
    },
    (request) => read(request, (visit) => snapshot(cache, visit)),
  )
  api.get(
    `${HOUSE_PATH}/months/:monthId`,
    { schema: { summary: 'A whole month', params: monthParams } },
    (request) =>
      read(request, (visit) =>
        wholeMonth(cache, visit, request.params.monthId),
      ),
  )
  api.get(
    `${HOUSE_PATH}/months/:monthId/balances`,
    {
      schema: {
        summary: "A month's figures and each member's share",
        params: monthParams,
      },
    },
    (request) =>
      read(request, (visit) => balances(cache, visit, request.params.monthId)),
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
    (request) => read(request, (visit) => missedChanges(visit, request.query)),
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
    (request) => read(request, (visit) => history(visit, request.query)),
  )
}
