export const RESET_PATH = '/reset'

/** The token is in the fragment, which a browser sends to no proxy's log. */
export const resetLink = (server: string, token: string): string =>
  `${server}${RESET_PATH}#${token}`

/** The token of a reset link, which may have been cut short; else null. */
export const resetTokenIn = (url: string): string | null => {
  const match = new RegExp(
    `^https?://[^/]+${RESET_PATH}(?![\\w/])[^#]*#?(\\w*)`,
  ).exec(url)
  return match?.[1] ?? null
}
