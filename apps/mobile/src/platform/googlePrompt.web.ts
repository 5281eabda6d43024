import { ResponseType } from 'expo-auth-session'
import { maybeCompleteAuthSession } from 'expo-web-browser'
import { promptGoogle } from './googleRequest'
import { newId } from './ids'

// Google's pop-up ends on Sign-in, which loads this and hands its answer back.
maybeCompleteAuthSession()

/** A page can keep no secret, so it asks for the ID token itself. Null if cancelled. */
export const askGoogle = async (clientId: string): Promise<string | null> => {
  const answer = await promptGoogle({
    clientId,
    responseType: ResponseType.IdToken,
    usePKCE: false,
    extraParams: { nonce: newId() },
  })
  return answer && (answer.params.id_token ?? '')
}
