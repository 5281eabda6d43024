import { logFault } from '../http/problems'
import { Connection } from '../services/connection'
import type { Services } from '../services/services'
import { Refusal } from '@mess/shared/commands/refusal'
import type { Api } from './api'

export const socketRoute = (api: Api, services: Services): void => {
  api.route({
    method: 'GET',
    url: '/ws',
    schema: { summary: "A WebSocket that carries a house's changes" },
    handler: () => {
      throw new Refusal('invalid_input', {
        field: 'request',
        cause: 'This address takes a WebSocket',
      })
    },
    wsHandler: (socket, request) =>
      new Connection(services, socket, (error) =>
        logFault(request, error),
      ).listen(),
  })
}
