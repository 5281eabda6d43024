import { createHash, randomBytes, randomUUID } from 'node:crypto'

export const sha256 = (text: string): string =>
  createHash('sha256').update(text).digest('hex')

export const randomToken = (bytes: number): string =>
  randomBytes(bytes).toString('base64url')

/** Tells one history from another, so it need only be unlikely to repeat. */
export const newMark = (): string => randomUUID().slice(-12)

/** A version 8 uuid that is always the same for the same parts. */
export const derivedUuid = (...parts: string[]): string =>
  sha256(JSON.stringify(parts)).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/,
    '$1-$2-8$3-a$4-$5',
  )
