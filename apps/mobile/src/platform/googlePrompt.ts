import { exchangeCodeAsync } from 'expo-auth-session'
import { discovery } from 'expo-auth-session/providers/google'
import { promptGoogle } from './googleRequest'

/** An installed app gets a code, and trades it with PKCE. Null if cancelled. */
export const askGoogle = async (clientId: string): Promise<string | null> => {
  const answer = await promptGoogle({ clientId })
  if (!answer) return null
  const { request, params } = answer
  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri: request.redirectUri,
      code: params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    discovery,
  )
  return idToken ?? ''
}
