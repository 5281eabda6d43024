import type { FastifyInstance } from 'fastify'

/** Every body is JSON whatever it is labelled, and a missing one is `{}`. */
export const acceptJsonBodies = (app: FastifyInstance): void => {
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.removeAllContentTypeParsers()
  app.addContentTypeParser<string>(
    '*',
    { parseAs: 'string' },
    (request, text, done) => {
      if (text === '') done(null, {})
      else void parseJson(request, text, done)
    },
  )
  app.addHook('preValidation', async (request) => {
    if (request.body === undefined) request.body = {}
  })
}
