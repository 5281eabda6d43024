// What people do on their phones.
import { KEY_HEADER } from '@mess/shared/api/protocol'
import { mealCalls } from '@mess/shared/commands/meals'
import { commandOf } from '@mess/shared/commands/registry'
import { OFFLINE, UPHEAVALS, cellIn, sceneOf } from './workload'

/** How many commands someone tries before one is theirs to make. */
const TRIES = 6

const sceneOn = (world, tab) => {
  const { books } = tab.state
  const { id } = tab.device.user
  const scene = books && sceneOf(world.dice, books, id, tab.engine.now())
  return scene?.me ? scene : null
}

/** Does something that makes commands, and records them. False if it made none. */
const act = (world, tab, action, about = {}) => {
  const before = new Set(tab.state.pending)
  const done = action()
  const records = tab.state.pending
    .filter((entry) => !before.has(entry))
    .map((entry) => ({ ...entry, ...about, tab, at: world.time.elapsed }))
  for (const record of records) {
    world.made.push(record)
    const { name, id, input } = record
    world.note(tab.device.name, 'makes', name, id, JSON.stringify(input))
  }
  const onSaved = (made) => {
    for (const record of records) record.isSaved = true
    if (records.length) tab.undo = made?.undo
  }
  world.watch(done.then(onSaved))
  return records.length > 0
}

/** Makes a command that goes straight to the server, one at a time. */
const actOnline = (world, tab, call, about) => {
  if (tab.isWaiting) return
  tab.isWaiting = true
  const at = world.time.elapsed
  const from = tab.requests.length
  const onSaved = () => {
    const id = tab.requests
      .slice(from)
      .map(({ headers }) => headers[KEY_HEADER])
      .findLast((key) => key && !world.made.some((made) => made.id === key))
    if (id) world.made.push({ ...call, ...about, id, tab, at, isSaved: true })
  }
  const done = tab.engine.make(call).then(onSaved)
  world.watch(done.finally(() => (tab.isWaiting = false)))
}

export const upheave = (world, upheaval) => {
  const [tab] = world.devices[0].tabs
  const scene = tab && sceneOn(world, tab)
  if (!scene) return
  const [name, input] = UPHEAVALS[upheaval](scene)
  const call = { name, input }
  if (!commandOf(name).offline) return actOnline(world, tab, call, { upheaval })
  act(world, tab, () => tab.engine.make(call), { upheaval })
}

const enterSomething = (world, tab) => {
  for (let i = 0; i < TRIES; i += 1) {
    const scene = sceneOn(world, tab)
    if (!scene) return
    const names = scene.some(Object.keys(OFFLINE), scene.chance(0.1) ? 3 : 1)
    const calls = names.map((name) => ({ name, input: OFFLINE[name](scene) }))
    if (act(world, tab, () => tab.engine.make(...calls))) return
  }
}

const tapInBurst = async (world, tab) => {
  const scene = sceneOn(world, tab)
  if (!scene) return
  const cell = cellIn(scene)
  const taps = scene.between(1, 4)
  for (let count = 1; count <= taps && tab.state.books; count += 1) {
    const { engine, state } = tab
    const calls = mealCalls(state.books, engine.now(), [{ ...cell, count }])
    act(world, tab, () => engine.make(...calls))
    await world.time.pass(scene.pick([0, 150, 300, 880, 950]))
    if (!tab.isSignedIn) return
  }
}

const undo = (world, tab) => {
  const takeBack = tab.undo
  tab.undo = null
  if (takeBack && act(world, tab, takeBack)) world.count('undos')
}

const tendNotSaved = (world, tab) => {
  const { engine, state } = tab
  const entry = world.dice.pick(state.notSaved)
  if (!entry) return
  const isRetry = world.dice.chance(0.7)
  world.note(tab.device.name, isRetry ? 'retries' : 'discards', entry.id)
  if (isRetry) return void world.watch(engine.retry(entry.id))
  world.watch(engine.discard(entry.id))
  const left = new Set(tab.state.notSaved.map(({ id }) => id))
  const gone = state.notSaved.filter(({ id }) => !left.has(id))
  for (const record of world.made)
    record.isDiscarded ||= gone.some(({ id }) => id === record.id)
}

const lookBack = (world, tab) => {
  const monthId = world.dice.pick(Object.keys(tab.state.books?.months ?? {}))
  if (monthId) world.watch(tab.engine.loadMonth(monthId))
}

const stepAway = (world, tab) => {
  const { engine } = tab
  const away = world.dice.chance(0.5) ? engine.rest() : engine.open(null)
  world.watch(away)
  tab.after(world.dice.between(50, 4000), () => {
    world.watch(engine.open(world.houseId))
    tab.wake()
  })
}

/** Listed as often as they are done. */
export const HABITS = [
  ...Array(8).fill(enterSomething),
  ...Array(2).fill(tapInBurst),
  ...Array(2).fill(undo),
  ...Array(2).fill(tendNotSaved),
  lookBack,
  stepAway,
]
