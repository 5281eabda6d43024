import { createTransport } from 'nodemailer'
import type { ResetDelivery } from '@mess/shared/api/accounts'
import bn from '@mess/shared/locales/bn/auth.json'
import en from '@mess/shared/locales/en/auth.json'
import type { Language } from '@mess/shared/locales/languages'

const TIMEOUT_MS = 15_000
const WORDS: Record<Language, typeof en.mail> = { en: en.mail, bn: bn.mail }

export interface MailOptions {
  smtpUrl: string
  from: string
}

export interface ResetSender {
  delivery: ResetDelivery
  send(email: string, link: string, language: Language): Promise<void>
}

export const consoleSender: ResetSender = {
  delivery: 'console',
  send: async (email, link) => {
    // Anyone can register an email, and a terminal obeys control characters.
    const shown = email.replace(/\p{Cc}/gu, '?')
    console.log(`Password reset link for ${shown}: ${link}`)
  },
}

export const mailSender = ({ smtpUrl, from }: MailOptions): ResetSender => {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  })
  return {
    delivery: 'mail',
    send: async (email, link, language) => {
      const { subject, text } = WORDS[language]
      await transport.sendMail({
        from,
        // As an object it is one mailbox, and is not parsed as a list or group.
        to: { name: '', address: email },
        subject,
        text: text.replace('{{link}}', link),
      })
    },
  }
}
