import type { FastifyInstance, FastifyRequest } from 'fastify'
import * as z from 'zod'
import { KEY_HEADER, MADE_AT_HEADER } from '@mess/shared/api/protocol'
import * as field from '@mess/shared/commands/fields'
import type { Db } from '../db/schema'
import type { Author } from '../services/replies'
import { authenticate, type Caller } from '../services/sessions'

/** Guards every route of `scope`, before its body is read or checked. */
export const requireSession = (scope: FastifyInstance, db: Db): void => {
  scope.decorateRequest('caller', null)
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ session: [] }] }
  })
  scope.addHook('onRequest', async (request) => {
    const bearer = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')
    request.setDecorator('caller', await authenticate(db, bearer?.[1] ?? ''))
  })
}

export const callerOf = (request: FastifyRequest): Caller =>
  request.getDecorator<Caller>('caller')

export const writeHeaders = z.looseObject({
  [KEY_HEADER]: z.guid('bad_key').toLowerCase(),
  [MADE_AT_HEADER]: field.instant.optional(),
})

/** For a route whose schema has `writeHeaders`. */
export const authorOf = (request: FastifyRequest): Author => {
  const headers = request.headers as z.output<typeof writeHeaders>
  return {
    user: callerOf(request).user,
    key: headers[KEY_HEADER],
    madeAt: headers[MADE_AT_HEADER],
  }
}
