import { getRandomValues } from 'expo-crypto'
import { v4 } from 'uuid'

/** Not `randomUUID`: a page on plain HTTP, as on a flat's Wi-Fi, has none. */
export const newId = (): string =>
  v4({ random: getRandomValues(new Uint8Array(16)) })
