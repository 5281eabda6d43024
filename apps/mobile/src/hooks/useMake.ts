import type { Problem } from '@mess/shared/commands/refusal'
import type { TypedCall } from '@mess/shared/commands/registry'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { tick } from '../platform/haptics'
import { connection } from '../store/connection'
import { useAppDispatch } from '../store/store'
import { toastSet } from '../store/ui'
import { problemIn, useProblemText } from './useProblemText'

export interface Maker {
  /**
   * Makes commands and shows `done` in the undo bar. Resolves to null once they
   * are safely stored, or to the problem, which a form shows beside its fields.
   */
  make(calls: TypedCall[], done?: string): Promise<Problem | null>
  /** Shows a problem in the bar, for an action that has no form. */
  report(problem: Problem | null): void
}

export const useMake = (): Maker => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const problemText = useProblemText()

  return useMemo(() => {
    const report = (problem: Problem | null): void => {
      if (problem) dispatch(toastSet({ text: problemText(problem) }))
    }
    const make: Maker['make'] = async (calls, done) => {
      try {
        const { undo } = await connection().engine.make(...calls)
        const onPress = () =>
          undo?.().catch((error) => report(problemIn(error)))
        const action = undo ? { label: t('common.undo'), onPress } : undefined
        tick()
        if (done) dispatch(toastSet({ text: done, action }))
        return null
      } catch (error) {
        return problemIn(error)
      }
    }
    return { make, report }
  }, [t, dispatch, problemText])
}
