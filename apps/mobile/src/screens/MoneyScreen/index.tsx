import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Segments } from '../../components/Segments'
import { Deposits } from './Deposits'
import { SpecialMeals } from './SpecialMeals'
import { Utilities } from './Utilities'

const LISTS = {
  deposits: Deposits,
  utilities: Utilities,
  specialMeals: SpecialMeals,
}
type ListName = keyof typeof LISTS

export const MoneyScreen = (): ReactElement => {
  const { t } = useTranslation()
  const [shown, setShown] = useState<ListName>('deposits')
  const List = LISTS[shown]
  return (
    <List
      header={
        <Segments
          label={t('money.list')}
          choices={Object.keys(LISTS) as ListName[]}
          wordFor={(name) => t(`money.lists.${name}`)}
          value={shown}
          onChange={setShown}
        />
      }
    />
  )
}
