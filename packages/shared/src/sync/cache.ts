import { memoised, type Books, type Ledger } from '../ledger/books'
import { monthOf, type MonthId } from '../ledger/dates'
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
const CACHE_FORMAT = 2
/** Android reads no record over 2 MB, and holds 6 MB in all by default. */
const RECORD_BYTES = 2_000_000
const CLOSED_MONTHS_KEPT = 2

interface HouseRecord {
  format: number
  packed: PackedHouse
  /** Commands still in the outbox that these books already hold. */
  applied: string[]
}

/** Part of a month. `version` ties it to the rest, since they are not written atomically. */
interface MonthRecord {
  version: string
  packed: Partial<PackedLedger>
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

/** Receipts are half of a large month, which would not fit in one record. */
const keysOf = (monthId: MonthId): string[] => [monthId, `${monthId}|bazar`]

const partsOf = memoised((ledger: Ledger) => {
  const { bazar, ...rest } = packLedger(ledger)
  return [rest, { bazar }].map((part) => JSON.stringify(part))
})

const monthRecords = (
  monthId: MonthId,
  version: string,
  ledger: Ledger,
): [string, string][] =>
  keysOf(monthId).map((key, i) => [
    key,
    `{"version":${JSON.stringify(version)},"packed":${partsOf(ledger)[i]}}`,
  ])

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
        ? monthRecords(id, closedVersion(month), ledger)
        : []
    })
    .filter(fits)

/** The last confirmed books of one house: a record for it, and two a month. */
export class Cache {
  private readonly shelf: Shelf
  private readonly inTurn = createQueue()

  constructor(storage: Storage, owner: string, houseId: string) {
    this.shelf = cacheShelf(storage, owner, `${houseId}|`)
  }

  async load(): Promise<{ books: Books; applied: string[] } | null> {
    const [record] = await this.shelf.read<HouseRecord>('house')
    if (record?.format !== CACHE_FORMAT) return null
    const ledgers: Record<MonthId, PackedLedger> = {}
    for (const monthId of liveMonthIds(record.packed.months ?? [])) {
      const packed = await this.readMonth(monthId, record.packed.mark)
      if (!packed) return null
      ledgers[monthId] = packed
    }
    return {
      books: unpackBooks({ ...record.packed, ledgers }),
      applied: record.applied,
    }
  }

  private async readMonth(
    monthId: MonthId,
    version: string,
  ): Promise<PackedLedger | null> {
    const parts = await this.shelf.read<MonthRecord>(...keysOf(monthId))
    return parts.every((part) => part?.version === version)
      ? Object.assign({}, ...parts.map((part) => part?.packed))
      : null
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
      const records = liveMonthIds(Object.values(books.months)).flatMap((id) =>
        monthRecords(id, books.mark, books.ledgers[id] as Ledger),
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
    const packed = await this.readMonth(month.id, closedVersion(month))
    return packed && unpackLedger(month.id, packed)
  }

  /** Keeps a closed month, and lets go of all but the newest few. */
  saveClosed(
    month: Month,
    ledger: Ledger,
    openMonthId: MonthId,
  ): Promise<void> {
    return this.inTurn(async () => {
      const records = monthRecords(month.id, closedVersion(month), ledger)
      if (records.every(fits)) await this.shelf.write(...records)
      await this.dropOldMonths(openMonthId)
    })
  }

  private async dropOldMonths(openMonthId: MonthId): Promise<void> {
    const closed = (await this.shelf.keys()).filter((key) => key < openMonthId)
    const oldest = [...new Set(closed.map(monthOf))]
      .sort()
      .slice(0, -CLOSED_MONTHS_KEPT)
    await this.shelf.remove(oldest.flatMap(keysOf))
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
