import { isManager } from '@mess/shared/commands/access'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Section } from '../../components/Section'
import { useHouse } from '../../hooks/useHouse'
import { RequestRow } from './RequestRow'

export const PendingRequests = () => {
  const { t } = useTranslation()
  const { books, house, me } = useHouse()
  const pending = Object.values(books.requests)
    .filter(
      ({ status, memberId }) =>
        status === 'pending' && books.members[memberId]?.active,
    )
    .sort((a, b) => a.updatedAt.localeCompare(b.updatedAt))

  if (!isManager(house, me) || pending.length === 0) return null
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
