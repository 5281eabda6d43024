import type { AddressInfo } from 'node:net'
import * as z from 'zod'
import * as field from '@mess/shared/commands/fields'
import { LANGUAGES } from '@mess/shared/locales/languages'
import { localUrl } from '../addresses'
import { PasswordResets } from '../services/passwordResets'
import {
  consoleSender,
  mailSender,
  type MailOptions,
} from '../services/resetMail'
import type { Services } from '../services/services'
import type { Api } from './api'

const ownUrl = (api: Api): string => {
  const { address, port } = api.server.address() as AddressInfo
  return localUrl(address, port)
}

export const resetRoutes = (
  api: Api,
  services: Services,
  publicUrl: () => string | null,
  mail?: MailOptions,
): void => {
  let localOrigin = ''
  // A server that is stopping still answers, but no longer has an address.
  api.server.once('listening', () => (localOrigin = ownUrl(api)))
  const resets = new PasswordResets(
    services,
    mail ? mailSender(mail) : consoleSender,
    () => publicUrl() ?? localOrigin,
  )
  api.addHook('onClose', () => resets.settle())
  api.post(
    '/auth/forgot',
    {
      schema: {
        summary: 'Send a reset link, if the email has a password account',
        body: z.object({
          email: field.email,
          language: z.enum(LANGUAGES).default('en'),
        }),
      },
    },
    async ({ body, ip }) => ({
      delivery: await resets.request(body, ip),
    }),
  )
  api.post(
    '/auth/reset',
    {
      schema: {
        summary: "Set a new password with a reset link's token, and sign in",
        body: z.object({ token: z.string(), password: field.password }),
      },
    },
    ({ body, ip }) => resets.complete(body, ip),
  )
}
