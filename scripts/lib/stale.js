import { createHash } from 'node:crypto'
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs'
import { join } from 'node:path'
import { ROOT } from './run.js'

const STAMPS = join(ROOT, '.cache', 'stamps')

const filesIn = (path) => {
  const stats = statSync(join(ROOT, path), { throwIfNoEntry: false })
  if (!stats) return []
  if (!stats.isDirectory()) return [path]
  return readdirSync(join(ROOT, path))
    .sort()
    .flatMap((name) => filesIn(`${path}/${name}`))
}

const hashOf = (inputs, salt) => {
  const hash = createHash('sha256').update(salt)
  for (const file of inputs.flatMap(filesIn)) {
    hash.update(`\0${file}\0`).update(readFileSync(join(ROOT, file)))
  }
  return hash.digest('hex')
}

/**
 * Runs `step` unless its outputs exist and were made from these very inputs.
 * Contents are compared, since a checkout changes files' times at will.
 */
export const whenStale = async ({ name, inputs, outputs, salt = '' }, step) => {
  const stamp = join(STAMPS, name)
  const hash = hashOf(inputs, salt)
  const isFresh =
    outputs.every((path) => existsSync(join(ROOT, path))) &&
    existsSync(stamp) &&
    readFileSync(stamp, 'utf8') === hash
  if (isFresh) return
  // A step that is interrupted must not pass for the one before it.
  rmSync(stamp, { force: true })
  await step()
  mkdirSync(STAMPS, { recursive: true })
  writeFileSync(stamp, hash)
}
