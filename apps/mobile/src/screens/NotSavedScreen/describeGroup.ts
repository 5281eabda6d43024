import type { Call } from '@mess/shared/commands/define'
import type { CellWrite } from '@mess/shared/commands/meals'
import { cellId } from '@mess/shared/ledger/meals'
import type { RefusedGroup } from '@mess/shared/refused/groups'
import { line, type Description, type Wording } from './describe'
import { describeCall } from './describeCall'

const isMeals = ({ name }: Call): boolean => name === 'meals.set'

/** Meals are told as one list, with the last count of each cell. */
export const describeCalls = (
  wording: Wording,
  calls: readonly Call[],
): Description[] => {
  const written = calls
    .filter(isMeals)
    .flatMap(({ input }) => input.cells as CellWrite[])
  const cells = [...new Map(written.map((c) => [cellId(c), c])).values()]
  return [
    ...calls.filter((call) => !isMeals(call)),
    ...(cells.length ? [{ name: 'meals.set', input: { cells } }] : []),
  ].map((call) => describeCall(wording, call))
}

/** A message for the manager, with nothing left out. */
export const messageOf = (
  wording: Wording,
  { causes, dependants }: RefusedGroup,
): string => {
  const { t, format } = wording
  const parts = describeCalls(wording, [...causes, ...dependants]).map(
    ({ title, amount, lines }) =>
      [
        line(title, amount !== undefined && format.money(amount)),
        ...lines,
      ].join('\n'),
  )
  return [t('sync.message'), ...parts].join('\n\n')
}
