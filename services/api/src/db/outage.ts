import type { ErrorCode } from '@mess/shared/commands/refusal'
import { codeOf, messageOf } from '../startupError'

/** The database could not be reached, or went away in mid-statement. */
export class Outage extends Error {
  constructor(cause: unknown) {
    super(messageOf(cause) || codeOf(cause), { cause })
  }
}

const FULL = /^(SQLITE_FULL|53100)$/
/** Failing storage; and PostgreSQL out of resources, stopping or read-only. */
const UNAVAILABLE = /^(SQLITE_(IOERR|BUSY|READONLY|CANTOPEN)|53|57|58|25006)/

/** Names a failure of the database itself, which no request is to blame for. */
export const outageOf = (error: unknown): ErrorCode | null => {
  const code = codeOf(error) ?? ''
  if (FULL.test(code)) return 'database_full'
  if (error instanceof Outage || UNAVAILABLE.test(code))
    return 'database_unavailable'
  return null
}
