import compress from '@fastify/compress'
import swagger from '@fastify/swagger'
import websocket from '@fastify/websocket'
import Fastify from 'fastify'
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod'
import { Refusal } from '@mess/shared/commands/refusal'
import { LIMITS } from '@mess/shared/ledger/limits'
import type { AccountOptions } from './accountSettings'
import { acceptJsonBodies } from './http/body'
import { requireSession } from './http/caller'
import { setHeaders, setPageHeaders } from './http/headers'
import { answerFailure } from './http/problems'
import type { Api } from './routes/api'
import { appLinkRoutes } from './routes/appLinks'
import { googleRoute, signInRoutes, signOutRoute } from './routes/auth'
import { commandRoutes } from './routes/commands'
import { houseRoutes } from './routes/houses'
import { metaRoutes, type Config } from './routes/meta'
import { reportRoutes } from './routes/reports'
import { resetRoutes } from './routes/resets'
import { socketRoute } from './routes/socket'
import { webRoutes } from './routes/web'
import type { Services } from './services/services'
import { VERSION } from './version'

export interface AppOptions {
  config(): Config
  webRoot?: string
  accounts: AccountOptions
}

export const buildApp = async (
  services: Services,
  { config, webRoot, accounts }: AppOptions,
): Promise<Api> => {
  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    trustProxy: accounts.trustProxy ?? false,
    requestTimeout: 60_000,
    return503OnClosing: false,
    routerOptions: { maxParamLength: 500 },
    frameworkErrors: answerFailure,
  }).withTypeProvider<ZodTypeProvider>()
  app.setValidatorCompiler(validatorCompiler)
  app.setErrorHandler(answerFailure)
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found')
  })
  acceptJsonBodies(app)

  await app.register(websocket, { options: { maxPayload: LIMITS.socketBytes } })
  await setHeaders(app)
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
  })
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Shared House Meal Manager', version: VERSION },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: jsonSchemaTransform,
  })

  metaRoutes(app, services, config, accounts.google?.clients)
  appLinkRoutes(app, accounts)
  signInRoutes(app, services)
  googleRoute(app, services, accounts.google)
  resetRoutes(app, services, () => config().publicUrl, accounts.mail)
  socketRoute(app, services)
  await app.register(async (scope: Api) => {
    requireSession(scope, services.db)
    signOutRoute(scope, services)
    houseRoutes(scope, services)
    reportRoutes(scope, services)
    commandRoutes(scope, services)
  })
  if (webRoot) {
    await app.register(async (pages: Api) => {
      await setPageHeaders(pages)
      await webRoutes(pages, webRoot)
    })
  }
  return app
}
