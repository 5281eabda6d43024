import type { TypedCall } from '@mess/shared/commands/registry'
import type { MonthId } from '@mess/shared/ledger/dates'
import { useState } from 'react'
import { useHouse } from '../../hooks/useHouse'
import { useMake } from '../../hooks/useMake'
import { useProblemText } from '../../hooks/useProblemText'

export interface Saving {
  monthId: MonthId
  failure: string | undefined
  setFailure(failure: string): void
  save(call: TypedCall, said?: string): Promise<void>
}

/** Makes a sheet's one command, then closes the sheet or says why not. */
export const useSave = (done: string, onClose: () => void): Saving => {
  const { make } = useMake()
  const problemText = useProblemText()
  // Fixed at opening, so that a month closed meanwhile refuses the save.
  const [monthId] = useState(useHouse().house.currentMonthId)
  const [failure, setFailure] = useState<string>()

  const save = async (call: TypedCall, said = done): Promise<void> => {
    setFailure(undefined)
    const refusal = await make([call], said)
    if (refusal) setFailure(problemText(refusal))
    else onClose()
  }
  return { monthId, failure, setFailure, save }
}
