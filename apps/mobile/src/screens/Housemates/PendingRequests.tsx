import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Section } from '../../components/Section'
import { useHouse } from '../../hooks/useHouse'
import { RequestRow } from './RequestRow'
import { requestsFor } from './requestsFor'

export const PendingRequests = (): ReactElement | null => {
  const { t } = useTranslation()
  const { books, me } = useHouse()
  const pending = requestsFor(books, me)

  if (pending.length === 0) return null
  return (
    <Section title={t('housemates.requests.title')}>
      <Card>
        {pending.map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
      </Card>
    </Section>
  )
}
