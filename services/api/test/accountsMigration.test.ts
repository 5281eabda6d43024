import Sqlite from 'better-sqlite3'
import { Kysely, SqliteDialect, sql } from 'kysely'
import { expect, it } from 'vitest'
import { first } from '../src/db/migrations/001-first'
import { accounts } from '../src/db/migrations/002-accounts'
import { userByLogin, usersOfSessions } from '../src/db/users'
import { run } from '../src/db/statements'

it('keeps the accounts and sessions of the first release', async () => {
  const db = new Kysely({
    dialect: new SqliteDialect({ database: new Sqlite(':memory:') }),
  })
  await first.up(db)
  await sql`insert into users values ('u', 'a@example.com', 'Asha', 'email', 'hash', '2026')`.execute(
    db,
  )
  await sql`insert into sessions values ('token', 'u', '2027')`.execute(db)
  await accounts.up(db)

  const asha = { id: 'u', email: 'a@example.com', password_hash: 'hash' }
  expect(await userByLogin(db, 'a@example.com')).toMatchObject(asha)
  expect(await run(db, usersOfSessions(db, [['token']]))).toMatchObject([
    [{ id: asha.id, email: asha.email }],
  ])
  await db.destroy()
})
