import { amountText, parseAmount } from '@mess/shared/input/amount'
import type { Hundredths } from '@mess/shared/ledger/money'
import { useEffect, useRef } from 'react'
import { useWatch, type UseFormReturn } from 'react-hook-form'
import type { TextInputChangeEvent } from 'react-native'
import { useHouse } from '../../hooks/useHouse'
import { itemsOf, priceOfItems, type ReceiptValues } from './helpers'

interface ItemsTotal {
  itemsPrice: Hundredths
  mismatched: boolean
  handleTotalTyped(event: TextInputChangeEvent): void
}

/** Fills the total from the items' prices until someone types over it. */
export const useItemsTotal = ({
  control,
  setValue,
  clearErrors,
}: UseFormReturn<ReceiptValues>): ItemsTotal => {
  const { currency } = useHouse().house
  const [total, items, draft] = useWatch({
    control,
    name: ['total', 'items', 'draft'],
  })
  const itemsPrice = priceOfItems(itemsOf({ items, draft }, currency))
  const amount = parseAmount(total, { currency }).value
  const differs = amount !== undefined && amount !== itemsPrice
  const typedOver = useRef(differs)
  const lastPrice = useRef(itemsPrice)

  useEffect(() => {
    if (lastPrice.current === itemsPrice) return
    lastPrice.current = itemsPrice
    if (typedOver.current) return
    setValue('total', itemsPrice ? amountText(itemsPrice) : '', {
      shouldDirty: true,
    })
    clearErrors('total')
  }, [itemsPrice, setValue, clearErrors])

  return {
    itemsPrice,
    mismatched: differs && itemsPrice > 0,
    handleTotalTyped: ({ nativeEvent }: TextInputChangeEvent) => {
      typedOver.current = nativeEvent.text.trim() !== ''
    },
  }
}
