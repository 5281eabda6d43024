import type { Change, Head } from '@mess/shared/api/protocol'
import { applyRows, mergeRows, type Books } from '@mess/shared/ledger/books'
import { sumBy } from '@mess/shared/ledger/money'
import { MONTH_TABLES, type Rows } from '@mess/shared/ledger/rows'

/** Months that nobody reads for this many rows are let go. */
const MAX_UNAPPLIED = 5000
const ROWS_IN_A_PERSONS_MONTH = 100

const merged = (changes: readonly Change[]): Rows =>
  mergeRows(...changes.map(({ rows }) => rows))

const monthRowsIn = ({ rows }: Change): number =>
  1 + sumBy(MONTH_TABLES, (table) => rows[table]?.length ?? 0)

/**
 * One house at one `seq`. Its months take in changes only when they are read,
 * so a write costs the same however large they are.
 */
export class CachedHouse {
  private constructor(
    /** With no month rows. */
    readonly outline: Books,
    private whole: Books,
    private unapplied: readonly Change[],
    private unappliedRows: number,
  ) {}

  static of(books: Books): CachedHouse {
    return new CachedHouse({ ...books, ledgers: {} }, books, [], 0)
  }

  /** With whichever months have been loaded. */
  get books(): Books {
    if (this.unapplied.length) {
      const { ledgers } = applyRows(this.whole, merged(this.unapplied))
      this.whole = { ...this.outline, ledgers }
      this.unapplied = []
      this.unappliedRows = 0
    }
    return this.whole
  }

  /** About how many rows it holds. */
  get size(): number {
    const { members, months } = this.outline
    const loaded = Object.keys(this.whole.ledgers).length
    return (
      Object.keys(months).length +
      Object.keys(members).length * (1 + ROWS_IN_A_PERSONS_MONTH * loaded) +
      this.unappliedRows
    )
  }

  /** The house after `changes`, if those are the next ones. */
  after(changes: readonly Change[]): CachedHouse | undefined {
    if (changes[0]?.previous !== this.outline.mark) return undefined
    const { seq, mark } = changes.at(-1) as Head
    const moved = applyRows(this.outline, merged(changes))
    const outline = { ...moved, seq, mark, ledgers: {} }
    const rows = this.unappliedRows + sumBy(changes, monthRowsIn)
    const hasMonths = Object.keys(this.whole.ledgers).length > 0
    return hasMonths && rows <= MAX_UNAPPLIED
      ? new CachedHouse(
          outline,
          this.whole,
          [...this.unapplied, ...changes],
          rows,
        )
      : CachedHouse.of(outline)
  }
}
