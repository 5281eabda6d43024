import { once } from 'node:events'
import { onTestFinished } from 'vitest'
import WebSocket from 'ws'

export const connect = async (url) => {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`)
  onTestFinished(() => socket.terminate())
  const messages = []
  socket.on('message', (data) => messages.push(JSON.parse(String(data))))
  await once(socket, 'open')
  return {
    socket,
    messages,
    changes: () => messages.filter(({ type }) => type === 'change'),
    isClosed: () => socket.readyState === socket.CLOSED,
  }
}

/** Joins a house's room and waits for the first answer, or for the close. */
export const listenAt = async (url, token, houseId) => {
  const line = await connect(url)
  const { socket } = line
  socket.send(JSON.stringify({ type: 'auth', token }))
  socket.send(JSON.stringify({ type: 'join', houseId }))
  await Promise.race([once(socket, 'message'), once(socket, 'close')])
  return line
}
