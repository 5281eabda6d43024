import * as field from '@mess/shared/commands/fields'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Chips } from '../../components/Chips'
import { FormField } from '../../components/FormField'
import { Icon } from '../../components/Icon'
import { Page } from '../../components/Page'
import { Text } from '../../components/Text'
import { useProblemText } from '../../hooks/useProblemText'
import { canChooseServer } from '../../platform/server'
import { useAppSelector } from '../../store/store'
import { makeStyles } from '../../theme/useTheme'
import { originOf, useSignIn } from './useSignIn'

export const SignInScreen = (): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  const problemText = useProblemText()
  const { hasExpired, invitation } = useAppSelector((state) => state.account)
  const [mode, setMode] = useState<'newHere' | 'returning'>(
    hasExpired ? 'returning' : 'newHere',
  )
  const isNew = mode === 'newHere'
  const { control, problem, submit, tryDemo } = useSignIn(isNew)
  const checkPassword = (text: string): string | undefined =>
    text ? undefined : t('auth.passwordMissing')

  return (
    <Page>
      <View style={styles.brand}>
        <View style={styles.mark}>
          <Icon name="book-open" size={30} tone="onAccent" />
        </View>
        <Text variant="figure" role="heading">
          {t('common.appName')}
        </Text>
        <Text tone="muted" style={styles.tagline}>
          {t('auth.tagline')}
        </Text>
      </View>
      {invitation && <Banner icon="mail" text={t('auth.invited')} />}
      {hasExpired && <Banner text={t('auth.expired')} />}
      {tryDemo && (
        <Button kind="secondary" label={t('auth.demo')} onPress={tryDemo} />
      )}
      <Card padded style={styles.form}>
        <Chips
          label={t('auth.mode')}
          options={(['newHere', 'returning'] as const).map((value) => ({
            value,
            label: t(`auth.${value}`),
          }))}
          value={mode}
          onChange={setMode}
        />
        {isNew && (
          <FormField
            control={control}
            name="displayName"
            rule={field.name}
            label={t('auth.name')}
            autoComplete="name"
          />
        )}
        <FormField
          control={control}
          name="email"
          rule={field.email}
          label={t('auth.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
        />
        <FormField
          key={mode}
          control={control}
          name="password"
          rule={isNew ? field.password : checkPassword}
          label={t('auth.password')}
          hint={isNew ? t('auth.passwordHint') : undefined}
          secureTextEntry
          autoCapitalize="none"
          autoComplete={isNew ? 'new-password' : 'current-password'}
          onSubmitEditing={submit}
        />
        {canChooseServer && (
          <FormField
            control={control}
            name="server"
            rule={(text) => (originOf(text) ? undefined : t('auth.badServer'))}
            label={t('auth.server')}
            hint={t('auth.serverHint')}
            inputMode="url"
            autoCapitalize="none"
          />
        )}
        {problem && (
          <Text role="alert" tone="owes">
            {problemText(problem)}
          </Text>
        )}
        <Button
          label={t(isNew ? 'auth.signUp' : 'auth.signIn')}
          onPress={submit}
        />
      </Card>
    </Page>
  )
}

const useStyles = makeStyles((colors) => ({
  brand: { alignItems: 'center', gap: 6, paddingTop: 32, paddingBottom: 8 },
  mark: {
    width: 64,
    height: 64,
    marginBottom: 6,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  tagline: { textAlign: 'center' },
  form: { gap: 14 },
}))
