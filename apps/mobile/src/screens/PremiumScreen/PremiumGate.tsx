import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { EmptyState } from '../../components/EmptyState'
import { Skeleton } from '../../components/Skeleton'
import { usePremium } from '../../hooks/usePremium'
import { useHouseNavigation } from '../../navigation/routes'

interface Props {
  /** What someone without premium reads in place of the children. */
  title: string
  text: string
  children: ReactElement
}

export const PremiumGate = ({ title, text, children }: Props): ReactElement => {
  const { t } = useTranslation()
  const navigation = useHouseNavigation()
  const { status } = usePremium()
  if (status === 'active') return children
  if (status === 'loading') return <Skeleton label={t('common.loading')} />
  return (
    <Card>
      <EmptyState
        icon="star"
        title={title}
        text={text}
        action={{
          label: t('premium.see'),
          onPress: () => navigation.navigate('Premium'),
        }}
      />
    </Card>
  )
}
