import type { TypedCall } from '@mess/shared/commands/registry'
import type { ReactNode, ReactElement } from 'react'
import { Button } from '../../components/Button'
import { Text } from '../../components/Text'
import { ProblemNote } from './ProblemNote'
import { useAttempt } from './useAttempt'

interface Props {
  call: TypedCall
  words: Record<'explain' | 'confirm' | 'done', string>
  danger?: boolean
  disabled?: boolean
  onDone: () => unknown
  children?: ReactNode
}

/** What a command will do, and the button that makes it. */
export const Confirmation = ({
  call,
  words,
  danger,
  disabled,
  onDone,
  children,
}: Props): ReactElement => {
  const { attempt, problem } = useAttempt(onDone)
  return (
    <>
      <Text>{words.explain}</Text>
      {children}
      <ProblemNote problem={problem} />
      <Button
        kind={danger ? 'danger' : 'primary'}
        label={words.confirm}
        disabled={disabled}
        onPress={() => attempt(call, words.done)}
      />
    </>
  )
}
