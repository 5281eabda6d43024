import { entryCommands } from './entries'
import * as field from './fields'

export const utilities = entryCommands({
  table: 'utilities',
  list: 'utilities',
  noun: 'a utility cost',
  fields: { name: field.name, amount: field.amount },
  defaults: {},
  people: () => [],
  need: () => 'manager',
  check: (_books, utility) => utility,
})
