import { may, type Need } from '@mess/shared/commands/access'
import { monthOf } from '@mess/shared/ledger/dates'
import type { RefusedGroup } from '@mess/shared/refused/groups'
import type { Way } from '@mess/shared/refused/ways'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { ConflictChoices } from '../../components/ConflictChoices'
import { RequestAccess } from '../../components/RequestAccess'
import { Text } from '../../components/Text'
import { VersionComparison } from '../../components/VersionComparison'
import { selectMe } from '../../hooks/useHouse'
import { useAppSelector } from '../../store/store'
import { messageOf } from './describeGroup'
import type { WaysOn } from './useWaysOn'
import { useWording } from './useWording'

interface Props {
  group: RefusedGroup
  way: Way
  steps: WaysOn
}

/** What a refused entry's author can do about it, short of discarding it. */
export const WayOn = ({ group, way, steps }: Props): ReactElement => {
  const { t } = useTranslation()
  const wording = useWording()
  const me = useAppSelector(selectMe)
  const { format, books } = wording
  const isAllowed = (need: Need): boolean =>
    !!books && !!me && may(books.house, me, need)
  const retry = <Button label={t('sync.sendAgain')} onPress={steps.retry} />
  const share = (label: string): ReactElement => (
    <Button
      icon="share-2"
      label={label}
      onPress={() => steps.share(messageOf(wording, group))}
    />
  )

  switch (way.kind) {
    case 'retry':
      return retry
    case 'access':
      if (way.need === 'manager') {
        return isAllowed(way.need) ? retry : share(t('sync.tellManager'))
      }
      return (
        <>
          <RequestAccess permission={way.need} />
          {isAllowed(way.need) && retry}
        </>
      )
    case 'move': {
      const month = format.month(monthOf(way.date))
      return (
        <>
          <Text variant="caption">
            {t('sync.move.hint', { day: format.day(way.date) })}
          </Text>
          <Button
            label={t('sync.move.action', { month })}
            onPress={() =>
              steps.replace([way.call], t('sync.move.done', { month }))
            }
          />
        </>
      )
    }
    case 'compare':
      return (
        <>
          <VersionComparison {...way.conflict} />
          <ConflictChoices
            onKeepTheirs={() => steps.discard(t('sync.compare.keptTheirs'))}
            onRedo={() =>
              steps.replace(way.conflict.redo, t('sync.compare.redone'))
            }
          />
        </>
      )
    case 'late': {
      const reader = isAllowed('manager') ? 'manager' : 'member'
      return (
        <>
          <Text variant="caption">{t(`sync.late.${reader}`)}</Text>
          {share(t(reader === 'manager' ? 'sync.share' : 'sync.tellManager'))}
        </>
      )
    }
    case 'stranded':
      return share(t('sync.tellManager'))
    case 'settled':
      return (
        <Button
          kind="secondary"
          label={t('sync.clear')}
          onPress={() => steps.discard(t('sync.cleared'))}
        />
      )
  }
}
