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
    /** Cuts the line just after a statement that holds this text has passed. */
    cutAfter: null,
    cut: () => {
      relay.isDown = true
      for (const socket of sockets) socket.destroy()
    },
  }
  const server = createServer((near) => {
    if (relay.isDown) return near.destroy()
    const far = connect(target, '127.0.0.1')
    sockets.add(near)
    near.on('error', () => {}).on('close', () => far.end())
    far.on('error', () => {}).on('close', () => near.destroy())
    far.pipe(near)
    near.on('data', (data) => {
      far.write(data)
      if (relay.cutAfter && data.includes(relay.cutAfter)) relay.cut()
    })
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  onTestFinished(() => void server.close())
  url.port = String(server.address().port)
  return Object.assign(relay, {
    url: url.href,
    mend: () => Object.assign(relay, { isDown: false, cutAfter: null }),
  })
}
