// Every command that a phone showed as saved must be accounted for.
import assert from 'node:assert/strict'
import { commandOf } from '@mess/shared/commands/registry'
import { cellId } from '@mess/shared/ledger/meals'
import { ENTRY_TABLES } from '@mess/shared/ledger/rows'
import { BURST_MS } from '@mess/shared/sync/author'

const burstKeyOf = ({ name, input }) => commandOf(name).burstKey?.(input)

const isMergedIntoNextTap = ({ made }, command) =>
  burstKeyOf(command) !== undefined &&
  made
    .slice(made.indexOf(command) + 1)
    .some(
      (next) =>
        next.isSaved &&
        next.tab === command.tab &&
        next.at - command.at <= BURST_MS &&
        burstKeyOf(next) === burstKeyOf(command),
    )

/** The money entries of a lost change that are neither on the server nor were deleted. */
const missingEntries = (world, { books }, { rows }) => {
  const deleted = [...world.answers.values()]
    .flatMap((answers) => [...answers.values()])
    .flatMap((change) => ENTRY_TABLES.flatMap((t) => change.rows[t] ?? []))
    .filter((row) => row.deleted)
  return ENTRY_TABLES.flatMap((table) =>
    (rows[table] ?? []).filter(
      ({ id, monthId, kind }) =>
        kind !== 'carryForward' &&
        !books.ledgers[monthId]?.[table][id] &&
        !deleted.some((row) => row.id === id),
    ),
  )
}

const fateAfterRestore = (world, truth, { tab: { device }, at }, change) => {
  const notices = [...device.notices]
  const isNamed = ({ id, monthId }) =>
    notices.some(
      ({ entries, reopenedMonths }) =>
        entries.some(({ row }) => row.id === id) ||
        reopenedMonths.includes(monthId),
    )
  if (notices.length && missingEntries(world, truth, change).every(isNamed))
    return 'dropped by a restore, and reported'
  if (Math.max(device.forgotAt, device.disk.lastFullAt) >= at)
    return 'dropped by a restore after its phone had cleared its cache'
}

export const checkNothingTwice = ({ answers }, { marks }) => {
  for (const [key, changes] of answers) {
    const applied = [...changes.keys()].filter((mark) => marks.has(mark))
    assert.ok(applied.length < 2, `${key} was applied twice`)
  }
}

const fateOf = (world, truth, command) => {
  const { id, name, tab } = command
  const answers = [...(world.answers.get(id)?.values() ?? [])]
  const applied = answers.filter(({ mark }) => truth.marks.has(mark))
  const isListed = tab.device.tabs[0].state.notSaved.some((e) => e.id === id)
  assert.ok(
    !(applied.length && isListed),
    `${name} ${id} was applied, yet is in "Not saved"`,
  )
  if (!command.isSaved) return 'never shown as saved'
  if (applied[0]?.rows.meals?.length === 0) return 'superseded in its cells'
  if (applied.length) return 'applied once'
  if (isListed) return 'in "Not saved"'
  if (command.isDiscarded) return 'discarded from "Not saved"'
  if (isMergedIntoNextTap(world, command)) return 'superseded by the next tap'
  return answers.length && fateAfterRestore(world, truth, command, answers[0])
}

export const checkCommands = (world, truth) => {
  checkNothingTwice(world, truth)
  for (const command of world.made) {
    const { name, id, tab, upheaval } = command
    const fate = fateOf(world, truth, command)
    assert.ok(fate, `${name} ${id} of ${tab.device.name} was lost`)
    world.count('commands')
    world.count(`fate: ${fate}`)
    if (fate !== 'applied once') continue
    world.count(`applied: ${name}`)
    if (upheaval) world.count(`fault: ${upheaval}`)
  }
}

/**
 * One tab's commands arrive in the order made, and however its clock jumps, a
 * count typed on it never loses to one typed on it earlier.
 */
export const checkOrder = (world, { log }) => {
  // What a restore drops is sent again, behind what came after it.
  if (world.counts['fault: restored backup']) return
  const inTurn = world.made.filter(
    (command) =>
      commandOf(command.name).offline &&
      command.isSaved &&
      !command.tab.device.everRefused.has(command.id) &&
      !isMergedIntoNextTap(world, command),
  )
  const lastOf = new Map()
  const typedOn = new Map()
  for (const { commandId, rows } of log) {
    const command = inTurn.find(({ id }) => id === commandId)
    if (command) {
      const { tab, name, input } = command
      const place = inTurn.indexOf(command)
      assert.ok(!(lastOf.get(tab) > place), `${commandId} came out of order`)
      lastOf.set(tab, place)
      const typed = name === 'meals.set' && !input.fill ? input.cells : []
      const isOutvoted = (cell) =>
        typedOn.get(cellId(cell)) === tab &&
        !rows.meals?.some(
          (row) => row.date === cell.date && row.slot === cell.slot,
        )
      assert.ok(!typed.some(isOutvoted), `${commandId} lost to an earlier tap`)
    }
    for (const { id } of rows.meals ?? []) typedOn.set(id, command?.tab)
  }
}
