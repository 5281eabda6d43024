// All that the simulator knows of the server's insides.
import { EventEmitter } from 'node:events'
import { sql } from 'kysely'
import { buildApp } from '../../src/app'
import { openStore } from '../../src/db/open'
import { Connection } from '../../src/services/connection'
import { createServices } from '../../src/services/services'
import { startSession } from '../../src/services/sessions'
import { PASSWORD } from '../support/http'

const NAMES = ['Mitu', 'Rafi', 'Sumon', 'Tania']

/** Stands for whichever object `current` gives at the moment of use. */
const following = (current) =>
  new Proxy(
    {},
    {
      get: (_, key) => {
        const value = current()[key]
        return typeof value === 'function' ? value.bind(current()) : value
      },
    },
  )

/** The server's end of a WebSocket. */
class ServerSocket extends EventEmitter {
  OPEN = 1
  readyState = 1
  bufferedAmount = 0

  constructor(wire) {
    super()
    Object.assign(this, wire)
  }

  close() {
    if (this.readyState !== this.OPEN) return
    this.readyState = 3
    this.emit('close')
  }

  terminate() {
    this.close()
  }
}

/**
 * The real routes and services on an in-memory database. Routes are slow to
 * build, so they are built once and a restart replaces the services under them.
 */
export class Server {
  sockets = new Set()
  users = []

  static async start() {
    const server = new Server()
    server.store = await openStore({ dataDir: null })
    server.restart()
    const services = Object.entries(server.services).map(([name, value]) => [
      name,
      value && typeof value === 'object'
        ? following(() => server.services[name])
        : value,
    ])
    server.app = await buildApp(Object.fromEntries(services), {
      config: () => ({ demo: false, publicUrl: null }),
      accounts: {},
    })
    for (const displayName of NAMES) {
      const email = `${displayName}@example.com`
      const { user } = await server.call({}, 'POST', '/auth/register', {
        payload: { email, password: PASSWORD, displayName },
      })
      server.users.push(user)
    }
    server.blank = await server.backUp()
    return server
  }

  /** Forgets all that is not in the database. */
  restart() {
    for (const socket of this.sockets) socket.terminate()
    this.services = createServices(this.store)
  }

  async handle(request) {
    const { statusCode, headers, body } = await this.app.inject(request)
    return { status: statusCode, headers, data: body }
  }

  /** A request from beside the server, which no fault touches and which must succeed. */
  async call({ token }, method, url, { payload, key } = {}) {
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(key && { 'idempotency-key': key }),
    }
    const { status, data } = await this.handle({
      method,
      url,
      headers,
      payload,
    })
    if (status >= 300) throw new Error(`${method} ${url}: ${status} ${data}`)
    return data ? JSON.parse(data) : null
  }

  accept(wire, onFault) {
    const socket = new ServerSocket(wire)
    this.sockets.add(socket)
    socket.on('close', () => this.sockets.delete(socket))
    new Connection(this.services, socket, onFault).listen()
    return socket
  }

  /** Without the password, whose hash is slow on purpose. */
  signIn(user) {
    return startSession(this.store.db, user)
  }

  async query(statement) {
    return (await statement.execute(this.store.db)).rows
  }

  async backUp() {
    const backup = new Map()
    const tables = sql`select name from sqlite_master where type = 'table'`
    for (const { name } of await this.query(tables)) {
      backup.set(name, await this.query(sql`select * from ${sql.id(name)}`))
    }
    return backup
  }

  async restore(backup) {
    await this.query(sql`pragma foreign_keys = off`)
    for (const [name, rows] of backup) {
      await this.query(sql`delete from ${sql.id(name)}`)
      if (rows.length)
        await this.store.db.insertInto(name).values(rows).execute()
    }
    await this.query(sql`pragma foreign_keys = on`)
    this.restart()
  }
}
