import { memoised, type Books, type Ledger } from '../ledger/books'
import type { MonthId } from '../ledger/dates'
import { liveMonthIds } from '../ledger/months'
import {
  packHouse,
  packLedger,
  unpackBooks,
  unpackLedger,
  type PackedHouse,
  type PackedLedger,
} from '../ledger/packing'
import type { Month } from '../ledger/rows'
import type { Storage } from './ports'
import { Shelf, createQueue } from './shelf'

/** Raise this when a cached shape changes: older records are then fetched afresh. */
const CACHE_FORMAT = 1
/** Android reads no record over 2 MB, and holds 6 MB in all by default. */
const RECORD_BYTES = 2_000_000
const CLOSED_MONTHS_KEPT = 2

interface HouseRecord {
  format: number
  packed: PackedHouse
  /** Commands still in the outbox that these books already hold. */
  applied: string[]
}

/** `version` ties it to its house record, since the two are not written atomically. */
interface MonthRecord {
  version: string
  packed: PackedLedger
}

/** A cache can be fetched again and other records cannot, so caches make room. */
export const writeMakingRoom = (
  storage: Storage,
  write: () => Promise<void>,
): Promise<void> =>
  write().catch(() => new Shelf(storage, 'cache|').clear().then(write))

export const cacheShelf = (
  storage: Storage,
  owner: string,
  within = '',
): Shelf => new Shelf(storage, `cache|${owner}${within}`)

const ledgerJson = memoised((ledger: Ledger) =>
  JSON.stringify(packLedger(ledger)),
)

const monthRecord = (
  monthId: MonthId,
  version: string,
  ledger: Ledger,
): [string, string] => [
  monthId,
  `{"version":${JSON.stringify(version)},"packed":${ledgerJson(ledger)}}`,
]

const closedVersion = ({ closedAt }: Month): string =>
  `${CACHE_FORMAT} ${closedAt}`

/** A character beyond ASCII takes at most three bytes. */
const fits = ([, json]: [string, string]): boolean =>
  json.length + 2 * (json.match(/[^\0-\x7f]/g)?.length ?? 0) <= RECORD_BYTES

/** Kept, since a restored backup may open them again without their last entries. */
const closedSince = (books: Books, wasOpen: MonthId = ''): [string, string][] =>
  Object.entries(books.ledgers)
    .flatMap(([id, ledger]) => {
      const month = books.months[id]
      return month?.status === 'closed' && id >= wasOpen
        ? [monthRecord(id, closedVersion(month), ledger)]
        : []
    })
    .filter(fits)

/** The last confirmed books of one house: a record for it, and one a month. */
export class Cache {
  private readonly shelf: Shelf
  private readonly inTurn = createQueue()

  constructor(storage: Storage, owner: string, houseId: string) {
    this.shelf = cacheShelf(storage, owner, `${houseId}|`)
  }

  async load(): Promise<{ books: Books; applied: string[] } | null> {
    const [record] = await this.shelf.read<HouseRecord>('house')
    if (record?.format !== CACHE_FORMAT) return null
    const monthIds = liveMonthIds(record.packed.months ?? [])
    const months = await this.shelf.read<MonthRecord>(...monthIds)
    const ledgers: Record<MonthId, PackedLedger> = {}
    for (const [i, monthId] of monthIds.entries()) {
      const month = months[i]
      if (month?.version !== record.packed.mark) return null
      ledgers[monthId] = month.packed
    }
    return {
      books: unpackBooks({ ...record.packed, ledgers }),
      applied: record.applied,
    }
  }

  /** Afterwards the cache is at least as new as `books`, or else it is empty. */
  save(books: Books, applied: string[]): Promise<void> {
    return this.inTurn(async () => {
      const [stored] = await this.shelf.read<HouseRecord>('house')
      const otherTabIsAhead =
        stored?.format === CACHE_FORMAT && stored.packed.seq > books.seq
      if (otherTabIsAhead) return
      const house: HouseRecord = {
        format: CACHE_FORMAT,
        packed: packHouse(books),
        applied,
      }
      const records = liveMonthIds(Object.values(books.months)).map((id) =>
        monthRecord(id, books.mark, books.ledgers[id] as Ledger),
      )
      records.push(['house', JSON.stringify(house)])
      if (!records.every(fits)) return this.shelf.clear()
      const justClosed = closedSince(books, stored?.packed.house.currentMonthId)
      await this.shelf
        .write(...justClosed, ...records)
        .catch(() => this.shelf.clear())
      if (justClosed.length)
        await this.dropOldMonths(books.house.currentMonthId)
    })
  }

  async loadClosed(month: Month): Promise<Ledger | null> {
    const [record] = await this.shelf.read<MonthRecord>(month.id)
    return record?.version === closedVersion(month)
      ? unpackLedger(month.id, record.packed)
      : null
  }

  /** Keeps a closed month, and lets go of all but the newest few. */
  saveClosed(
    month: Month,
    ledger: Ledger,
    openMonthId: MonthId,
  ): Promise<void> {
    return this.inTurn(async () => {
      const record = monthRecord(month.id, closedVersion(month), ledger)
      if (fits(record)) await this.shelf.write(record)
      await this.dropOldMonths(openMonthId)
    })
  }

  private async dropOldMonths(openMonthId: MonthId): Promise<void> {
    const closed = (await this.shelf.keys()).filter((key) => key < openMonthId)
    await this.shelf.remove(closed.sort().slice(0, -CLOSED_MONTHS_KEPT))
  }

  /** Nothing is cleared, or saved over, until `first` has settled. */
  clear(first?: Promise<void>): Promise<void> {
    const ready = first?.catch(() => {})
    return this.inTurn(async () => {
      await ready
      await this.shelf.clear()
    })
  }
}
