import { openFigures } from '@mess/shared/ledger/figures'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'

/** What a person still owes or is owed; undefined once they are square. */
export const useBalanceWords = (): ((id: string) => string | undefined) => {
  const { t } = useTranslation()
  const format = useFormat()
  const { members } = openFigures(useHouse().books)
  return (id: string): string | undefined => {
    const balance = members.find(({ memberId }) => memberId === id)?.balance
    if (!balance) return undefined
    return t(`housemates.departure.${balance < 0 ? 'owes' : 'credit'}`, {
      amount: format.money(Math.abs(balance)),
    })
  }
}
