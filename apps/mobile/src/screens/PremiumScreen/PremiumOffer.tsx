import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { Row } from '../../components/Row'
import { usePremium } from '../../hooks/usePremium'
import { useHouseNavigation } from '../../navigation/routes'

/** The app's only ad. */
export const PremiumOffer = (): ReactElement | null => {
  const { t } = useTranslation()
  const navigation = useHouseNavigation()
  const { status } = usePremium()
  if (status === 'active' || status === 'loading') return null
  return (
    <Card>
      <Row
        title={t('premium.offerTitle')}
        subtitle={t('premium.offerText')}
        left={<Icon name="star" tone="accentText" />}
        chevron
        onPress={() => navigation.navigate('Premium')}
      />
    </Card>
  )
}
