import { preferredLanguage } from '@mess/shared/locales/languages'
import i18next from 'i18next'
import {
  enterDemo,
  logIn,
  register,
  requestReset,
  type ResetDelivery,
} from '@mess/shared/api/accounts'
import { createClient } from '@mess/shared/api/client'
import type { Problem } from '@mess/shared/commands/refusal'
import { originOf } from '@mess/shared/input/origin'
import { useEffect, useState } from 'react'
import { useForm, useWatch, type Control } from 'react-hook-form'
import { googleClientFor } from '../../platform/google'
import { canChooseServer } from '../../platform/server'
import { signIn } from '../../store/connection'
import { useAppSelector } from '../../store/store'
import { useAttempt } from './useAttempt'
import { useServerConfig } from './useServerConfig'

export type Mode = 'newHere' | 'returning' | 'forgot'

export interface Values {
  displayName: string
  email: string
  password: string
  server: string
}

interface SignIn {
  mode: Mode
  setMode(mode: Mode): void
  control: Control<Values>
  problem: Problem | null
  /** Set once a reset link has been asked for. */
  asked: { email: string; delivery: ResetDelivery } | null
  submit(): Promise<void>
  /** Null unless the server is a demo. */
  tryDemo: (() => Promise<void>) | null
  /** Null unless the server and this device can both do Google sign-in. */
  google: { server: string; clientId: string } | null
}

export const useSignIn = (firstMode: Mode): SignIn => {
  const offered = useAppSelector(
    ({ account }) =>
      (canChooseServer && account.invitation?.server) || account.server,
  )
  const [mode, setMode] = useState(firstMode)
  const [asked, setAsked] = useState<SignIn['asked']>(null)
  const { problem, attempt, dismiss } = useAttempt()
  const { control, handleSubmit, setValue, clearErrors } = useForm<Values>({
    defaultValues: {
      displayName: '',
      email: '',
      password: '',
      server: offered,
    },
  })
  useEffect(() => setValue('server', offered), [offered, setValue])

  const server = originOf(useWatch({ control, name: 'server' })) ?? offered
  const config = useServerConfig(originOf(offered) ?? offered)
  const { demo, google } = (server === originOf(offered) && config) || {}
  const clientId = google && googleClientFor(server, google)

  const send = async ({
    displayName,
    email,
    password,
  }: Values): Promise<void> => {
    const client = createClient({ server })
    if (mode === 'forgot') {
      const { delivery } = await requestReset(client, {
        email,
        language: preferredLanguage([i18next.language]),
      })
      return setAsked({ email: email.trim(), delivery })
    }
    const session = await (mode === 'newHere'
      ? register(client, { displayName, email, password })
      : logIn(client, { email, password }))
    await signIn(server, session)
  }
  const tryDemo = async (): Promise<void> =>
    signIn(server, await enterDemo(createClient({ server })))

  return {
    mode,
    setMode: (next) => {
      dismiss()
      clearErrors()
      setAsked(null)
      setMode(next)
    },
    control,
    problem,
    asked,
    submit: () => handleSubmit((values) => attempt(() => send(values)))(),
    tryDemo: demo ? () => attempt(tryDemo) : null,
    google: clientId ? { server, clientId } : null,
  }
}
