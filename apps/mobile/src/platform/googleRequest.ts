import { AuthRequest, Prompt, type AuthRequestConfig } from 'expo-auth-session'
import { discovery } from 'expo-auth-session/providers/google'
import { googleRedirect } from './google'

interface Answer {
  request: AuthRequest
  params: Record<string, string>
}

/** Shows Google's account chooser. Null if the user backs out of it. */
export const promptGoogle = async (
  config: Omit<AuthRequestConfig, 'redirectUri'>,
): Promise<Answer | null> => {
  const request = new AuthRequest({
    ...config,
    redirectUri: googleRedirect() ?? '',
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
  })
  const result = await request.promptAsync(discovery)
  if (result.type === 'success') return { request, params: result.params }
  if (result.type === 'error' && result.params.error !== 'access_denied')
    throw result.error
  return null
}
