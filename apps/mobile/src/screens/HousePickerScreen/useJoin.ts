import { readConfig } from '@mess/shared/api/accounts'
import { joinHouse } from '@mess/shared/api/houses'
import type { Invitation } from '@mess/shared/input/invite'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { problemIn, useProblemText } from '../../hooks/useProblemText'
import { newId } from '../../platform/ids'
import { connection, openHouse } from '../../store/connection'
import { useAppSelector } from '../../store/store'

/** Joins a house and opens it. Resolves to the reason if it cannot. */
export const useJoin = (): ((
  invitation: Invitation,
) => Promise<string | null>) => {
  const { t } = useTranslation()
  const problemText = useProblemText()
  const ownServer = useAppSelector((state) => state.account.server)

  return useCallback(
    async ({ server = ownServer, ...invite }) => {
      try {
        const { client } = connection()
        // Neither server is given the other's secret.
        const isOurs =
          server === ownServer ||
          server === (await readConfig(client)).publicUrl
        if (!isOurs) return t('houses.otherServer', { server })
        await openHouse((await joinHouse(client, newId(), invite)).id)
        return null
      } catch (error) {
        return problemText(problemIn(error))
      }
    },
    [ownServer, problemText, t],
  )
}
