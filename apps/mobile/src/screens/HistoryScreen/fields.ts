import type { Hundredths } from '@mess/shared/ledger/money'
import {
  SLOTS,
  type Deposit,
  type Member,
  type Pattern,
  type Permission,
  type PricingMode,
  type Receipt,
  type SpecialMeal,
} from '@mess/shared/ledger/rows'
import type { Wording } from './wording'

const text = (value: string) => value
const money = (value: Hundredths, { format }: Wording) => format.money(value)
const person = (id: string, { nameOf }: Wording) => nameOf(id)
const flag = (value: boolean, { t }: Wording) =>
  t(value ? 'history.yes' : 'history.no')
const permission = (value: Permission, { t }: Wording) =>
  t(`common.permissions.${value}`)
const listOf =
  <Item>(word: (item: Item, wording: Wording) => string) =>
  (items: Item[], wording: Wording) =>
    items.map((item) => word(item, wording)).join(', ')

/** How each field of an audited row is put into words. */
const FIELDS = {
  name: text,
  label: text,
  displayName: text,
  amount: money,
  totalCost: money,
  counted: money,
  cash: money,
  date: (day: string, { format }: Wording) => format.day(day),
  shopperId: person,
  memberId: person,
  managerId: person,
  claimedId: person,
  memberIds: listOf(person),
  paidFrom: (source: Receipt['paidFrom'], { t }: Wording) =>
    t(`bazar.source.${source}`),
  items: listOf<Receipt['items'][number]>(({ name, price }, { format }) =>
    price ? `${name} ${format.money(price)}` : name,
  ),
  kind: (kind: Deposit['kind'], { t }: Wording) => t(`money.kinds.${kind}`),
  note: text,
  text,
  participants: listOf<SpecialMeal['participants'][number]>(
    ({ memberId, portions }, { t, format, nameOf }) =>
      t('history.portions', {
        name: nameOf(memberId),
        portions: format.count(portions),
      }),
  ),
  currency: text,
  pricingMode: (mode: PricingMode, { t }: Wording) => t(`houses.${mode}`),
  fixedRate: money,
  noManager: flag,
  selfPlanning: flag,
  sharesUtilities: flag,
  carriedForward: flag,
  usual: (usual: Pattern, { t, format }: Wording) =>
    SLOTS.map(
      (slot) => `${t(`common.slots.${slot}`)} ${format.count(usual[slot])}`,
    ).join(', '),
  away: ({ from, to }: NonNullable<Member['away']>, { t, format }: Wording) =>
    t('history.range', { from: format.day(from), to: format.day(to) }),
  permission,
  permissions: listOf(permission),
}

export type FieldName = keyof typeof FIELDS

/** Empty where the row has no value for the field. */
const valueOf = (wording: Wording, row: unknown, field: FieldName): string => {
  const value = (row as Record<string, unknown> | null)?.[field]
  return value == null ? '' : FIELDS[field](value as never, wording)
}

/** A line for each of `fields` that the row has. */
export const valueLines = (
  wording: Wording,
  row: unknown,
  fields: readonly FieldName[],
): string[] =>
  fields.flatMap((field) => {
    const { t } = wording
    const value = valueOf(wording, row, field)
    const label = t(`history.fields.${field}`)
    return value ? [t('history.line', { label, value })] : []
  })

/** A before-and-after line for each field that differs. */
export const changeLines = (
  wording: Wording,
  { before, after }: { before: unknown; after: unknown },
): string[] =>
  (Object.keys(FIELDS) as FieldName[]).flatMap((field) => {
    const { t } = wording
    const was = valueOf(wording, before, field)
    const is = valueOf(wording, after, field)
    if (was === is) return []
    return t('history.change', {
      label: t(`history.fields.${field}`),
      before: was || t('history.none'),
      after: is || t('history.none'),
    })
  })
