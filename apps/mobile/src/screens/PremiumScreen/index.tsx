import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { Row } from '../../components/Row'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { Skeleton } from '../../components/Skeleton'
import { Text } from '../../components/Text'
import { usePremium } from '../../hooks/usePremium'
import { Family } from './Family'
import { useEndDate } from './useEndDate'
import { useShop } from './useShop'

const BENEFITS = [
  ['report', 'file-text'],
  ['trend', 'trending-up'],
  ['noAds', 'eye-off'],
] as const

export const PremiumScreen = (): ReactElement => {
  const { t } = useTranslation()
  const endDate = useEndDate()
  const premium = usePremium()
  const shop = useShop(premium.userId)
  const { status, expiresAt, ownEnd, canBuy } = premium
  const price = shop.priceOf('premium.single')

  if (status === 'loading' || !price)
    return (
      <Screen>
        <Skeleton label={t('common.loading')} />
      </Screen>
    )

  const standing = expiresAt
    ? t(status === 'active' ? 'premium.active' : 'premium.expired', {
        date: endDate(expiresAt),
      })
    : t('premium.inactive')

  return (
    <Screen>
      {shop.chargesNothing && <Banner text={t('premium.chargesNothing')} />}
      <Card padded>
        <Text variant="title" role="heading">
          {standing}
        </Text>
        <Text tone="muted">{t('premium.everyHouse')}</Text>
        {canBuy && (
          <Button
            kind={status === 'active' ? 'secondary' : 'primary'}
            label={t(ownEnd ? 'premium.extend' : 'premium.buy', { price })}
            onPress={shop.buy}
          />
        )}
        <Button
          kind="plain"
          label={t('premium.restore')}
          onPress={shop.restore}
        />
      </Card>
      <Section title={t('premium.includes')}>
        <Card>
          {BENEFITS.map(([name, icon]) => (
            <Row
              key={name}
              title={t(`premium.benefits.${name}`)}
              left={<Icon name={icon} tone="accentText" />}
            />
          ))}
        </Card>
      </Section>
      <Family premium={premium} shop={shop} />
    </Screen>
  )
}
