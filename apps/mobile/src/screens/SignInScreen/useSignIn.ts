import {
  enterDemo,
  logIn,
  readConfig,
  register,
} from '@mess/shared/api/accounts'
import { createClient, type Client } from '@mess/shared/api/client'
import type { Session } from '@mess/shared/api/protocol'
import type { Problem } from '@mess/shared/commands/refusal'
import { useEffect, useState } from 'react'
import { useForm, type Control } from 'react-hook-form'
import { problemIn } from '../../hooks/useProblemText'
import { canChooseServer } from '../../platform/server'
import { signIn } from '../../store/connection'
import { useAppSelector } from '../../store/store'

interface Values {
  displayName: string
  email: string
  password: string
  server: string
}

interface SignIn {
  control: Control<Values>
  problem: Problem | null
  submit(): Promise<void>
  /** Null unless the server is a demo. */
  tryDemo: (() => Promise<void>) | null
}

/** A typed server address as an origin, or null. One with no scheme is HTTPS. */
export const originOf = (typed: string): string | null => {
  const match = /^(https?:\/\/)?([\w.:[\]-]+)\/*$/.exec(
    typed.trim().toLowerCase(),
  )
  return match && `${match[1] ?? 'https://'}${match[2]}`
}

export const useSignIn = (isNew: boolean): SignIn => {
  const server = useAppSelector(
    ({ account }) =>
      (canChooseServer && account.invitation?.server) || account.server,
  )
  const [problem, setProblem] = useState<Problem | null>(null)
  const [isDemo, setIsDemo] = useState(false)
  const { control, handleSubmit, setValue } = useForm<Values>({
    defaultValues: { displayName: '', email: '', password: '', server },
  })

  useEffect(() => {
    setValue('server', server)
    if (!server) return
    readConfig(createClient({ server })).then(
      ({ demo }) => setIsDemo(demo),
      () => setIsDemo(false),
    )
  }, [server, setValue])

  const enter = async (
    at: string,
    ask: (client: Client) => Promise<Session>,
  ): Promise<void> => {
    setProblem(null)
    try {
      await signIn(at, await ask(createClient({ server: at })))
    } catch (error) {
      setProblem(problemIn(error))
    }
  }

  const submit = handleSubmit(
    ({ server: typed, displayName, email, password }) =>
      enter(originOf(typed) ?? server, (client) =>
        isNew
          ? register(client, { displayName, email, password })
          : logIn(client, { email, password }),
      ),
  )

  return {
    control,
    problem,
    submit: () => submit(),
    tryDemo: isDemo ? () => enter(server, enterDemo) : null,
  }
}
