import type { Problem } from '@mess/shared/commands/refusal'
import { useRef, useState } from 'react'
import { problemIn } from '../../hooks/useProblemText'

interface Attempt {
  /** Why the last attempt failed. */
  problem: Problem | null
  attempt(work: () => Promise<unknown>): Promise<void>
  dismiss(): void
}

/** One at a time: the keyboard's Enter does not wait for a busy button. */
export const useAttempt = (): Attempt => {
  const [problem, setProblem] = useState<Problem | null>(null)
  const isRunning = useRef(false)
  const dismiss = (): void => setProblem(null)
  const attempt: Attempt['attempt'] = async (work) => {
    if (isRunning.current) return
    isRunning.current = true
    dismiss()
    await work().catch((error: unknown) => setProblem(problemIn(error)))
    isRunning.current = false
  }
  return { problem, attempt, dismiss }
}
