import { plainText } from './digits'

/** No 0, O, 1, I or L: they are misread when said aloud or written down. */
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789'
export const CODE_LENGTH = 6

export type Invitation = ({ code: string } | { joinToken: string }) & {
  /** The server that a link points at. A bare House ID names none. */
  server?: string
}

export const cleanCode = (typed: string): string =>
  plainText(typed).replace(/[ #-]/g, '').toUpperCase()

export const joinLink = (server: string, joinToken: string): string =>
  `${server}/join/${joinToken}`

const WEB_LINK = /(https?:\/\/[^\s/?#@]+)\/join\/([\w-]+)/i
const APP_LINK = /:\/\/\S*?join\/([\w-]+)(?:\?server=([^\s&#]+))?/i
const ORIGIN = /^https?:\/\/[^\s/?#@]+$/i

const serverIn = (encoded = ''): string | undefined => {
  const server = encoded.replace(/%3A/gi, ':').replace(/%2F/gi, '/')
  return ORIGIN.test(server) ? server.toLowerCase() : undefined
}

/** Reads a House ID, a link, or a whole pasted message that holds a link. */
export const parseInvitation = (typed: string): Invitation | null => {
  const text = plainText(typed)
  const web = WEB_LINK.exec(text)
  if (web?.[2]) return { joinToken: web[2], server: serverIn(web[1]) }
  const app = APP_LINK.exec(text)
  if (app?.[1]) return { joinToken: app[1], server: serverIn(app[2]) }
  const code = cleanCode(text)
  return code.length === CODE_LENGTH ? { code } : null
}
