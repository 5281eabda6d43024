import { joinLink } from '@mess/shared/input/invite'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Page } from '../../components/Page'
import { canChooseServer } from '../../platform/server'
import { accountChanged, type ForeignLink } from '../../store/account'
import { signOut } from '../../store/connection'
import { useAppDispatch, useAppSelector } from '../../store/store'
import { Brand } from '../SignInScreen/Brand'

interface OtherServerScreenProps {
  link: ForeignLink
}

/** A join link of another server, which is sent nothing until the user goes there. */
export const OtherServerScreen = ({
  link,
}: OtherServerScreenProps): ReactElement => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const own = useAppSelector((state) => state.account.server)
  const unsent = useAppSelector((state) => state.sync.pending.length)
  const way = canChooseServer ? 'signIn' : 'open'

  const stay = (): void => void dispatch(accountChanged({ foreignLink: null }))
  const signInThere = async (): Promise<void> => {
    await signOut()
    dispatch(accountChanged({ invitation: link }))
  }
  const openThere = async (): Promise<void> => {
    await Linking.openURL(joinLink(link.server, link.joinToken))
    stay()
  }

  return (
    <Page>
      <Brand
        icon="server"
        title={t('auth.otherServer.title')}
        text={t(`auth.otherServer.${way}.text`, { server: link.server, own })}
      />
      {canChooseServer && unsent > 0 && (
        <Banner text={t('auth.otherServer.unsent', { count: unsent })} />
      )}
      <Button
        label={t(`auth.otherServer.${way}.action`)}
        onPress={canChooseServer ? signInThere : openThere}
      />
      <Button kind="plain" label={t('auth.otherServer.stay')} onPress={stay} />
    </Page>
  )
}
