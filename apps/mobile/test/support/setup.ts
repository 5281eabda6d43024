// Stand-ins for the native modules, which have nothing to run on under jest.
import 'react-native-gesture-handler/jestSetup'
import { configure } from '@testing-library/react-native'

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}))
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}))
jest.mock('expo-secure-store', () => {
  const kept = new Map()
  return {
    getItemAsync: async (key) => kept.get(key) ?? null,
    setItemAsync: async (key, value) => void kept.set(key, value),
    deleteItemAsync: async (key) => void kept.delete(key),
  }
})
jest.mock('expo-notifications', () => require('./notifications'))

// Nothing leaves the process: requests go to `network.ts`, sockets to `socket.ts`.
jest.mock('@mess/shared/api/client', () => {
  const actual = jest.requireActual('@mess/shared/api/client')
  const { adapter } = require('./network')
  return {
    ...actual,
    createClient: (options) => actual.createClient({ ...options, adapter }),
  }
})
globalThis.WebSocket = require('./socket').ScriptedSocket

configure({ asyncUtilTimeout: 20_000 })
