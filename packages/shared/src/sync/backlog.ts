import type { Call } from '../commands/define'
import { commandOf } from '../commands/registry'
import { compareText } from '../ledger/books'
import type { OutboxEntry } from './outbox'

type Entries = readonly OutboxEntry[]

export const idsOf = (call: Call, kind: 'writes' | 'uses'): string[] =>
  commandOf(call.name)[kind]?.(call.input) ?? []

const inOrder = (a: OutboxEntry, b: OutboxEntry): number =>
  a.order - b.order || compareText(a.id, b.id)

/** Where `entry` is, or belongs, in a list that is in order. */
const placeIn = (list: Entries, entry: OutboxEntry): number => {
  let [low, high] = [0, list.length]
  while (low < high) {
    const middle = (low + high) >> 1
    if (inOrder(list[middle] as OutboxEntry, entry) < 0) low = middle + 1
    else high = middle
  }
  return low
}

/**
 * The outbox in memory. Its lists are kept up entry by entry, so that a tap
 * neither sorts nor searches what is already waiting.
 */
export class Backlog {
  /** What the server has not taken. Each list is replaced when it changes. */
  pending: Entries = []
  notSaved: Entries = []
  private readonly ordered: OutboxEntry[] = []
  private readonly byId = new Map<string, OutboxEntry>()
  private readonly taken = new Set<string>()
  /** For each row's id, the entries that write it. */
  private readonly writers = new Map<string, Set<OutboxEntry>>()

  get all(): Entries {
    return this.ordered
  }

  get(id: string): OutboxEntry | undefined {
    return this.byId.get(id)
  }

  writersOf(rowIds: readonly string[]): OutboxEntry[] {
    const found = rowIds.flatMap((id) => [...(this.writers.get(id) ?? [])])
    return [...new Set(found)]
  }

  put(entry: OutboxEntry): void {
    this.delete(entry.id)
    this.byId.set(entry.id, entry)
    this.ordered.splice(placeIn(this.ordered, entry), 0, entry)
    for (const id of idsOf(entry, 'writes'))
      this.writers.set(id, (this.writers.get(id) ?? new Set()).add(entry))
    this.list(entry, !this.taken.has(entry.id))
  }

  delete(id: string): void {
    const entry = this.byId.get(id)
    if (!entry) return
    this.byId.delete(id)
    this.ordered.splice(placeIn(this.ordered, entry), 1)
    for (const rowId of idsOf(entry, 'writes')) {
      const writers = this.writers.get(rowId)
      writers?.delete(entry)
      if (!writers?.size) this.writers.delete(rowId)
    }
    this.list(entry, false)
  }

  /** Holds `entries` and no others. Those that are unchanged keep their identity. */
  replaceAll(entries: Entries): void {
    const kept = new Set(entries.map(({ id }) => id))
    for (const id of [...this.byId.keys()]) if (!kept.has(id)) this.delete(id)
    for (const entry of [...entries].sort(inOrder)) {
      const known = this.byId.get(entry.id)
      const isSame =
        known?.order === entry.order &&
        known.refusal?.code === entry.refusal?.code
      if (!isSame) this.put(entry)
    }
  }

  /** An entry that the server has taken is in neither list. */
  setTaken(id: string, isTaken: boolean): void {
    if (isTaken) this.taken.add(id)
    else this.taken.delete(id)
    const entry = this.byId.get(id)
    if (entry) this.list(entry, !isTaken)
  }

  private list(entry: OutboxEntry, isListed: boolean): void {
    const name = entry.refusal ? 'notSaved' : 'pending'
    const place = placeIn(this[name], entry)
    if ((this[name][place] === entry) === isListed) return
    const next = this[name].slice()
    if (isListed) next.splice(place, 0, entry)
    else next.splice(place, 1)
    this[name] = next
  }
}
