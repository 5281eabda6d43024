import type { AuditEvent } from '@mess/shared/api/protocol'
import type { CommandName } from '@mess/shared/commands/registry'
import type {
  AccessRequest,
  CashCount,
  Duty,
  Grant,
  Member,
  Month,
  Notice,
} from '@mess/shared/ledger/rows'
import type { english } from '@mess/shared/locales/english'
import { describeEntry, describeMeals, describeOpening } from './describeLedger'
import { changeLines, valueLines, type FieldName } from './fields'
import type { Description, Wording } from './wording'

type Deed = keyof typeof english.history.did
type Logged = CommandName | 'house.create' | 'house.join'

/** Typed as a whole record, so a new command needs its sentence to compile. */
const describers = (
  event: AuditEvent,
  wording: Wording,
): Record<Logged, () => Description> => {
  const { t, format, nameOf } = wording
  const { before, after, entityId, memberId } = event
  const say = (deed: Deed, details: string[] = [], more?: object) => {
    const replace = { actor: nameOf(memberId), name: nameOf(entityId), ...more }
    return { sentence: String(t(`history.did.${deed}`, { replace })), details }
  }
  const changes = () => changeLines(wording, event)
  const values = (...fields: FieldName[]) => valueLines(wording, after, fields)
  const entry = () => describeEntry(event, wording)
  const named = (deed: Deed) => () => {
    const people = [after].flat() as Pick<Member, 'displayName'>[]
    const name = people.map((person) => person.displayName).join(', ')
    return say(deed, [], { name })
  }

  return {
    'meals.set': () => describeMeals(event, wording),
    'bazar.add': entry,
    'bazar.edit': entry,
    'bazar.delete': entry,
    'bazar.restore': entry,
    'deposits.add': entry,
    'deposits.edit': entry,
    'deposits.delete': entry,
    'deposits.restore': entry,
    'utilities.add': entry,
    'utilities.edit': entry,
    'utilities.delete': entry,
    'utilities.restore': entry,
    'specialMeals.add': entry,
    'specialMeals.edit': entry,
    'specialMeals.delete': entry,
    'specialMeals.restore': entry,
    'cashCounts.add': () =>
      say('counted', values('counted'), {
        amount: format.money((after as CashCount).amount),
      }),
    'cashCounts.delete': entry,
    'cashCounts.restore': entry,
    'openingBalances.enter': () => describeOpening(event, wording),
    'months.switch': () =>
      say(
        'switched',
        [
          ...valueLines(wording, before, ['carriedForward']),
          ...changeLines(wording, {
            before: { fixedRate: (before as Month).fixedRate },
            after: { fixedRate: (after as Month).fixedRate },
          }),
        ],
        {
          closed: format.month((before as Month).id),
          opened: format.month(entityId),
        },
      ),
    'house.create': () =>
      say('founded', values('name', 'pricingMode', 'fixedRate', 'noManager')),
    'house.join': () => say(event.action === 'restore' ? 'rejoined' : 'joined'),
    'house.edit': () => say('houseEdited', changes()),
    'house.handOver': () => say('handedOver', changes()),
    'invite.regenerate': () => say('inviteReplaced'),
    'members.add': named('added'),
    'members.addMany': named('added'),
    'members.withdraw': named('withdrew'),
    'members.edit': () =>
      say(entityId === memberId ? 'selfEdited' : 'memberEdited', changes()),
    'members.remove': () =>
      say(entityId === memberId ? 'left' : 'removed', changes()),
    'members.readmit': () => say('readmitted', changes()),
    'members.takeOver': () =>
      say('tookOver', [], { joiner: (before as Member).displayName }),
    'requests.permission': () => say('asked', values('permission')),
    'requests.claim': () => say('claimed', values('claimedId')),
    'requests.answer': () => {
      const request = after as AccessRequest
      return say(
        request.status === 'approved' ? 'approved' : 'denied',
        values('permission', 'claimedId'),
        { name: nameOf(request.memberId) },
      )
    },
    'bazarNote.set': () => say('note', changes()),
    'duties.set': () => {
      const chosen = (after as Duty).memberId
      return say(chosen ? 'duty' : 'dutyCleared', changes(), {
        day: format.day(entityId),
        name: chosen && nameOf(chosen),
      })
    },
    'notices.post': () => say('posted', values('text')),
    'notices.setPinned': () =>
      say((after as Notice).pinned ? 'pinned' : 'unpinned', values('text')),
    'notices.read': () => say('read'),
    'premium.grant': () =>
      say(
        (after as Grant).productId === 'premium.family'
          ? 'premiumFamily'
          : 'premium',
        values('memberIds'),
      ),
  }
}

/** An event in plain words. A newer server may log commands unknown here. */
export const describeEvent = (
  event: AuditEvent,
  wording: Wording,
): Description => {
  const known: Partial<Record<string, () => Description>> = describers(
    event,
    wording,
  )
  const actor = wording.nameOf(event.memberId)
  return (
    known[event.command]?.() ?? {
      sentence: wording.t('history.did.unknown', { actor }),
      details: [],
    }
  )
}
