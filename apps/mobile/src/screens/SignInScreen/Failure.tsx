import type { Problem } from '@mess/shared/commands/refusal'
import type { ReactElement } from 'react'
import { Text } from '../../components/Text'
import { useProblemText } from '../../hooks/useProblemText'

interface FailureProps {
  problem: Problem | null
}

export const Failure = ({ problem }: FailureProps): ReactElement | null => {
  const problemText = useProblemText()
  return (
    problem && (
      <Text role="alert" tone="owes">
        {problemText(problem)}
      </Text>
    )
  )
}
