import { isManager } from '@mess/shared/commands/access'
import type { Problem } from '@mess/shared/commands/refusal'
import {
  PERMISSIONS,
  type Member,
  type Permission,
} from '@mess/shared/ledger/rows'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { Card } from '../../components/Card'
import { Section } from '../../components/Section'
import { Sheet } from '../../components/Sheet'
import { Toggle } from '../../components/Toggle'
import { useHouse } from '../../hooks/useHouse'
import { useMake } from '../../hooks/useMake'
import { useProblemText } from '../../hooks/useProblemText'
import { MemberActions } from '../Housemates/MemberActions'

interface Props {
  member: Member
  name: string
  onClose: () => void
}

export const MemberSheet = ({ member, name, onClose }: Props) => {
  const { t } = useTranslation()
  const { house, me } = useHouse()
  const { make } = useMake()
  const mayGrant =
    isManager(house, me) && member.active && !isManager(house, member)
  const problemText = useProblemText()
  const [problem, setProblem] = useState<Problem | null>(null)

  const handleChange = async (permission: Permission, isGranted: boolean) => {
    const others = member.permissions.filter((one) => one !== permission)
    const permissions = isGranted ? [...others, permission] : others
    setProblem(
      await make([
        { name: 'members.edit', input: { id: member.id, permissions } },
      ]),
    )
  }

  return (
    <Sheet title={name} onClose={onClose}>
      {problem && <Banner icon="alert-circle" text={problemText(problem)} />}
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
      <MemberActions member={member} onDone={onClose} />
    </Sheet>
  )
}
