import { resetPassword } from '@mess/shared/api/accounts'
import { createClient } from '@mess/shared/api/client'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { FormField } from '../../components/FormField'
import { laterRule } from '../../later/laterRule'
import { Page } from '../../components/Page'
import { resetAddress } from '../../platform/history'
import { accountChanged } from '../../store/account'
import { signIn, signOut } from '../../store/connection'
import { store, useAppDispatch, useAppSelector } from '../../store/store'
import { toastSet } from '../../store/ui'
import { Brand } from '../SignInScreen/Brand'
import { Failure } from '../SignInScreen/Failure'
import { useAttempt } from '../SignInScreen/useAttempt'

interface ResetPasswordScreenProps {
  token: string
  /** Called when the user wants a new link in place of a dead one. */
  onAskAgain(): void
}

export const ResetPasswordScreen = ({
  token,
  onAskAgain,
}: ResetPasswordScreenProps): ReactElement => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const server = useAppSelector((state) => state.account.server)
  const isSignedIn = useAppSelector((state) => state.account.session !== null)
  const { problem, attempt } = useAttempt()
  const { control, handleSubmit } = useForm({ defaultValues: { password: '' } })

  const leave = (): void => {
    resetAddress()
    dispatch(accountChanged({ resetToken: null }))
  }
  const save = async (password: string): Promise<void> => {
    const session = await resetPassword(createClient({ server }), {
      token,
      password,
    })
    // Read afresh: the reset itself may just have ended this browser's session.
    if (store.getState().account.session) await signOut()
    await signIn(server, session)
    leave()
    dispatch(toastSet({ text: t('auth.reset.done') }))
  }
  const submit = (): Promise<void> =>
    handleSubmit(({ password }) => attempt(() => save(password)))()
  const askAgain = (): void => {
    onAskAgain()
    leave()
  }

  return (
    <Page>
      <Brand
        icon="key"
        title={t('auth.reset.title')}
        text={t('auth.reset.text')}
      />
      <Card padded style={styles.form}>
        <FormField
          control={control}
          name="password"
          rule={laterRule('password')}
          label={t('auth.reset.password')}
          hint={t('auth.passwordHint')}
          secureTextEntry
          autoFocus
          autoCapitalize="none"
          autoComplete="new-password"
          onSubmitEditing={submit}
        />
        <Failure problem={problem} />
        {problem?.code === 'reset_link_invalid' && !isSignedIn ? (
          <Button label={t('auth.reset.askAgain')} onPress={askAgain} />
        ) : (
          <Button label={t('auth.reset.save')} onPress={submit} />
        )}
      </Card>
      <Button kind="plain" label={t('auth.reset.cancel')} onPress={leave} />
    </Page>
  )
}

const styles = StyleSheet.create({ form: { gap: 14 } })
