import { logInWithGoogle } from '@mess/shared/api/accounts'
import { createClient } from '@mess/shared/api/client'
import { Refusal } from '@mess/shared/commands/refusal'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { signIn } from '../../store/connection'
import { Failure } from './Failure'
import { useAttempt } from './useAttempt'

const loadPrompt = () => import('../../platform/googlePrompt')

interface GoogleButtonProps {
  server: string
  clientId: string
}

export const GoogleButton = ({
  server,
  clientId,
}: GoogleButtonProps): ReactElement => {
  const { t } = useTranslation()
  const { problem, attempt } = useAttempt()
  // Loaded ahead, as a browser blocks a pop-up that opens long after the tap.
  useEffect(() => void loadPrompt().catch(() => {}), [])

  const enter = async (): Promise<void> => {
    const idToken = await loadPrompt()
      .then(({ askGoogle }) => askGoogle(clientId))
      .catch((error?: { code?: string }) => {
        const isBlocked = error?.code === 'ERR_WEB_BROWSER_BLOCKED'
        throw new Refusal(isBlocked ? 'popup_blocked' : 'google_unfinished')
      })
    if (idToken === null) return
    await signIn(
      server,
      await logInWithGoogle(createClient({ server }), idToken),
    )
  }

  return (
    <>
      <Button
        kind="secondary"
        label={t('auth.google')}
        onPress={() => attempt(enter)}
      />
      <Failure problem={problem} />
    </>
  )
}
