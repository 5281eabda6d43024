import { may } from '@mess/shared/commands/access'
import type { Member } from '@mess/shared/ledger/rows'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { useHouse } from '../../hooks/useHouse'
import { actionsFor } from './actionsFor'
import { DeparturePanel } from './DeparturePanel'
import { Disclosure } from './Disclosure'
import { HandOverPanel } from './HandOverPanel'
import { NoManagerPanel } from './NoManagerPanel'
import type { PanelProps } from './panel'
import { ReadmitPanel } from './ReadmitPanel'
import { RenamePanel } from './RenamePanel'
import { SamePersonPanel } from './SamePersonPanel'
import { SharingToggle } from './SharingToggle'

const ACTIONS = {
  rename: { icon: 'edit-2', Panel: RenamePanel },
  samePerson: { icon: 'link', Panel: SamePersonPanel },
  handOver: { icon: 'key', Panel: HandOverPanel },
  noManager: { icon: 'users', Panel: NoManagerPanel },
  readmit: { icon: 'user-check', Panel: ReadmitPanel },
  remove: { icon: 'user-x', Panel: DeparturePanel },
  leave: { icon: 'log-out', Panel: DeparturePanel },
} as const

interface Props {
  member: Member
  /** Called after an action that finishes with this person. */
  onDone: () => void
  onDirty: PanelProps['onDirty']
}

/** For inside an open sheet: what the reader may do about one person. */
export const MemberActions = ({
  member: opened,
  onDone,
  onDirty,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const { books, house, me, names } = useHouse()
  const [expanded, setExpanded] = useState<keyof typeof ACTIONS | null>(null)
  const member = books.members[opened.id] ?? opened
  const name = names[member.id] ?? member.displayName
  const actions = actionsFor(books, me, member)

  return (
    <>
      {member.listed && may(house, me, 'manager') && (
        <SharingToggle member={member} />
      )}
      {actions.length > 0 && (
        <Card>
          {actions.map((action) => {
            const { icon, Panel } = ACTIONS[action]
            return (
              <Disclosure
                key={action}
                title={t(`housemates.${action}.title`)}
                icon={icon}
                danger={Panel === DeparturePanel}
                expanded={action === expanded}
                onToggle={() =>
                  setExpanded(action === expanded ? null : action)
                }
              >
                <Panel
                  member={member}
                  name={name}
                  onDone={onDone}
                  onDirty={onDirty}
                />
              </Disclosure>
            )
          })}
        </Card>
      )}
    </>
  )
}
