import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { onTestFinished } from 'vitest'

/** A line to the test's own PostgreSQL that can be cut. */
export const relayTo = async (databaseUrl) => {
  const url = new URL(databaseUrl)
  const target = Number(url.port)
  const sockets = new Set()
  const relay = {
    isDown: false,
    /** Given a packet, how many of its bytes pass before the line is cut, or -1. */
    cutAt: () => -1,
    cut: () => {
      relay.isDown = true
      for (const socket of sockets) socket.destroy()
    },
  }
  const server = createServer((near) => {
    if (relay.isDown) return near.destroy()
    const far = connect(target, '127.0.0.1')
    sockets.add(near)
    near.on('error', () => {}).on('close', () => far.end().resume())
    far.on('error', () => {}).on('close', () => near.destroy())
    far.pipe(near)
    near.on('data', (data) => {
      const at = relay.cutAt(data)
      far.write(at < 0 ? data : data.subarray(0, at))
      if (at >= 0) relay.cut()
    })
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  onTestFinished(() => void server.close())
  url.port = String(server.address().port)
  return Object.assign(relay, {
    url: url.href,
    mend: () => Object.assign(relay, { isDown: false, cutAt: () => -1 }),
  })
}
