import { sql, type Kysely, type Migration } from 'kysely'

// SQL that SQLite and PostgreSQL both take. Once released it never changes.

const flag = (name: string): string =>
  `${name} integer not null check (${name} in (0, 1))`

const oneOf = (name: string, ...values: string[]): string =>
  `check (${name} in (${values.map((value) => `'${value}'`).join(', ')}))`

const choice = (name: string, ...values: string[]): string =>
  `${name} text not null ${oneOf(name, ...values)}`

const refers = (column: string, table: string): string =>
  `foreign key (house_id, ${column}) references ${table} (house_id, id)`

const table = (name: string, parts: string[]): string =>
  `create table ${name} (${parts.join(', ')})`

const houseTable = (
  name: string,
  columns: string[],
  keys: string[] = [],
): string =>
  table(name, [
    'house_id text not null references heads (house_id)',
    'id text not null',
    ...columns,
    'primary key (house_id, id)',
    ...keys,
  ])

const monthTable = (
  name: string,
  columns: string[],
  keys: string[],
): string[] => [
  houseTable(
    name,
    ['month_id text not null', ...columns],
    [refers('month_id', 'months'), ...keys],
  ),
  `create index ${name}_by_month on ${name} (house_id, month_id)`,
]

const DATE = 'date text not null check (substr(date, 1, 7) = month_id)'

const entryTable = (
  name: string,
  columns: string[],
  keys: string[] = [],
): string[] =>
  monthTable(
    name,
    [
      DATE,
      'version integer not null check (version >= 1)',
      flag('deleted'),
      'created_by text not null',
      'created_at text not null',
      ...columns,
    ],
    [refers('created_by', 'members'), ...keys],
  )

const STATEMENTS: string[] = [
  table('users', [
    'id text not null primary key',
    'email text not null unique',
    'display_name text not null',
    choice('auth_provider', 'email', 'google'),
    'password_hash text',
    'created_at text not null',
  ]),
  table('sessions', [
    'token_hash text not null primary key',
    'user_id text not null references users (id)',
    'expires_at text not null',
  ]),
  'create index sessions_by_user on sessions (user_id)',
  table('heads', [
    'house_id text not null primary key',
    'seq integer not null check (seq >= 0)',
    'mark text not null',
  ]),
  houseTable('house', [
    'code text not null unique',
    'name text not null',
    'currency text not null',
    'time_zone text not null',
    flag('no_manager'),
    'current_month_id text not null',
    'usual text not null',
    flag('self_planning'),
    'created_at text not null check (id = house_id)',
  ]),
  houseTable('invites', ['token text not null unique']),
  houseTable(
    'members',
    [
      'user_id text references users (id)',
      'display_name text not null',
      choice('role', 'manager', 'member'),
      'permissions text not null',
      '"position" integer not null',
      'joined_at text not null',
      flag('active'),
      `departure text ${oneOf('departure', 'removed', 'left', 'withdrawn', 'merged')}`,
      'left_at text',
      'merged_into text',
      flag('listed'),
      flag('shares_utilities'),
      'usual text',
      'away text',
    ],
    [
      'unique (user_id, house_id)',
      'unique (house_id, "position")',
      refers('merged_into', 'members'),
    ],
  ),
  houseTable('months', [
    choice('status', 'open', 'closed', 'waiting', 'skipped'),
    choice('pricing_mode', 'fixed', 'calculated'),
    'fixed_rate bigint check (fixed_rate > 0)',
    'opening_cash bigint not null',
    'meal_rate bigint',
    'break_even_rate bigint',
    'carried_forward integer check (carried_forward in (0, 1))',
    'closed_at text',
  ]),
  houseTable(
    'requests',
    [
      'member_id text not null',
      'permission text',
      'claimed_id text',
      choice('status', 'pending', 'approved', 'denied'),
      'updated_at text not null',
    ],
    [refers('member_id', 'members'), refers('claimed_id', 'members')],
  ),
  houseTable(
    'notices',
    [
      'text text not null',
      flag('pinned'),
      'created_by text not null',
      'created_at text not null',
    ],
    [refers('created_by', 'members')],
  ),
  houseTable(
    'notice_reads',
    ['notice_id text not null', 'read_at text not null'],
    [refers('id', 'members'), refers('notice_id', 'notices')],
  ),
  houseTable(
    'notes',
    [
      'text text not null',
      'updated_by text not null',
      'updated_at text not null',
    ],
    [refers('updated_by', 'members')],
  ),
  houseTable('grants', [
    'buyer_id text not null references users (id)',
    'user_id text not null references users (id)',
    'product_id text not null',
    'expires_at text not null',
  ]),
  'create index grants_by_user on grants (user_id)',
  ...monthTable(
    'roster',
    ['member_id text not null', '"position" integer not null', flag('shares')],
    [refers('member_id', 'members')],
  ),
  ...monthTable('duties', ['member_id text'], [refers('member_id', 'members')]),
  ...monthTable(
    'meals',
    [
      'member_id text not null',
      DATE,
      choice('slot', 'breakfast', 'lunch', 'dinner'),
      'count real check (count >= 0)',
      flag('untouched'),
      'lowered_from real',
      'updated_by text not null',
      'updated_at text not null',
      'command_id text not null',
    ],
    [refers('member_id', 'members'), refers('updated_by', 'members')],
  ),
  ...entryTable(
    'bazar',
    [
      'shopper_id text not null',
      'items text not null',
      'amount bigint not null check (amount > 0)',
      choice('paid_from', 'fund', 'pocket'),
    ],
    [refers('shopper_id', 'members')],
  ),
  ...entryTable(
    'deposits',
    [
      'member_id text not null',
      'amount bigint not null check (amount <> 0)',
      choice('kind', 'cash', 'refund', 'adjustment', 'carryForward'),
      'note text',
    ],
    [
      refers('member_id', 'members'),
      "check (amount > 0 or kind in ('adjustment', 'carryForward'))",
    ],
  ),
  ...entryTable('utilities', [
    'name text not null',
    'amount bigint not null check (amount > 0)',
  ]),
  ...entryTable('special_meals', [
    'label text not null',
    'total_cost bigint not null check (total_cost > 0)',
    'participants text not null',
  ]),
  ...entryTable('cash_counts', [
    'counted bigint check (counted >= 0)',
    'amount bigint not null',
  ]),
  table('changes', [
    'house_id text not null references heads (house_id)',
    'seq integer not null check (seq >= 1)',
    'mark text not null',
    'previous text not null',
    'user_id text not null references users (id)',
    'command_id text not null',
    'fingerprint text not null',
    'command text not null',
    'entity text not null',
    'entity_id text not null',
    'month_id text not null',
    'member_id text not null',
    'made_at text not null',
    'at text not null',
    `action text ${oneOf('action', 'create', 'update', 'delete', 'restore')}`,
    'size integer not null',
    'extras text',
    'audit text',
    '"rows" text not null',
    'primary key (house_id, seq)',
    'unique (user_id, command_id)',
    refers('member_id', 'members'),
  ]),
  'create index changes_by_member on changes (house_id, member_id, seq)',
  'create index changes_by_entity on changes (house_id, entity_id, seq)',
]

export const first: Migration = {
  up: async (db: Kysely<unknown>): Promise<void> => {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db)
  },
}
