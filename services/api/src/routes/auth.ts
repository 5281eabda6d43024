import * as z from 'zod'
import * as field from '@mess/shared/commands/fields'
import { LIMITS } from '@mess/shared/ledger/limits'
import { callerOf } from '../http/caller'
import { logIn, register } from '../services/accounts'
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
