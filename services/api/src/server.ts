import type { AddressInfo } from 'node:net'
import type { AccountOptions } from './accountSettings'
import { lanUrl, localUrl } from './addresses'
import { buildApp } from './app'
import { openStore, type StoreOptions } from './db/open'
import { seedDemo } from './demo/seed'
import type { Api } from './routes/api'
import { demoRoute } from './routes/demo'
import { createServices } from './services/services'
import { StartupError, codeOf, messageOf } from './startupError'

/** How long requests under way may take to finish once the server is stopping. */
const GRACE_MS = 5000

export interface ServerOptions extends StoreOptions, AccountOptions {
  /** 0 takes any free port. */
  port: number
  host: string

  /** The folder of the app's web export. */
  webRoot?: string
  /** Seeds a house and offers the stand-in sign-in. It runs in memory. */
  demo?: boolean
  publicUrl?: string
  /** Without `publicUrl`, gives out this computer's address on the Wi-Fi. */
  lan?: boolean
}

export interface RunningServer {
  url: string
  publicUrl: string | null
  close(): Promise<void>
}

const listen = async (
  app: Api,
  { host, port }: ServerOptions,
): Promise<number> => {
  await app.ready()
  try {
    await app.listen({ host, port })
    return (app.server.address() as AddressInfo).port
  } catch (error) {
    await app.close()
    throw new StartupError(
      codeOf(error) === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or set another PORT.`
        : `Cannot listen on HOST ${host}, PORT ${port}: ${messageOf(error)}`,
      { cause: error },
    )
  }
}

const drain = async (app: Api): Promise<void> => {
  const deadline = setTimeout(() => {
    for (const socket of app.websocketServer.clients) socket.terminate()
    app.server.closeAllConnections()
  }, GRACE_MS)
  await app.close().finally(() => clearTimeout(deadline))
}

export const startServer = async (
  options: ServerOptions,
): Promise<RunningServer> => {
  const { host, webRoot, demo = false } = options
  const store = await openStore(demo ? { dataDir: null } : options)
  try {
    const services = createServices(store)
    let publicUrl = options.publicUrl ?? null
    const app = await buildApp(services, {
      webRoot,
      accounts: options,
      config: () => ({ demo, publicUrl }),
    })
    if (demo) demoRoute(app, services, await seedDemo(services))
    const port = await listen(app, options)
    if (options.lan) publicUrl ??= lanUrl(port)

    let closing: Promise<void> | undefined
    return {
      url: localUrl(host, port),
      publicUrl,
      close: () =>
        (closing ??= drain(app)
          .then(() => services.writer.settled())
          .finally(store.close)),
    }
  } catch (error) {
    await store.close()
    throw error
  }
}
