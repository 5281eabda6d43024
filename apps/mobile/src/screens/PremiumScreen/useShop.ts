import type { ProductId } from '@mess/shared/commands/premium'
import { useCallback, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { problemIn, useProblemText } from '../../hooks/useProblemText'
import { localBilling, type Product } from '../../platform/billing'
import { connection } from '../../store/connection'
import { keepPremium } from '../../store/premiumMemory'
import { useAppDispatch } from '../../store/store'
import { toastSet } from '../../store/ui'

export interface Shop {
  chargesNothing: boolean
  /** What `quantity` of a product costs; null until the prices are known. */
  priceOf(productId: ProductId, quantity?: number): string | null
  /** These say how it went in the bar, and never reject. */
  buy(): Promise<void>
  addHousemates(memberIds: string[]): Promise<void>
  restore(): Promise<void>
}

export const useShop = (userId: string): Shop => {
  const { t, i18n } = useTranslation()
  const dispatch = useAppDispatch()
  const problemText = useProblemText()
  const [billing] = useState(() => localBilling(connection()))
  const [products, setProducts] = useState<Product[]>([])

  const say = (text: string): void => void dispatch(toastSet({ text }))
  const fail = useCallback(
    (error: unknown): void =>
      void dispatch(toastSet({ text: problemText(problemIn(error)) })),
    [dispatch, problemText],
  )

  useEffect(() => {
    billing.listProducts().then(setProducts, fail)
  }, [billing, fail])

  return {
    chargesNothing: billing.chargesNothing,
    priceOf: (productId, quantity = 1) => {
      const product = products.find(({ id }) => id === productId)
      if (!product) return null
      return new Intl.NumberFormat(i18n.language, {
        style: 'currency',
        currency: product.currency,
      }).format((product.price * quantity) / 100)
    },
    buy: () =>
      billing
        .purchase('premium.single')
        .then(() => say(t('premium.bought')), fail),
    addHousemates: (memberIds) =>
      billing
        .purchase('premium.family', memberIds)
        .then(() => say(t('premium.added', { count: memberIds.length })), fail),
    restore: () =>
      billing.restore().then((found) => {
        keepPremium(userId, found)
        const isActive = found.status === 'active'
        say(t(isActive ? 'premium.restored' : 'premium.nothingToRestore'))
      }, fail),
  }
}
