import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { SignedInAs } from '../../components/SignedInAs'
import { Avatar } from '../../components/Avatar'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { EmptyState } from '../../components/EmptyState'
import { Page } from '../../components/Page'
import { Row } from '../../components/Row'
import { Skeleton } from '../../components/Skeleton'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useProblemText } from '../../hooks/useProblemText'

import { accountChanged } from '../../store/account'
import { openHouse } from '../../store/connection'
import { useAppDispatch, useAppSelector } from '../../store/store'
import { NotSavedList } from '../NotSavedScreen/NotSavedList'
import { CreateSheet } from './CreateSheet'
import { JoinSheet } from './JoinSheet'
import { useHouses } from './useHouses'
import { useJoin } from './useJoin'

export const HousePickerScreen = (): ReactElement => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const format = useFormat()
  const problemText = useProblemText()
  const join = useJoin()
  const { houses, problem, reload } = useHouses()
  const invitation = useAppSelector((state) => state.account.invitation)
  const notSaved = useAppSelector((state) => state.sync.notSaved)
  const [sheet, setSheet] = useState<'create' | 'join' | null>(null)
  const [linkFailure, setLinkFailure] = useState<string | null>(null)

  useEffect(() => {
    if (!invitation) return
    void join(invitation).then((failure) => {
      setLinkFailure(failure)

      dispatch(
        accountChanged({ invitation: null, ...(failure && { houseId: null }) }),
      )
    })
  }, [invitation, join, dispatch])

  if (invitation) {
    return (
      <Page>
        <Skeleton label={t('houses.joining')} />
      </Page>
    )
  }
  const stranded = notSaved.filter(
    ({ houseId }) => houses && !houses.some(({ id }) => id === houseId),
  )
  const closeSheet = (): void => setSheet(null)
  return (
    <Page>
      <Text variant="figure" role="heading">
        {t('houses.title')}
      </Text>
      {linkFailure && <Banner text={linkFailure} />}
      {problem && (
        <Banner
          text={problemText(problem)}
          action={{ label: t('common.retry'), onPress: reload }}
        />
      )}
      {!houses && !problem && <Skeleton label={t('common.loading')} />}
      {houses?.length === 0 && (
        <EmptyState
          icon="home"
          title={t('houses.emptyTitle')}
          text={t('houses.emptyText')}
        />
      )}
      {!!houses?.length && (
        <Card>
          {houses.map(({ id, name, currentMonthId }) => (
            <Row
              key={id}
              title={name}
              subtitle={format.month(currentMonthId)}
              left={<Avatar name={name} />}
              chevron
              onPress={() => openHouse(id)}
            />
          ))}
        </Card>
      )}
      <Button
        icon="plus"
        label={t('houses.create')}
        onPress={() => setSheet('create')}
      />
      <Button
        kind="secondary"
        icon="log-in"
        label={t('houses.join')}
        onPress={() => setSheet('join')}
      />
      {stranded.length > 0 && <NotSavedList entries={stranded} />}
      <SignedInAs />
      {sheet === 'create' && <CreateSheet onClose={closeSheet} />}
      {sheet === 'join' && <JoinSheet onClose={closeSheet} />}
    </Page>
  )
}
