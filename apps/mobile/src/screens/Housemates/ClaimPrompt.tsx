import { isManager } from '@mess/shared/commands/access'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Text } from '../../components/Text'
import { useHouse } from '../../hooks/useHouse'
import { counterpartsOf } from './counterpartsOf'
import { NameChips } from './NameChips'
import { ProblemNote } from './ProblemNote'
import { useAttempt } from './useAttempt'
import { useDismissal } from './useDismissal'

/** Asks a joiner whether they were already on the books by name. */
export const ClaimPrompt = (): ReactElement | null => {
  const { t } = useTranslation()
  const { books, house, me, names } = useHouse()
  const { attempt, problem } = useAttempt()
  const { isShown, dismiss } = useDismissal(`claimPrompt/${house.id}/${me.id}`)
  const [chosenId, setChosenId] = useState<string | null>(null)

  const hasTakenOver = Object.values(books.members).some(
    ({ mergedInto }) => mergedInto === me.id,
  )
  if (!isShown || hasTakenOver || isManager(house, me)) return null

  const claim = Object.values(books.requests).find(
    ({ memberId, claimedId }) => memberId === me.id && claimedId !== null,
  )
  if (claim) {
    const about = { name: names[claim.claimedId ?? ''] }
    return claim.status === 'pending' ? (
      <Banner icon="clock" text={t('housemates.claim.waiting', about)} />
    ) : (
      <Banner
        text={t('housemates.claim.denied', about)}
        action={{ label: t('housemates.claim.dismiss'), onPress: dismiss }}
      />
    )
  }

  const people = counterpartsOf(books, me)
  if (!people.some(({ position }) => position < me.position)) return null
  const chosen = people.find(({ id }) => id === chosenId)

  return (
    <Card padded>
      <Text variant="title" role="heading">
        {t('housemates.claim.question')}
      </Text>
      <Text tone="muted">{t('housemates.claim.explain')}</Text>
      <NameChips
        label={t('housemates.claim.pick')}
        people={people}
        value={chosenId}
        onChange={setChosenId}
      />
      <ProblemNote problem={problem} />
      {chosen && (
        <Button
          label={t('housemates.claim.confirm', { name: names[chosen.id] })}
          onPress={() =>
            attempt({ name: 'requests.claim', input: { nameId: chosen.id } })
          }
        />
      )}
      <Button
        kind="plain"
        label={t('housemates.claim.none')}
        onPress={dismiss}
      />
    </Card>
  )
}
