import type { Storage } from './ports'

/** Everything that one user of one server keeps on this phone starts with this. */
export const ownerPrefix = (server: string, userId: string): string =>
  `${server}|${userId}|`

/** The keys of a storage that start with a prefix. */
export class Shelf {
  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
  ) {}

  private full = (key: string): string => this.prefix + key

  async keys(): Promise<string[]> {
    const all = await this.storage.getAllKeys()
    return all
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length))
  }

  /** Values in the order of `keys`; undefined where one is missing or unreadable. */
  async read<Value>(...keys: string[]): Promise<(Value | undefined)[]> {
    if (!keys.length) return []
    const found = new Map(await this.storage.multiGet(keys.map(this.full)))
    return keys.map((key) => {
      try {
        return JSON.parse(found.get(this.full(key)) ?? '') as Value
      } catch {
        return undefined
      }
    })
  }

  write(...records: [key: string, json: string][]): Promise<void> {
    return this.storage.multiSet(
      records.map(([key, json]) => [this.full(key), json]),
    )
  }

  async remove(keys: string[]): Promise<void> {
    if (keys.length) await this.storage.multiRemove(keys.map(this.full))
  }

  async clear(): Promise<void> {
    await this.remove(await this.keys())
  }
}

export const outboxShelf = (storage: Storage, owner: string): Shelf =>
  new Shelf(storage, `outbox|${owner}`)

/** Runs tasks one after another, in the order given. */
export const createQueue = () => {
  let last: Promise<unknown> = Promise.resolve()
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = last.then(task)
    last = result.catch(() => {})
    return result
  }
}
