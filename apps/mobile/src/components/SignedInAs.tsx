import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { signOut } from '../store/connection'
import { useAppSelector } from '../store/store'
import { Avatar } from './Avatar'
import { Banner } from './Banner'
import { Button } from './Button'
import { Card } from './Card'
import { Row } from './Row'
import { Section } from './Section'

/** Who is signed in, and the way out, which first warns of unsent entries. */
export const SignedInAs = (): ReactElement | null => {
  const { t } = useTranslation()
  const user = useAppSelector((state) => state.account.session?.user)
  const unsent = useAppSelector((state) => state.sync.pending.length)
  const [isWarned, setIsWarned] = useState(false)
  if (!user) return null
  const showsWarning = isWarned && unsent > 0
  const handleSignOut = (): Promise<void> | void =>
    unsent && !isWarned ? setIsWarned(true) : signOut()
  return (
    <>
      <Section title={t('settings.account')}>
        <Card>
          <Row
            title={user.displayName}
            subtitle={user.email}
            left={<Avatar name={user.displayName} />}
          />
        </Card>
      </Section>
      {showsWarning && (
        <Banner text={t('settings.unsent', { count: unsent })} />
      )}
      <Button
        kind="danger"
        label={t(showsWarning ? 'settings.signOutAnyway' : 'settings.signOut')}
        onPress={handleSignOut}
      />
    </>
  )
}
