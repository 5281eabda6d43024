import { isManager } from '@mess/shared/commands/access'
import {
  PERMISSIONS,
  type Member,
  type Permission,
} from '@mess/shared/ledger/rows'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Section } from '../../components/Section'
import { Sheet } from '../../components/Sheet'
import { Toggle } from '../../components/Toggle'
import { useHouse } from '../../hooks/useHouse'
import { MemberActions } from '../Housemates/MemberActions'
import { ProblemNote } from '../Housemates/ProblemNote'
import { useAttempt } from '../Housemates/useAttempt'

interface Props {
  member: Member
  name: string
  onClose: () => void
}

export const MemberSheet = ({ member, name, onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  const { house, me } = useHouse()
  const { attempt, problem } = useAttempt()
  const [isDirty, setDirty] = useState(false)
  const mayGrant =
    isManager(house, me) && member.active && !isManager(house, member)

  const handleChange = async (permission: Permission, isGranted: boolean) => {
    const others = member.permissions.filter((one) => one !== permission)
    const permissions = isGranted ? [...others, permission] : others
    const done = t(isGranted ? 'people.granted' : 'people.withdrawn', {
      name,
      permission: t(`common.permissions.${permission}`),
    })
    await attempt(
      {
        name: 'members.edit',
        input: {
          id: member.id,
          permissions,
          basePermissions: member.permissions,
        },
      },
      done,
    )
  }

  return (
    <Sheet title={name} onClose={onClose} dirty={isDirty}>
      <ProblemNote problem={problem} />
      {mayGrant && (
        <Section
          title={t('people.permissions')}
          footer={
            member.userId
              ? t('people.permissionsHint')
              : t('people.permissionsUnused', { name })
          }
        >
          <Card>
            {PERMISSIONS.map((permission) => (
              <Toggle
                key={permission}
                label={t(`common.permissions.${permission}`)}
                hint={t(`people.allows.${permission}`)}
                value={member.permissions.includes(permission)}
                onChange={(isGranted) =>
                  void handleChange(permission, isGranted)
                }
              />
            ))}
          </Card>
        </Section>
      )}
      <MemberActions member={member} onDone={onClose} onDirty={setDirty} />
    </Sheet>
  )
}
