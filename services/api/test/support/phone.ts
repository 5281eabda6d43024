import { randomUUID } from 'node:crypto'
import { createClient } from '@mess/shared/api/client'
import { Refusal } from '@mess/shared/commands/refusal'
import { SyncEngine } from '@mess/shared/sync/engine'
import { expect, onTestFinished } from 'vitest'
import WebSocket from 'ws'
import { eventually } from './world'

const memoryStorage = () => {
  const records = new Map()
  return {
    getAllKeys: async () => [...records.keys()],
    multiGet: async (keys) =>
      keys.map((key) => [key, records.get(key) ?? null]),
    multiSet: async (pairs) =>
      pairs.forEach(([key, value]) => records.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => records.delete(key)),
  }
}

const clock = {
  now: () => Date.now(),
  after: (delayMs, task) => {
    const timer = setTimeout(task, delayMs)
    return () => clearTimeout(timer)
  },
}

/** The real sync engine, on a storage that outlives it and a network that can fail. */
class Phone {
  storage = memoryStorage()
  sockets = new Set()
  /** `up`, `down`, or `deaf`: writes reach the server and nothing comes back. */
  network = 'up'

  constructor(server, { token, user }, houseId) {
    this.server = server
    this.session = { token, user }
    this.houseId = houseId
  }

  get state() {
    return this.engine.state
  }

  async launch() {
    const { server, session, storage } = this
    const real = createClient({ server, token: session.token })
    const request = async (config) => {
      const { network } = this
      const reply = network === 'down' ? null : await real.request(config)
      if (network !== 'up') throw new Refusal('unreachable')
      return reply
    }
    this.engine = new SyncEngine({
      server,
      session,
      client: { ...real, request },
      ports: {
        storage,
        clock,
        newId: randomUUID,
        random: () => 0,
        openSocket: (listener) => this.openSocket(listener),
      },
      onState: () => {},
    })
    await this.engine.open(this.houseId)
    await eventually(() => expect(this.state.status).toBe('ready'))
  }

  openSocket({ onOpen, onMessage, onClose }) {
    if (this.network !== 'up') {
      return { send: () => {}, close: clock.after(0, onClose) }
    }
    const socket = new WebSocket(`${this.server.replace('http', 'ws')}/ws`)
    this.sockets.add(socket)
    return socket
      .on('open', onOpen)
      .on('message', (data) => this.network === 'up' && onMessage(String(data)))
      .on('error', onClose)
      .on('close', onClose)
  }

  /** As when the app is killed: it gets no chance to save anything. */
  async restart() {
    await this.engine.stop()
    await this.launch()
  }

  disconnect(network = 'down') {
    this.network = network
    for (const socket of this.sockets) socket.terminate()
    this.sockets.clear()
  }

  async reconnect() {
    this.network = 'up'
    await this.engine.wake()
    await this.synced()
  }

  synced() {
    return eventually(() => expect(this.state.pending).toEqual([]))
  }
}

/** A phone that has the house open and cached. */
export const openPhone = async (server, session, houseId) => {
  const phone = new Phone(server, session, houseId)
  onTestFinished(() => phone.engine.stop())
  await phone.launch()
  await phone.engine.rest()
  return phone
}
