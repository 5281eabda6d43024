import type { Tables } from '@mess/shared/ledger/rows'

export type TableName = keyof Tables
export type Stored = Record<string, string | number | null>

type Kind = 'text' | 'number' | 'flag' | 'json'

type KindOf<Value> = [Value] extends [string]
  ? 'text'
  : [Value] extends [number]
    ? 'number'
    : [Value] extends [boolean]
      ? 'flag'
      : 'json'

type Layout<Row> = { [Field in keyof Row]-?: KindOf<NonNullable<Row[Field]>> }

const MONTH_ROW = { id: 'text', monthId: 'text' } as const
const ENTRY = {
  ...MONTH_ROW,
  date: 'text',
  version: 'number',
  deleted: 'flag',
  createdBy: 'text',
  createdAt: 'text',
} as const

/** How each field is stored. A table comes after those that it refers to. */
const LAYOUTS: { [Name in TableName]: Layout<Tables[Name]> } = {
  house: {
    id: 'text',
    code: 'text',
    name: 'text',
    currency: 'text',
    timeZone: 'text',
    noManager: 'flag',
    currentMonthId: 'text',
    usual: 'json',
    selfPlanning: 'flag',
    createdAt: 'text',
  },
  members: {
    id: 'text',
    userId: 'text',
    displayName: 'text',
    role: 'text',
    permissions: 'json',
    position: 'number',
    joinedAt: 'text',
    active: 'flag',
    departure: 'text',
    leftAt: 'text',
    mergedInto: 'text',
    listed: 'flag',
    sharesUtilities: 'flag',
    usual: 'json',
    away: 'json',
  },
  months: {
    id: 'text',
    status: 'text',
    pricingMode: 'text',
    fixedRate: 'number',
    openingCash: 'number',
    mealRate: 'number',
    breakEvenRate: 'number',
    carriedForward: 'flag',
    closedAt: 'text',
  },
  invites: { id: 'text', token: 'text' },
  requests: {
    id: 'text',
    memberId: 'text',
    permission: 'text',
    claimedId: 'text',
    status: 'text',
    updatedAt: 'text',
  },
  notices: {
    id: 'text',
    text: 'text',
    pinned: 'flag',
    createdBy: 'text',
    createdAt: 'text',
  },
  noticeReads: { id: 'text', noticeId: 'text', readAt: 'text' },
  notes: { id: 'text', text: 'text', updatedBy: 'text', updatedAt: 'text' },
  grants: {
    id: 'text',
    buyerId: 'text',
    userId: 'text',
    productId: 'text',
    expiresAt: 'text',
  },
  roster: {
    ...MONTH_ROW,
    memberId: 'text',
    position: 'number',
    shares: 'flag',
  },
  duties: { ...MONTH_ROW, memberId: 'text' },
  meals: {
    ...MONTH_ROW,
    memberId: 'text',
    date: 'text',
    slot: 'text',
    count: 'number',
    untouched: 'flag',
    loweredFrom: 'number',
    updatedBy: 'text',
    updatedAt: 'text',
    commandId: 'text',
  },
  bazar: {
    ...ENTRY,
    shopperId: 'text',
    items: 'json',
    amount: 'number',
    paidFrom: 'text',
  },
  deposits: {
    ...ENTRY,
    memberId: 'text',
    amount: 'number',
    kind: 'text',
    note: 'text',
  },
  utilities: { ...ENTRY, name: 'text', amount: 'number' },
  specialMeals: {
    ...ENTRY,
    label: 'text',
    totalCost: 'number',
    participants: 'json',
  },
  cashCounts: { ...ENTRY, counted: 'number', amount: 'number' },
}

export const WRITE_ORDER = Object.keys(LAYOUTS) as TableName[]

type Value = Stored[string]

const ENCODERS: Record<Kind, (value: unknown) => Value> = {
  text: String,
  number: Number,
  flag: Number,
  json: (value) => JSON.stringify(value),
}

const DECODERS: Record<Kind, (value: string | number) => unknown> = {
  text: String,
  number: Number,
  flag: (value) => Number(value) === 1,
  json: (value) => JSON.parse(String(value)),
}

export interface Codec<Row> {
  table: string
  columns: string[]
  encode(row: Row): Stored
  decode(stored: Stored): Row
}

const snakeCase = (name: string): string =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)

const createCodec = (name: TableName): Codec<Record<string, unknown>> => {
  const fields = Object.entries<Kind>(LAYOUTS[name]).map(([field, kind]) => ({
    field,
    kind,
    column: snakeCase(field),
  }))
  return {
    table: snakeCase(name),
    columns: fields.map(({ column }) => column),
    encode: (row) => {
      const stored: Stored = {}
      for (const { field, kind, column } of fields) {
        const value = row[field] ?? null
        stored[column] = value === null ? null : ENCODERS[kind](value)
      }
      return stored
    },
    decode: (stored) => {
      const row: Record<string, unknown> = {}
      for (const { field, kind, column } of fields) {
        const value = stored[column] ?? null
        row[field] = value === null ? null : DECODERS[kind](value)
      }
      return row
    },
  }
}

const CODECS = new Map(WRITE_ORDER.map((name) => [name, createCodec(name)]))

export const codecOf = <Name extends TableName>(
  name: Name,
): Codec<Tables[Name]> => CODECS.get(name) as unknown as Codec<Tables[Name]>
