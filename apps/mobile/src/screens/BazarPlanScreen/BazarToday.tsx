import { dutyOn } from '@mess/shared/ledger/duties'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { Row } from '../../components/Row'
import { useHouse } from '../../hooks/useHouse'
import { useHouseNavigation } from '../../navigation/routes'

/** A longer note is read in full on the screen that a tap opens. */
const MOST_LINES = 8

export const BazarToday = (): ReactElement => {
  const { t } = useTranslation()
  const navigation = useHouseNavigation()
  const { books, me, names, today } = useHouse()
  const memberId = dutyOn(books, today)
  const note = books.notes.bazar?.text
  const open = (): void => navigation.navigate('BazarPlan')
  const duty = memberId
    ? t(memberId === me.id ? 'plan.today.mine' : 'plan.today.other', {
        name: names[memberId],
      })
    : t('plan.today.nobody')

  return (
    <Card>
      <Row
        title={duty}
        left={<Icon name="shopping-bag" size={20} tone="accentText" />}
        chevron
        onPress={open}
      />
      {!!note && (
        <Row
          lines={MOST_LINES}
          title={note}
          subtitle={t('plan.note.title')}
          left={<Icon name="edit-3" size={20} tone="accentText" />}
          onPress={open}
        />
      )}
    </Card>
  )
}
