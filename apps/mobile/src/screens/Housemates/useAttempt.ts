import type { Problem } from '@mess/shared/commands/refusal'
import type { TypedCall } from '@mess/shared/commands/registry'
import { useState } from 'react'
import { useMake } from '../../hooks/useMake'

interface Attempt {
  attempt(call: TypedCall, done?: string): Promise<void>
  problem: Problem | null
}

/** Makes one command, and keeps its refusal to show beside the button. */
export const useAttempt = (onDone?: () => unknown): Attempt => {
  const { make } = useMake()
  const [problem, setProblem] = useState<Problem | null>(null)
  const attempt = async (call: TypedCall, done?: string): Promise<void> => {
    const refusal = await make([call], done)
    setProblem(refusal)
    if (!refusal) await onDone?.()
  }
  return { attempt, problem }
}
