import type { Problem } from '@mess/shared/commands/refusal'
import type { TypedCall } from '@mess/shared/commands/registry'
import type { RefusedGroup } from '@mess/shared/refused/groups'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { problemIn } from '../../hooks/useProblemText'
import { shareText } from '../../platform/sharing'
import { connection } from '../../store/connection'
import { useAppDispatch } from '../../store/store'
import { toastSet } from '../../store/ui'

export interface WaysOn {
  /** Why the last step failed. */
  problem: Problem | null
  retry(): Promise<void>
  discard(done: string): Promise<void>
  /** Makes `calls` in the refused entries' place. */
  replace(calls: TypedCall[], done: string): Promise<void>
  share(text: string): Promise<void>
}

export const useWaysOn = ({ causes }: RefusedGroup): WaysOn => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const [problem, setProblem] = useState<Problem | null>(null)

  const attempt = async (step: () => Promise<string | null>): Promise<void> => {
    setProblem(null)
    try {
      const text = await step()
      if (text) dispatch(toastSet({ text }))
    } catch (error) {
      setProblem(problemIn(error))
    }
  }
  const forEach = async (verb: 'retry' | 'discard'): Promise<void> => {
    const { engine } = connection()
    await Promise.all(causes.map(({ id }) => engine[verb](id)))
  }

  return {
    problem,
    retry: () => attempt(() => forEach('retry').then(() => t('sync.retrying'))),
    discard: (done) => attempt(() => forEach('discard').then(() => done)),
    replace: (calls, done) =>
      attempt(async () => {
        // In this order, so that the phone never holds neither.
        await connection().engine.make(...calls)
        await forEach('discard')
        return done
      }),
    share: (text) =>
      attempt(async () =>
        (await shareText(text)) === 'copied' ? t('sync.copied') : null,
      ),
  }
}
