import { isManager, may, planningNeed } from '@mess/shared/commands/access'
import type { Problem } from '@mess/shared/commands/refusal'
import type { TypedCall } from '@mess/shared/commands/registry'
import { awayCells } from '@mess/shared/ledger/attendance'
import { SLOTS, type House, type Member } from '@mess/shared/ledger/rows'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { MemberChooser } from '../../components/MemberChooser'
import { RequestAccess } from '../../components/RequestAccess'
import { Row } from '../../components/Row'
import { Section } from '../../components/Section'
import { Sheet } from '../../components/Sheet'
import { Text } from '../../components/Text'
import { Toggle } from '../../components/Toggle'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useMake } from '../../hooks/useMake'
import { useProblemText } from '../../hooks/useProblemText'
import { AwayFields } from './AwayFields'
import { callsFor, freshest } from './freshest'
import { PatternRow } from './PatternRow'

type Plan = Partial<Pick<Member, 'usual' | 'away'>>
type HousePlan = Partial<Pick<House, 'usual' | 'selfPlanning'>>

const differs = <Saved extends object>(
  saved: Saved,
  draft: Partial<Saved>,
): boolean => JSON.stringify({ ...saved, ...draft }) !== JSON.stringify(saved)

export const UsualSheet = ({
  onClose,
}: {
  onClose: () => void
}): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const problemText = useProblemText()
  const { make } = useMake()
  const { books, house, me, names, today } = useHouse()
  const [memberId, setMemberId] = useState(me.id)
  // Kept by member, so that choosing another loses nothing.
  const [plans, setPlans] = useState<Record<string, Plan>>({})
  const [housePlan, setHousePlan] = useState<HousePlan>({})
  const [problem, setProblem] = useState<Problem | null>(null)

  const { usual, away } = {
    ...(books.members[memberId] ?? me),
    ...plans[memberId],
  }
  const shared = { ...house, ...housePlan }
  const mayPlan = may(house, me, planningNeed(house, me, memberId))
  const edited = Object.entries(plans).flatMap(([id, plan]) => {
    const member = books.members[id]
    return member && differs<Member>(member, plan) ? [{ member, plan }] : []
  })
  const houseEdited = differs<House>(house, housePlan)
  const dirty = houseEdited || edited.length > 0

  const change = (plan: Plan) =>
    setPlans({ ...plans, [memberId]: { ...plans[memberId], ...plan } })

  const save = async () => {
    if (!dirty) return onClose()
    const now = freshest(books)
    const calls = edited.flatMap(({ member, plan }): TypedCall[] => [
      { name: 'members.edit', input: { id: member.id, ...plan } },
      ...(plan.away === undefined
        ? []
        : callsFor(now, awayCells(now, member, plan.away, today))),
    ])
    if (houseEdited) calls.unshift({ name: 'house.edit', input: housePlan })
    const refusal = await make(calls, t('today.usual.saved'))
    if (refusal) setProblem(refusal)
    else onClose()
  }

  const footer = (
    <>
      {problem && (
        <Text tone="owes" role="alert" aria-live="polite">
          {problemText(problem)}
        </Text>
      )}
      {(mayPlan || dirty) && <Button label={t('common.save')} onPress={save} />}
    </>
  )

  return (
    <Sheet
      title={t('today.usual.title')}
      onClose={onClose}
      footer={footer}
      dirty={dirty}
    >
      {may(house, me, 'mealEdit') && (
        <MemberChooser
          label={t('today.usual.member')}
          value={memberId}
          onChange={setMemberId}
        />
      )}
      {mayPlan ? (
        <>
          <Card>
            <Toggle
              label={t('today.usual.own')}
              hint={
                usual
                  ? t('today.usual.ownHint')
                  : t('today.usual.followsHouse', {
                      pattern: SLOTS.map((slot) =>
                        format.count(shared.usual[slot]),
                      ).join(' · '),
                    })
              }
              value={usual !== null}
              onChange={(on) => change({ usual: on ? shared.usual : null })}
            />
            {usual &&
              SLOTS.map((slot) => (
                <PatternRow
                  key={slot}
                  slot={slot}
                  name={names[memberId] ?? ''}
                  pattern={usual}
                  onChange={(pattern) => change({ usual: pattern })}
                />
              ))}
          </Card>
          <AwayFields
            away={
              away && away.to < today && !plans[memberId]?.away ? null : away
            }
            saved={books.members[memberId]?.away ?? null}
            onChange={(range) => change({ away: range })}
          />
        </>
      ) : (
        <>
          <Card>
            {SLOTS.map((slot) => (
              <Row
                key={slot}
                title={t(`common.slots.${slot}`)}
                right={format.count((usual ?? house.usual)[slot])}
              />
            ))}
          </Card>
          <Text tone="muted">{t('today.usual.locked')}</Text>
          <RequestAccess permission="mealEdit" />
        </>
      )}
      {isManager(house, me) && (
        <Section
          title={t('today.usual.house')}
          footer={t('today.usual.houseNote')}
        >
          <Card>
            {SLOTS.map((slot) => (
              <PatternRow
                key={slot}
                slot={slot}
                name={t('today.usual.theHouse')}
                pattern={shared.usual}
                onChange={(pattern) =>
                  setHousePlan({ ...housePlan, usual: pattern })
                }
              />
            ))}
            <Toggle
              label={t('today.usual.selfPlanning')}
              hint={t('today.usual.selfPlanningHint')}
              value={shared.selfPlanning}
              onChange={(selfPlanning) =>
                setHousePlan({ ...housePlan, selfPlanning })
              }
            />
          </Card>
        </Section>
      )}
    </Sheet>
  )
}
