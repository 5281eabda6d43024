import cors from '@fastify/cors'
import helmet from '@fastify/helmet'
import type { FastifyInstance } from 'fastify'
import { SERVER_TIME_HEADER } from '@mess/shared/api/protocol'
import { stampTime } from './problems'

export const setHeaders = async (app: FastifyInstance): Promise<void> => {
  // Sessions travel as bearer tokens and never as cookies, so any origin may call.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: 7200,
  })
  app.addHook('onSend', async (_request, reply) => {
    stampTime(reply).header('x-content-type-options', 'nosniff')
    if (!reply.hasHeader('cache-control'))
      reply.header('cache-control', 'no-store')
    // While shutting down, a kept-alive connection would hold the server open.
    if (!app.server.listening) reply.header('connection', 'close')
  })
}

/** For what a browser draws or runs; on every JSON reply they are dead weight. */
export const setPageHeaders = async (app: FastifyInstance): Promise<void> => {
  // A laptop serves the flat over plain HTTP, so nothing here may assume HTTPS.
  await app.register(helmet, {
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        // The server's address is a setting of the app.
        connectSrc: ["'self'", 'http:', 'https:', 'ws:', 'wss:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
      },
    },
  })
}
