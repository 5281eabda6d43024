import { createClient } from '@mess/shared/api/client'
import { SyncEngine } from '@mess/shared/sync/engine'
import { adapterFor, openSocket } from './network'

const SERVER_ADDRESS = 'http://mess.test'

/** One run of the app: the real engine, wired as the app wires it. */
class Tab {
  isRunning = true
  isSignedIn = true
  requests = []

  constructor(world, device) {
    this.world = world
    this.device = device
    const { session } = device
    const client = createClient({
      server: SERVER_ADDRESS,
      token: session.token,
      adapter: adapterFor(world, this),
      onUnauthenticated: () => this.signOut(),
    })
    this.engine = new SyncEngine({
      server: SERVER_ADDRESS,
      session,
      client,
      ports: {
        storage: device.disk.portFor(this),
        clock: {
          now: () => world.time.now() + device.skew,
          after: (delayMs, task) => this.after(delayMs, task),
        },
        newId: world.dice.uuid,
        random: () => world.dice.below(1000) / 1000,
        openSocket: (listener) => openSocket(world, this, listener),
      },
      onState: (state) => device.see(state),
    })
    if (device.opensHouse) world.watch(this.engine.open(world.houseId))
  }

  get state() {
    return this.engine.state
  }

  after(delayMs, task) {
    return this.world.time.after(delayMs, () => {
      if (this.isRunning) task()
    })
  }

  wake() {
    this.world.watch(this.engine.wake())
  }

  signOut() {
    if (!this.isSignedIn) return
    this.isSignedIn = false
    this.device.session = null
    this.device.forget()
    this.world.watch(this.engine.stop({ forget: true }))
  }

  /** With no chance to save anything. */
  kill() {
    this.isRunning = false
  }
}

/** One user on one phone or browser. */
export class Device {
  isOffline = false
  skew = 0
  /** False leaves the app on its list of houses. */
  opensHouse = true
  session = null
  launched = []
  everRefused = new Set()
  /** Each notice of a restore that it has shown. */
  notices = new Set()
  /** When it last had reason to clear its cache, which is all that remembers a lost history. */
  forgotAt = -1

  constructor(world, user, disk) {
    Object.assign(this, { world, user, disk })
    this.name = `${user.displayName}'s phone ${world.devices.length + 1}`
    disk.watchers.add((writer, key) => this.hearOf(writer, key))
  }

  get tabs() {
    return this.launched.filter((tab) => tab.isRunning && tab.isSignedIn)
  }

  async launch() {
    this.session ??= await this.world.server.signIn(this.user)
    const tab = new Tab(this.world, this)
    this.launched.push(tab)
    return tab
  }

  restart() {
    for (const tab of this.launched) tab.kill()
    return this.launch()
  }

  hearOf(writer, key) {
    if (!key.startsWith('outbox|') || writer.device !== this) return
    for (const tab of this.tabs) {
      if (tab === writer || tab.isDueToWake) continue
      tab.isDueToWake = true
      tab.after(this.world.dice.pick([20, 300, 5000]), () => {
        tab.isDueToWake = false
        tab.wake()
      })
    }
  }

  see({ status, dropped, notSaved }) {
    for (const { id } of notSaved) this.everRefused.add(id)
    if (status === 'gone') this.forget()
    if (dropped) this.notices.add(dropped)
  }

  forget() {
    this.forgotAt = this.world.time.elapsed
  }
}
