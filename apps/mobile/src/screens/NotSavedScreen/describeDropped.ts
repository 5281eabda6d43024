import type { Dropped } from '@mess/shared/sync/dropped'
import {
  describeCell,
  describeEntry,
  type Description,
  type Wording,
} from './describe'

export const describeDropped = (
  known: Wording,
  dropped: Dropped,
): Description[] => {
  const wording = { ...known, names: { ...dropped.members, ...known.names } }
  const { t, format } = wording
  const groups: Description[] = [
    {
      title: t('sync.commands.peopleAdded'),
      lines: Object.values(dropped.members),
    },
    {
      title: t('sync.dropped.reverted'),
      lines: dropped.revertedIds.map((id) => wording.names[id] ?? ''),
    },
    {
      title: t('sync.commands.meals'),
      lines: dropped.cells.map((cell) => describeCell(wording, cell)),
    },
  ]
  return [
    ...dropped.reopenedMonths.map((id) => ({
      title: t('sync.dropped.month', { month: format.month(id) }),
      lines: [],
    })),
    ...(dropped.isRateReverted
      ? [{ title: t('sync.dropped.rate'), lines: [] }]
      : []),
    ...(dropped.isHouseReverted
      ? [{ title: t('sync.dropped.house'), lines: [] }]
      : []),
    ...dropped.entries.map(({ table, row }) => {
      const written = row.version > 1 ? 'edit' : 'add'
      return describeEntry(
        wording,
        table,
        row.deleted ? 'delete' : written,
        row,
      )
    }),
    ...groups.filter(({ lines }) => lines.length),
  ]
}
