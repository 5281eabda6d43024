import type { GoogleClients } from '@mess/shared/api/accounts'

export const googleRedirect = (): string | undefined => window.location.origin

/** Google returns only to a page on HTTPS or on localhost. */
export const googleClientFor = (
  _server: string,
  clients: GoogleClients,
): string | undefined => (window.isSecureContext ? clients.web : undefined)
