import { useNavigationState } from '@react-navigation/native'
import {
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import { Provider } from 'react-redux'
import { createPausable } from '../store/pausable'
import { store } from '../store/store'

interface WhileChosenProps {
  tab: string
  children: ReactNode
}

/** A tab that is out of sight draws no changes. It catches up before it is seen again. */
export const WhileChosen = ({
  tab,
  children,
}: WhileChosenProps): ReactElement => {
  const isChosen = useNavigationState(
    ({ routes, index }) => routes[index]?.name === tab,
  )
  const [own] = useState(() => createPausable(store))
  useLayoutEffect(() => (isChosen ? undefined : own.pause()), [own, isChosen])
  return <Provider store={own}>{children}</Provider>
}
