import type { Problem } from '@mess/shared/commands/refusal'
import { Banner } from '../../components/Banner'
import { useProblemText } from '../../hooks/useProblemText'

interface Props {
  problem: Problem | null
}

export const ProblemNote = ({ problem }: Props) => {
  const problemText = useProblemText()
  return problem && <Banner icon="alert-circle" text={problemText(problem)} />
}
