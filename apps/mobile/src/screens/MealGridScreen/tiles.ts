import type { CellAddress } from '@mess/shared/ledger/meals'
import type { Colors } from '../../theme/colors'

export interface CellActions {
  onTap(at: CellAddress): void
  onHold(at: CellAddress): void
}

type Tile = Partial<Record<'surface' | 'edge', keyof Colors>> & {
  tone: keyof Colors
}

/** What the native and web cells both take. */
export interface CellProps extends CellAddress, CellActions {
  label: string
  /** What a screen reader calls the long press. */
  holdLabel: string
  /** Null for an empty cell. */
  text: string | null
  tile: Tile
  /** Set while the server has yet to take the count. */
  pendingText?: string
}

export const HOLD_MS = 400

const TILES = {
  empty: { edge: 'separator', tone: 'muted' },
  bare: { tone: 'muted' },
  zero: { surface: 'fill', tone: 'muted' },
  eaten: { surface: 'accentTint', tone: 'accentText' },
  eatenBefore: { surface: 'fill', tone: 'text' },
} satisfies Record<string, Tile>

export const tileFor = (
  count: number | null,
  isLocked: boolean,
  isClosed: boolean,
): Tile => {
  if (count) return isClosed ? TILES.eatenBefore : TILES.eaten
  if (count === 0 && !isClosed) return TILES.zero
  return isLocked ? TILES.bare : TILES.empty
}

export const paintOf = (
  { surface, edge }: Tile,
  colors: Colors,
): { backgroundColor?: string; borderColor?: string } => ({
  ...(surface && { backgroundColor: colors[surface] }),
  ...(edge && { borderColor: colors[edge] }),
})
