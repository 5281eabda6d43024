import { SLOTS, type Slot } from '@mess/shared/ledger/rows'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '../../components/Card'
import { NotificationHint } from '../../components/NotificationHint'
import { Row } from '../../components/Row'
import { Section } from '../../components/Section'
import { Toggle } from '../../components/Toggle'
import { notifier } from '../../platform/notifier'
import { setReminder, useReminders, type Reminder } from '../../store/reminders'
import { useAppDispatch } from '../../store/store'
import { toastSet } from '../../store/ui'
import { TimePicker } from './TimePicker'

export const Reminders = (): ReactElement => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { reminders } = useReminders()
  const change = (slot: Slot, changes: Partial<Reminder>): void =>
    void setReminder(slot, changes).catch(() =>
      dispatch(toastSet({ text: t('reminders.failed') })),
    )
  return (
    <Section
      title={t('reminders.title')}
      footer={t(`reminders.footer.${notifier.device}`)}
    >
      <Card>
        {SLOTS.map((slot) => (
          <View key={slot}>
            <Toggle
              label={t(`reminders.switches.${slot}`)}
              value={reminders[slot].enabled}
              onChange={(enabled) => change(slot, { enabled })}
            />
            {reminders[slot].enabled && (
              <Row
                title={t('reminders.time')}
                right={
                  <TimePicker
                    label={t(`reminders.times.${slot}`)}
                    value={reminders[slot].time}
                    onChange={(time) => change(slot, { time })}
                  />
                }
              />
            )}
          </View>
        ))}
      </Card>
      {SLOTS.some((slot) => reminders[slot].enabled) && <NotificationHint />}
    </Section>
  )
}
