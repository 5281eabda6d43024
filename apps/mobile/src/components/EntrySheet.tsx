import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { EntryActions } from '../hooks/useEntryForm'
import { useProblemText } from '../hooks/useProblemText'
import { Banner } from './Banner'
import { Button } from './Button'
import { Sheet } from './Sheet'
import { Text } from './Text'

interface Props {
  title: string
  actions: EntryActions
  /** Something to know before saving, which does not prevent it. */
  warning?: string
  onClose: () => void
  children: ReactNode
}

/** The sheet around an entry's fields. Refusals sit by Save, where they are always in view. */
export const EntrySheet = ({
  title,
  actions,
  warning,
  onClose,
  children,
}: Props) => {
  const { t } = useTranslation()
  const problemText = useProblemText()
  const { dirty, problem, doubting, save, saveAnyway, keepEditing, remove } =
    actions

  // "Keep editing" takes Save's place, so a double tap cannot answer yes.
  const question = (
    <>
      <Text strong role="alert" aria-live="polite">
        {t('money.entry.lookalikeQuestion')}
      </Text>
      <Button
        kind="secondary"
        label={t('money.entry.saveAnyway')}
        onPress={saveAnyway}
      />
      <Button label={t('common.keepEditing')} onPress={keepEditing} />
    </>
  )
  const buttons = (
    <>
      {!!warning && <Banner icon="alert-triangle" text={warning} />}
      {problem && <Banner icon="alert-circle" text={problemText(problem)} />}
      <View style={styles.buttons}>
        {remove && (
          <Button
            kind="danger"
            icon="trash-2"
            label={t('common.delete')}
            onPress={remove}
          />
        )}
        <View style={styles.save}>
          <Button label={t('common.save')} onPress={save} />
        </View>
      </View>
    </>
  )

  return (
    <Sheet
      title={title}
      onClose={onClose}
      dirty={dirty}
      footer={doubting ? question : buttons}
    >
      {children}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  save: { flexGrow: 1 },
})
