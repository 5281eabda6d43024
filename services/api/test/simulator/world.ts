import { KEY_HEADER } from '@mess/shared/api/protocol'
import { Refusal } from '@mess/shared/commands/refusal'
import { Device } from './device'
import { diceOf } from './dice'
import { Disk } from './disk'
import { takeOverGlobals } from './globals'
import { Server } from './server'
import { VirtualTime } from './time'

/** Noon in Dhaka, two days before the month ends. */
const START = Date.parse('2026-03-30T06:00:00Z')

let started

/** One server for the process, set up the same whichever seed comes first. */
const sharedServer = () =>
  (started ??= (async () => {
    const giveBack = takeOverGlobals(new VirtualTime(START), diceOf('set-up'))
    return Server.start().finally(giveBack)
  })())

/** One house, its server and its phones, and a record of what befell them. */
class World {
  time = new VirtualTime(START)
  devices = []
  /** How likely each fault is, each time that it could happen. */
  odds = {}
  counts = {}
  trace = []
  crashes = []
  isDown = false
  /** Every command that a phone made, in order. */
  made = []
  /** The changes that the server has answered each key with, by their marks. */
  answers = new Map()
  /** Each month as it was at the moment that it closed. */
  closings = new Map()

  constructor(server, seed, tamper) {
    this.server = server
    this.dice = diceOf(seed)
    this.handle = tamper((request) => server.handle(request), this)
  }

  count(kind) {
    this.counts[kind] = (this.counts[kind] ?? 0) + 1
  }

  note(...words) {
    this.trace.push(`${this.time.elapsed} ms: ${words.join(' ')}`)
  }

  strikes = (fault) => {
    if (!this.odds[fault] || !this.dice.chance(this.odds[fault])) return false
    this.count(`fault: ${fault}`)
    return true
  }

  crashed(error) {
    this.crashes.push(error)
  }

  /** A refusal is the app's to show; anything else is a fault of the code. */
  watch(promise) {
    return promise.catch((error) => {
      if (!(error instanceof Refusal)) this.crashed(error)
    })
  }

  async foundHouse(settings = {}) {
    const { server, dice } = this
    await server.restore(server.blank)
    const sessions = []
    for (const user of server.users) sessions.push(await server.signIn(user))
    const post = (session, url, payload) =>
      server.call(session, 'POST', url, { payload, key: dice.uuid() })
    const { id, code } = await post(sessions[0], '/houses', {
      name: 'Mess 3B',
      currency: '৳',
      pricingMode: 'fixed',
      fixedRate: 4555,
      timeZone: 'Asia/Dhaka',
      ...settings,
    })
    for (const session of sessions.slice(1))
      await post(session, '/houses/join', { code })
    this.houseId = id
    // The founder never leaves, so this session can always read the house.
    this.auditor = sessions[0]
  }

  read(path) {
    return this.server.call(this.auditor, 'GET', this.pathOf(path))
  }

  write(method, path, payload) {
    const key = this.dice.uuid()
    return this.server.call(this.auditor, method, this.pathOf(path), {
      payload,
      key,
    })
  }

  pathOf(path) {
    return `/houses/${this.houseId}${path}`
  }

  async readMonth(id) {
    const { month, ledger } = await this.read(`/months/${id}`)
    const { seq: _seq, ...figures } = await this.read(`/months/${id}/balances`)
    return { month, ledger, figures }
  }

  async addDevice(user, disk = new Disk(this)) {
    const device = new Device(this, user, disk)
    this.devices.push(device)
    await device.launch()
    return device
  }

  /** Hands a phone's request to the server, and notes what came of it. */
  async deliver(request, tab) {
    const reply = await this.handle(request)
    const key = request.headers[KEY_HEADER]
    const { method, url, query } = request
    const { change, code } = JSON.parse(reply.data)
    const what = [method, url.slice(this.pathOf('').length), key, query.since]
    this.note(tab.device.name, ...what, '→', reply.status, code ?? change?.seq)
    this.count('requests')
    if (reply.status >= 500) this.crashed(new Error(`${url}: ${reply.data}`))
    if (!change) return reply
    if (change.rows.months?.[0]?.status === 'waiting')
      this.count('fault: waiting month')

    const answers = this.answers.get(key) ?? new Map()
    this.answers.set(key, answers.set(change.mark, change))
    const closed = change.rows.months?.find(({ closedAt }) => closedAt)
    if (closed && !this.closings.has(change.mark)) {
      this.closings.set(change.mark, await this.readMonth(closed.id))
      this.count('months closed')
    }
    return reply
  }
}

/**
 * Runs `story` in a world of its own. `tamper` wraps the server's side of every
 * request, which is how a test breaks the server without changing it.
 */
export const inWorld = async (seed, story, tamper = (handle) => handle) => {
  const world = new World(await sharedServer(), seed, tamper)
  const giveBack = takeOverGlobals(world.time, world.dice)
  const onRejection = (error) => world.crashed(error)
  process.on('unhandledRejection', onRejection)
  try {
    return await story(world)
  } finally {
    world.server.restart()
    process.off('unhandledRejection', onRejection)
    giveBack()
  }
}
