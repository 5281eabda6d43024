import { createTransport } from 'nodemailer'
import type { ResetDelivery } from '@mess/shared/api/accounts'
import words from '@mess/shared/locales/en/auth.json'

const TIMEOUT_MS = 15_000

export interface MailOptions {
  smtpUrl: string
  from: string
}

export interface ResetSender {
  delivery: ResetDelivery
  send(email: string, link: string): Promise<void>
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
    send: async (email, link) => {
      await transport.sendMail({
        from,
        // As an object it is one mailbox, and is not parsed as a list or group.
        to: { name: '', address: email },
        subject: words.mail.subject,
        text: words.mail.text.replace('{{link}}', link),
      })
    },
  }
}
