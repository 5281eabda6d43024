import { useNavigationState } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { Paused } from '../components/Paused'

interface WhileChosenProps {
  tab: string
  children: ReactNode
}

/** Follows the books only while its tab is the one on show. */
export const WhileChosen = ({
  tab,
  children,
}: WhileChosenProps): ReactElement => {
  const isChosen = useNavigationState(
    ({ routes, index }) => routes[index]?.name === tab,
  )
  return <Paused when={!isChosen}>{children}</Paused>
}
