import * as z from 'zod'
import { pathParameters } from '@mess/shared/commands/define'
import { COMMANDS, commandOf } from '@mess/shared/commands/registry'
import { authorOf, writeHeaders } from '../http/caller'
import { runCommand } from '../services/commands'
import type { Services } from '../services/services'
import { HOUSE_PATH, houseParams, type Api } from './api'

const commandRoute = (api: Api, services: Services, name: string): void => {
  const { summary, method, path, input } = commandOf(name)
  const inPath = pathParameters(path)
  const fields = Object.entries(input.shape)
  const params = Object.fromEntries(
    fields.filter(([key]) => inPath.includes(key)),
  )
  const rest = Object.fromEntries(
    fields.filter(([key]) => !inPath.includes(key)),
  )
  const isInQuery = method === 'DELETE'

  api.route({
    method,
    url: HOUSE_PATH + path,
    schema: {
      summary,
      operationId: name,
      headers: writeHeaders,
      params: houseParams.extend(params),
      [isInQuery ? 'querystring' : 'body']: z.object(rest),
    },
    handler: (request) => {
      const { houseId, ...named } = request.params as z.output<
        typeof houseParams
      >
      const given = (isInQuery ? request.query : request.body) as object
      return runCommand(services, authorOf(request), houseId, {
        name,
        input: { ...given, ...named },
      })
    },
  })
}

/** A route for each command. Its input is the body, or the query, plus the path. */
export const commandRoutes = (api: Api, services: Services): void => {
  for (const name of Object.keys(COMMANDS)) commandRoute(api, services, name)
}
