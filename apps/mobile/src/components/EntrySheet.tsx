import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { EntryActions } from '../hooks/useEntryForm'
import { useProblemText } from '../hooks/useProblemText'
import { MARGIN } from '../theme/metrics'
import { Banner } from './Banner'
import { Button } from './Button'
import { ConflictChoices } from './ConflictChoices'
import { Sheet } from './Sheet'
import { Text } from './Text'
import { VersionComparison } from './VersionComparison'

interface Props {
  title: string
  actions: EntryActions
  /** Something to know before saving, which does not prevent it. */
  warning?: string
  /** What saving comes to, where the fields do not show it. */
  summary?: string
  onClose: () => void
  children: ReactNode
}

/** The sheet around an entry's fields. Refusals sit by Save, where they are always in view. */
export const EntrySheet = ({
  title,
  actions,
  warning,
  summary,
  onClose,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const problemText = useProblemText()
  const { dirty, problem, doubt, save, saveAnyway, keepEditing, remove } =
    actions
  const { conflict, redo } = actions

  // "Keep editing" takes Save's place, so a double tap cannot answer yes.
  const question = (
    <>
      <Text strong role="alert" aria-live="polite">
        {doubt?.question}
      </Text>
      {doubt?.hasOthers && (
        <Button
          kind="secondary"
          label={t('money.entry.saveOthers')}
          onPress={actions.saveOthers}
        />
      )}
      <Button
        kind="secondary"
        label={t('money.entry.saveAnyway')}
        onPress={saveAnyway}
      />
      <Button label={t('common.keepEditing')} onPress={keepEditing} />
    </>
  )
  const choices = (
    <>
      <ConflictChoices onRedo={redo} onKeepTheirs={onClose} />
      <Button
        kind="plain"
        label={t('common.keepEditing')}
        onPress={keepEditing}
      />
    </>
  )
  const buttons = (
    <>
      {!!summary && <Text aria-live="polite">{summary}</Text>}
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
      footer={conflict ? choices : doubt ? question : buttons}
    >
      {conflict && (
        <>
          <Banner icon="alert-circle" text={problemText('stale_version')} />
          <VersionComparison {...conflict} />
        </>
      )}
      {/* Hidden, not removed, so that the fields keep what was typed. */}
      <View style={conflict ? styles.hidden : styles.fields}>{children}</View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  fields: { gap: MARGIN },
  hidden: { display: 'none' },
  save: { flexGrow: 1 },
})
