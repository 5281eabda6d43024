import { isCovered, premiumEnd } from '@mess/shared/ledger/premium'
import { activeMembers } from '@mess/shared/ledger/roster'
import type { Member } from '@mess/shared/ledger/rows'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { CheckRow } from '../../components/CheckRow'
import { Icon } from '../../components/Icon'
import { Row } from '../../components/Row'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import type { Premium } from '../../hooks/usePremium'
import { useEndDate } from './useEndDate'
import type { Shop } from './useShop'

interface Props {
  premium: Premium
  shop: Shop
}

export const Family = ({ premium, shop }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const endDate = useEndDate()
  const { books, me, names } = useHouse()
  const [ticked, setTicked] = useState<Record<string, boolean>>({})
  const { terms, ownEnd } = premium

  const housemates = activeMembers(books.members).filter(
    ({ id, userId }) => userId && id !== me.id,
  )
  const canAdd = ({ userId }: Member): boolean =>
    !!ownEnd && !isCovered(terms, userId as string, ownEnd)
  const addable = housemates.filter(canAdd)
  const chosen = addable.map(({ id }) => id).filter((id) => ticked[id])

  const row = (member: Member): ReactElement => {
    const { id, userId } = member
    const end = premiumEnd(terms, userId as string)
    return canAdd(member) ? (
      <CheckRow
        key={id}
        label={names[id] ?? ''}
        value={!!ticked[id]}
        onChange={(value) => setTicked({ ...ticked, [id]: value })}
      />
    ) : (
      <Row
        key={id}
        title={names[id] ?? ''}
        subtitle={t('premium.covered', { date: end && endDate(end) })}
        left={<Icon name="star" size={22} tone="accentText" />}
      />
    )
  }

  return (
    <Section title={t('premium.family')} footer={t('premium.otherHouses')}>
      <Card padded>
        <Text>
          {t('premium.familyPrice', { price: shop.priceOf('premium.family') })}
        </Text>
        {!ownEnd && <Text tone="muted">{t('premium.familyFirst')}</Text>}
        {ownEnd && !housemates.length && (
          <Text tone="muted">{t('premium.noHousemates')}</Text>
        )}
      </Card>
      {ownEnd && housemates.length > 0 && <Card>{housemates.map(row)}</Card>}
      {addable.length > 0 && (
        <Button
          label={
            chosen.length
              ? t('premium.add', {
                  count: chosen.length,
                  people: format.count(chosen.length),
                  price: shop.priceOf('premium.family', chosen.length),
                })
              : t('premium.choose')
          }
          disabled={!chosen.length}
          onPress={() => shop.addHousemates(chosen)}
        />
      )}
    </Section>
  )
}
