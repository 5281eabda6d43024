import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { SERVER_TIME_HEADER } from '@mess/shared/api/protocol'
import {
  Refusal,
  problem,
  refusalOfIssue,
  type Problem,
} from '@mess/shared/commands/refusal'
import { outageOf } from '../db/outage'
import { messageOf } from '../startupError'

export const stampTime = (reply: FastifyReply): FastifyReply =>
  reply.header(SERVER_TIME_HEADER, new Date().toISOString())

/**
 * Names the route and never the URL, which may be a join link; and prints the
 * stack and never the error's fields, where PostgreSQL quotes whole rows.
 */
export const logFault = (request: FastifyRequest, error: unknown): void =>
  console.error(
    `${request.method} ${request.routeOptions.url} failed:`,
    error instanceof Error && !outageOf(error) ? error.stack : messageOf(error),
  )

const problemOf = (error: FastifyError): Problem => {
  if (error instanceof Refusal) return error.problem
  const outage = outageOf(error)
  if (outage) return problem(outage)
  const [issue] = error.validation ?? []
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.')
    return refusalOfIssue(field, issue.message ?? '').problem
  }
  const { statusCode: status = 500, message: cause } = error
  if (status === 413) return problem('too_large')
  if (status === 403 || status === 404) return problem('not_found')
  if (status >= 500) return problem('server_error')
  return {
    ...problem('invalid_input', { field: 'request', cause }),
    status: 400,
  }
}

export const answerFailure = (
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void => {
  const found = problemOf(error)
  if (found.status >= 500) logFault(request, error)
  if (found.status === 401) reply.header('www-authenticate', 'Bearer')
  stampTime(reply)
    .code(found.status)
    .type('application/problem+json')
    .send(found)
}
