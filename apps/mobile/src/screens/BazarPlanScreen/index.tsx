import type { Day } from '@mess/shared/ledger/dates'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { LockedEntrySheet } from '../../components/LockedEntrySheet'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { useHouse } from '../../hooks/useHouse'
import { useMissingPermission } from '../../hooks/useMissingPermission'
import { DutyRoster } from './DutyRoster'
import { DutySheet } from './DutySheet'
import { NoteSheet } from './NoteSheet'

export const BazarPlanScreen = (): ReactElement => {
  const { t } = useTranslation()
  const { books, names, isClosed } = useHouse()
  const missing = useMissingPermission('bazarEntry')
  const [open, setOpen] = useState<{ day?: Day } | null>(null)
  const note = books.notes.bazar
  const close = (): void => setOpen(null)

  const sheetFor = (day?: Day): ReactElement => {
    if (missing) {
      return (
        <LockedEntrySheet
          title={t(day ? 'plan.duty.title' : 'plan.note.title')}
          requestable="bazarEntry"
          onClose={close}
        />
      )
    }
    return day ? (
      <DutySheet day={day} onClose={close} />
    ) : (
      <NoteSheet onClose={close} />
    )
  }

  return (
    <Screen>
      {!isClosed && (
        <Section
          title={t('plan.note.title')}
          action={
            <Button
              kind="plain"
              icon="edit-2"
              label={t(note?.text ? 'plan.note.edit' : 'plan.note.write')}
              onPress={() => setOpen({})}
            />
          }
          footer={
            note?.text && t('plan.note.by', { name: names[note.updatedBy] })
          }
        >
          <Card padded>
            <Text selectable tone={note?.text ? 'text' : 'muted'}>
              {note?.text || t('plan.note.empty')}
            </Text>
          </Card>
        </Section>
      )}
      <DutyRoster onOpen={isClosed ? undefined : (day) => setOpen({ day })} />
      {open && sheetFor(open.day)}
    </Screen>
  )
}
