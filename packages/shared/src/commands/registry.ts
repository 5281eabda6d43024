import type * as z from 'zod'
import { bazar } from './bazar'
import { setBazarNote, setDuty } from './bazarPlan'
import { cashCountTrash, countCash, enterOpeningBalances } from './cash'
import type { Call, Command } from './define'
import { deposits } from './deposits'
import { editHouse, handOver, regenerateInvite } from './house'
import { setMeals } from './meals'
import {
  addMember,
  addMembers,
  editMember,
  readmitMember,
  removeMember,
  withdrawMembers,
} from './members'
import { switchMonth } from './monthSwitch'
import { postNotice, readNotice, setNoticePinned } from './notices'
import { grantPremium } from './premium'
import { Refusal, refusalOfZod } from './refusal'
import { answerRequest, claimName, requestPermission } from './requests'
import { specialMeals } from './specialMeals'
import { takeOverName } from './takeover'
import { utilities } from './utilities'

const named = <Prefix extends string, Group extends object>(
  prefix: Prefix,
  group: Group,
) =>
  Object.fromEntries(
    Object.entries(group).map(([verb, command]) => [
      `${prefix}.${verb}`,
      command,
    ]),
  ) as { [Verb in keyof Group & string as `${Prefix}.${Verb}`]: Group[Verb] }

/**
 * Every write that a member can make; a line here is also its route. Outboxes
 * store these names and their inputs, so a later release must still take them.
 */
export const COMMANDS = {
  'meals.set': setMeals,
  ...named('bazar', bazar),
  ...named('deposits', deposits),
  ...named('utilities', utilities),
  ...named('specialMeals', specialMeals),
  ...named('cashCounts', { add: countCash, ...cashCountTrash }),
  'openingBalances.enter': enterOpeningBalances,
  'months.switch': switchMonth,
  'house.edit': editHouse,
  'house.handOver': handOver,
  'invite.regenerate': regenerateInvite,
  'members.add': addMember,
  'members.addMany': addMembers,
  'members.withdraw': withdrawMembers,
  'members.edit': editMember,
  'members.remove': removeMember,
  'members.readmit': readmitMember,
  'members.takeOver': takeOverName,
  'requests.permission': requestPermission,
  'requests.claim': claimName,
  'requests.answer': answerRequest,
  'bazarNote.set': setBazarNote,
  'duties.set': setDuty,
  'notices.post': postNotice,
  'notices.setPinned': setNoticePinned,
  'notices.read': readNotice,
  'premium.grant': grantPremium,
}

export type CommandName = keyof typeof COMMANDS
export type InputOf<Name extends CommandName> = z.input<
  (typeof COMMANDS)[Name]['input']
>

/** A call whose input the type checker holds to its command's schema. */
export type TypedCall = {
  [Name in CommandName]: { name: Name; input: InputOf<Name> }
}[CommandName]

export const isCommandName = (name: string): name is CommandName =>
  name in COMMANDS

export const commandOf = (name: string): Command => {
  if (!isCommandName(name)) throw new Refusal('not_found')
  return COMMANDS[name] as unknown as Command
}

/** The call with its input checked and tidied, as the server will read it. */
export const checkedCall = ({ name, input }: Call): Call => {
  const parsed = commandOf(name).input.safeParse(input)
  if (!parsed.success) throw refusalOfZod(parsed.error)
  return { name, input: parsed.data }
}
