import type { Problem } from '@mess/shared/commands/refusal'
import type { ReactElement } from 'react'
import { Banner } from '../../components/Banner'
import { useProblemText } from '../../hooks/useProblemText'

interface Props {
  problem: Problem | null
}

export const ProblemNote = ({ problem }: Props): ReactElement | null => {
  const problemText = useProblemText()
  return problem && <Banner icon="alert-circle" text={problemText(problem)} />
}
