import type { Kysely } from 'kysely'
import type { User } from '@mess/shared/api/protocol'
import type { Audit, Subject } from '@mess/shared/commands/define'

export interface UserRecord {
  id: string
  /** Unique: the email of a password account, or `google:<sub>`. */
  login: string
  email: string
  display_name: string
  auth_provider: User['authProvider']
  password_hash: string | null
  created_at: string
}

export interface SessionRecord {
  token_hash: string
  user_id: string
  expires_at: string
}

/** A password reset link that has not been used. */
export interface ResetRecord {
  token_hash: string
  user_id: string
  expires_at: string
}

/** How often one account or address has tried something that is rate-limited. */
interface TriesRecord {
  id: string
  total: number
  expires_at: string
}

/** A house's place in its log. Updating this row is what locks the house. */
export interface HeadRecord {
  house_id: string
  seq: number
  mark: string
}

/** One command that succeeded: its feed entry, its reply and its audit event. */
export interface ChangeRecord extends HeadRecord {
  previous: string
  user_id: string
  command_id: string
  fingerprint: string
  command: string
  entity: Subject['entity']
  entity_id: string
  month_id: string
  member_id: string
  made_at: string
  at: string
  /** Null hides the change from History. */
  action: Audit['action'] | null
  /** The length of `rows`, so that a page can be cut before it is read. */
  size: number
  extras: string | null
  audit: string | null
  rows: string
}

/** The tables of a house's own rows are described in `codec.ts`. */
export interface Schema {
  users: UserRecord
  sessions: SessionRecord
  password_resets: ResetRecord
  tries: TriesRecord
  heads: HeadRecord
  changes: ChangeRecord
}

/** The database, or a transaction on it. */
export type Db = Kysely<Schema>
