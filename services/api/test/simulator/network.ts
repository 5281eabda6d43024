import { TIMEOUT_MS } from '@mess/shared/api/client'
import { SERVER_TIME_HEADER } from '@mess/shared/api/protocol'
import { problem } from '@mess/shared/commands/refusal'

export const NETWORK_FAULTS = [
  'dropped request',
  'lost reply',
  'duplicate',
  'delay',
  'time-out',
  'Wi-Fi login page',
  '429',
  '500',
  'missed socket event',
  'dropped socket',
  'silent socket',
]

const page = (status) => ({
  status,
  headers: { 'content-type': 'text/html' },
  data: '<html><body>Please wait, or sign in</body></html>',
})

const refusal = (code) => ({
  status: problem(code).status,
  headers: { [SERVER_TIME_HEADER]: new Date().toISOString() },
  data: JSON.stringify(problem(code)),
})

const latency = ({ dice, strikes }) => {
  if (strikes('time-out')) return TIMEOUT_MS + dice.below(30_000)
  return strikes('delay') ? dice.between(500, 9000) : dice.between(5, 120)
}

/** What answers in the server's place, if anything does. */
const intercepted = ({ strikes, isDown }) => {
  if (isDown) return page(502)
  if (strikes('Wi-Fi login page')) return page(200)
  if (strikes('429')) return refusal('too_fast')
  return strikes('500') ? refusal('server_error') : null
}

/** An axios adapter whose requests cross the simulated network. */
export const adapterFor = (world, tab) => (config) =>
  new Promise((resolve, reject) => {
    const { time, dice, strikes } = world
    const request = {
      method: config.method.toUpperCase(),
      url: config.url,
      query: Object.fromEntries(new URLSearchParams(config.params)),
      headers: config.headers.toJSON(),
      payload: config.data,
    }
    const failAfter = (ms) => tab.after(ms, () => reject(new Error('Network')))
    if (!tab.isRunning) return
    tab.requests.push(request)
    if (tab.device.isOffline) return void failAfter(5)
    const cancelTimeOut = failAfter(config.timeout)
    if (strikes('dropped request')) return

    time.after(latency(world), async () => {
      const reply = intercepted(world) ?? (await world.deliver(request, tab))
      if (strikes('lost reply') || tab.device.isOffline) return
      tab.after(latency(world) + (reply.lateByMs ?? 0), () => {
        cancelTimeOut()
        resolve(reply)
      })
    })
    if (!strikes('duplicate')) return
    time.after(dice.pick([10, 200, 40_000]), async () => {
      if (!world.isDown) await world.deliver(request, tab)
    })
  })

/** A socket keeps its order, but it can miss a message, close or fall silent. */
export const openSocket = (world, tab, listener) => {
  const { time, dice, strikes } = world
  const [up, down] = [time.lane(), time.lane()]
  let far = null
  let isSilent = false
  const carry = (lane, task) =>
    lane(dice.between(5, 120), () => {
      isSilent ||= tab.device.isOffline
      if (!isSilent) task()
    })
  const toPhone = (task) => carry(down, () => tab.isRunning && task())
  const hangUp = () => carry(up, () => far?.close())

  up(dice.between(5, 120), () => {
    if (world.isDown || tab.device.isOffline)
      return void tab.after(5, listener.onClose)
    const send = (text) => {
      if (strikes('dropped socket')) return far.terminate()
      isSilent ||= strikes('silent socket')
      if (!strikes('missed socket event'))
        toPhone(() => listener.onMessage(text))
    }
    const ping = () => toPhone(() => carry(up, () => far.emit('pong')))
    far = world.server.accept({ send, ping }, (error) => world.crashed(error))
    far.on('close', () => toPhone(listener.onClose))
    toPhone(listener.onOpen)
  })
  return {
    send: (text) => carry(up, () => far?.emit('message', text)),
    close: hangUp,
  }
}
