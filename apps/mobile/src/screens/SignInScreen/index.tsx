import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Segments } from '../../components/Segments'
import { Page } from '../../components/Page'
import { canChooseServer } from '../../platform/server'
import { useAppSelector } from '../../store/store'
import { Brand } from './Brand'
import { Failure } from './Failure'
import { Fields } from './Fields'
import { GoogleButton } from './GoogleButton'
import { useSignIn, type Mode } from './useSignIn'

const SUBMIT_LABELS = {
  newHere: 'auth.signUp',
  returning: 'auth.signIn',
  forgot: 'auth.forgot.send',
} as const

interface SignInScreenProps {
  firstMode?: Mode
}

export const SignInScreen = ({
  firstMode,
}: SignInScreenProps): ReactElement => {
  const { t } = useTranslation()
  const { hasExpired, invitation, server } = useAppSelector(
    (state) => state.account,
  )
  const { mode, setMode, control, problem, asked, submit, tryDemo, google } =
    useSignIn(firstMode ?? (hasExpired ? 'returning' : 'newHere'))
  // A link chooses where the password goes, so that is said in words.
  const invitedTo =
    canChooseServer && invitation?.server !== server && invitation?.server

  return (
    <Page>
      {mode === 'forgot' ? (
        <Brand
          icon={asked ? 'mail' : 'key'}
          title={t(`auth.forgot.${asked?.delivery ?? 'ask'}.title`)}
          text={t(`auth.forgot.${asked?.delivery ?? 'ask'}.text`, {
            email: asked?.email,
          })}
        />
      ) : (
        <>
          <Brand
            icon="book-open"
            title={t('common.appName')}
            text={t('auth.tagline')}
          />
          {invitation && (
            <Banner
              icon="mail"
              text={
                invitedTo
                  ? t('auth.invitedTo', { server: invitedTo })
                  : t('auth.invited')
              }
            />
          )}
          {hasExpired && <Banner text={t('auth.expired')} />}
          {tryDemo && (
            <Button kind="secondary" label={t('auth.demo')} onPress={tryDemo} />
          )}
          {google && <GoogleButton {...google} />}
        </>
      )}
      {!asked && (
        <Card padded style={styles.form}>
          {mode !== 'forgot' && (
            <Segments
              label={t('auth.mode')}
              choices={['newHere', 'returning'] as const}
              wordFor={(name) => t(`auth.${name}`)}
              value={mode}
              onChange={setMode}
            />
          )}
          <Fields mode={mode} control={control} onSubmit={submit} />
          <Failure problem={problem} />
          <Button label={t(SUBMIT_LABELS[mode])} onPress={submit} />
          {mode === 'returning' && (
            <Button
              kind="plain"
              label={t('auth.forgot.open')}
              onPress={() => setMode('forgot')}
            />
          )}
        </Card>
      )}
      {mode === 'forgot' && (
        <Button
          kind={asked ? 'primary' : 'plain'}
          label={t('auth.forgot.back')}
          onPress={() => setMode('returning')}
        />
      )}
      {asked && (
        <Button
          kind="plain"
          label={t('auth.forgot.again')}
          onPress={() => setMode('forgot')}
        />
      )}
    </Page>
  )
}

const styles = StyleSheet.create({ form: { gap: 14 } })
