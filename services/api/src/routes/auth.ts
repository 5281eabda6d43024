import * as z from 'zod'
import * as field from '@mess/shared/commands/fields'
import { Refusal } from '@mess/shared/commands/refusal'
import { LIMITS } from '@mess/shared/ledger/limits'
import { callerOf } from '../http/caller'
import { logIn, register } from '../services/accounts'
import { GoogleSignIn, type GoogleOptions } from '../services/google'
import type { Services } from '../services/services'
import { endSession } from '../services/sessions'
import type { Api } from './api'

const newAccount = z.object({
  email: field.email,
  password: field.password,
  displayName: field.name,
})

/** A password that is too short is simply a wrong one. */
const credentials = z.object({
  email: field.email,
  password: z.string().max(LIMITS.passwordMax, 'password_too_long'),
})

export const signInRoutes = (api: Api, services: Services): void => {
  api.post(
    '/auth/register',
    { schema: { summary: 'Create an account', body: newAccount } },
    ({ body }) => register(services, body),
  )
  api.post(
    '/auth/login',
    { schema: { summary: 'Sign in', body: credentials } },
    ({ body, ip }) => logIn(services, body, ip),
  )
}

export const googleRoute = (
  api: Api,
  { db }: Services,
  options?: GoogleOptions,
): void => {
  const google = options && new GoogleSignIn(db, options)
  api.post(
    '/auth/google',
    {
      schema: {
        summary: 'Sign in with a Google ID token',
        body: z.object({ idToken: z.string() }),
      },
    },
    ({ body, ip }) => {
      if (!google) throw new Refusal('google_not_set_up')
      return google.logIn(body.idToken, ip)
    },
  )
}

export const signOutRoute = (api: Api, services: Services): void => {
  api.post(
    '/auth/logout',
    { schema: { summary: 'End this session' } },
    async (request) => {
      await endSession(services, callerOf(request))
      return {}
    },
  )
}
