import type { Ports } from '@mess/shared/sync/ports'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { newId } from './ids'

export const phonePorts = (server: string): Ports => ({
  storage: AsyncStorage,
  newId,
  random: Math.random,
  clock: {
    now: Date.now,
    after: (delayMs, task) => {
      const timer = setTimeout(task, delayMs)
      return () => clearTimeout(timer)
    },
  },
  openSocket: (listener) => {
    const socket = new WebSocket(`${server.replace(/^http/, 'ws')}/ws`)
    socket.onopen = () => listener.onOpen()
    socket.onmessage = ({ data }) => listener.onMessage(String(data))
    socket.onclose = () => listener.onClose()
    return socket
  },
})
