import { pathParameters, type Call } from '../commands/define'
import { commandOf } from '../commands/registry'
import type { Instant } from '../ledger/dates'
import type { Client } from './client'
import { housePath } from './houses'
import { KEY_HEADER, MADE_AT_HEADER, type Reply } from './protocol'

export interface Envelope extends Call {
  id: string
  houseId: string
  madeAt: Instant
}

/** Sends a command to its REST route: path fields in the path, the rest beside. */
export const sendCommand = (
  client: Client,
  { id, houseId, madeAt, name, input }: Envelope,
): Promise<Reply> => {
  const { method, path } = commandOf(name)
  const inPath = pathParameters(path)
  const rest = Object.fromEntries(
    Object.entries(input).filter(([key]) => !inPath.includes(key)),
  )
  const filled = path.replace(/:(\w+)/g, (_, key: string) =>
    encodeURIComponent(String(input[key])),
  )
  return client.request({
    method,
    url: housePath(houseId) + filled,
    headers: { [KEY_HEADER]: id, [MADE_AT_HEADER]: madeAt },
    [method === 'DELETE' ? 'params' : 'data']: rest,
  })
}
