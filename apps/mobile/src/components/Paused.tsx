import {
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import { Provider, useStore } from 'react-redux'
import { createPausable } from '../store/pausable'

interface PausedProps {
  when: boolean
  children: ReactNode
}

/** For what is out of sight: it draws no changes, and catches up before it is seen again. */
export const Paused = ({ when, children }: PausedProps): ReactElement => {
  const store = useStore()
  const [own] = useState(() => createPausable(store))
  useLayoutEffect(() => (when ? own.pause() : undefined), [own, when])
  return <Provider store={own}>{children}</Provider>
}
