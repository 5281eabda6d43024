import type {
  AuditEvent,
  AuditPage,
  AuditQuery,
} from '@mess/shared/api/protocol'
import type { Audit } from '@mess/shared/commands/define'
import type { Db } from './schema'

const PAGE_EVENTS = 50

export interface AuditFilter extends Omit<AuditQuery, 'memberId'> {
  memberIds?: string[]
  before: number
}

export const auditPage = async (
  db: Db,
  houseId: string,
  { memberIds, monthId, entityId, before }: AuditFilter,
): Promise<AuditPage> => {
  let query = db
    .selectFrom('changes')
    .select([
      'seq',
      'command',
      'entity',
      'entity_id as entityId',
      'month_id as monthId',
      'user_id as actorId',
      'member_id as memberId',
      'made_at as madeAt',
      'at',
      'audit',
    ])
    .where('house_id', '=', houseId)
    .where('seq', '<', before)
    .where('action', 'is not', null)
  if (memberIds) query = query.where('member_id', 'in', memberIds)
  if (monthId) query = query.where('month_id', '=', monthId)
  if (entityId) query = query.where('entity_id', '=', entityId)

  const records = await query
    .orderBy('seq', 'desc')
    .limit(PAGE_EVENTS + 1)
    .execute()
  const events = records
    .slice(0, PAGE_EVENTS)
    .map(({ audit, ...event }): AuditEvent => ({
      ...event,
      ...(JSON.parse(audit as string) as Audit),
    }))
  const hasMore = records.length > PAGE_EVENTS
  return { events, next: hasMore ? (events.at(-1)?.seq ?? null) : null }
}
