import type { User } from '../api/protocol'
import type { Storage } from './ports'
import { Shelf, outboxShelf, ownerPrefix } from './shelf'

/**
 * A restored backup can lack an account. When its email signs up again on this
 * phone, the new account takes over the unsent entries, which nobody else can.
 */
export const inheritOutbox = async (
  storage: Storage,
  server: string,
  { id, email, authProvider }: User,
): Promise<void> => {
  const accounts = new Shelf(storage, `account|${server}|${authProvider}|`)
  const [formerId] = await accounts.read<string>(email)
  if (formerId && formerId !== id) {
    const former = outboxShelf(storage, ownerPrefix(server, formerId))
    const own = outboxShelf(storage, ownerPrefix(server, id))
    for (const key of await former.keys()) {
      const [entry] = await former.read(key)
      if (entry) await own.write([key, JSON.stringify(entry)])
      await former.remove([key])
    }
  }
  await accounts.write([email, JSON.stringify(id)])
}
