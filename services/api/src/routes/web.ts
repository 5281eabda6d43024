import { resolve } from 'node:path'
import fastifyStatic from '@fastify/static'
import { RESET_PATH } from '@mess/shared/input/resetLink'
import type { Api } from './api'

const APP_PATHS = ['/', '/app', '/app/*', '/join/*', RESET_PATH]
const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/

/** Serves the app's web export, whose assets lie under a `.pnpm` folder. */
export const webRoutes = async (api: Api, webRoot: string): Promise<void> => {
  await api.register(fastifyStatic, {
    root: resolve(webRoot),
    dotfiles: 'allow',
    index: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) => {
      reply.header(
        'cache-control',
        HASHED_NAME.test(path)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      )
    },
  })
  for (const path of APP_PATHS) {
    api.get(path, { schema: { hide: true } }, (_request, reply) =>
      reply.sendFile('index.html'),
    )
  }
}
