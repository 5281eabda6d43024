import { cellAt, type CellAddress } from '@mess/shared/ledger/meals'
import { currentRowOf } from '@mess/shared/ledger/roster'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Avatar } from '../../components/Avatar'
import { Card } from '../../components/Card'
import { Row } from '../../components/Row'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useStampWords } from '../../hooks/useStampWords'

interface CellStoryProps {
  at: CellAddress
}

/** Who last set a cell, to what, and when. */
export const CellStory = ({ at }: CellStoryProps): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { books, house, names } = useHouse()
  const stampWords = useStampWords(house.timeZone)
  const cell = cellAt(books, at)
  if (!cell) return <Text tone="muted">{t('meals.story.never')}</Text>

  const { count, loweredFrom, updatedBy } = cell
  const name = names[currentRowOf(books, updatedBy)?.id ?? updatedBy] ?? ''
  const typed = loweredFrom ? 'lowered' : 'set'
  const kind = count === null ? 'cleared' : cell.untouched ? 'filled' : typed
  return (
    <Card>
      <Row
        left={<Avatar name={name} />}
        title={t(`meals.story.${kind}`, {
          name,
          value: format.count(count ?? 0),
          from: format.count(loweredFrom ?? 0),
        })}
        subtitle={t('meals.story.when', stampWords(cell.updatedAt))}
      />
    </Card>
  )
}
