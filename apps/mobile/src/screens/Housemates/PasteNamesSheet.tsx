import * as field from '@mess/shared/commands/fields'
import { parseNames } from '@mess/shared/input/names'
import { LIMITS } from '@mess/shared/ledger/limits'
import { activeMembers } from '@mess/shared/ledger/roster'
import { useRef, useState, type ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Avatar } from '../../components/Avatar'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { FormField } from '../../components/FormField'
import { Row } from '../../components/Row'
import { Section } from '../../components/Section'
import { Sheet } from '../../components/Sheet'
import { Toggle } from '../../components/Toggle'
import { useHouse } from '../../hooks/useHouse'
import { useProblemText } from '../../hooks/useProblemText'
import { newId } from '../../platform/ids'
import { ProblemNote } from './ProblemNote'
import { useAttempt } from './useAttempt'

interface Props {
  onClose: () => void
}

const faultIn = (name: string): string | undefined =>
  field.name.safeParse(name).error?.issues[0]?.message

export const PasteNamesSheet = ({ onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  const { books } = useHouse()
  const problemText = useProblemText()
  const { attempt, problem } = useAttempt(onClose)
  const { control, handleSubmit } = useForm({ defaultValues: { list: '' } })
  const typed = useWatch({ control, name: 'list' })
  // As of opening, so that saved names are not flagged while the sheet closes.
  const [inHouse] = useState(() =>
    activeMembers(books.members).map((one) => one.displayName.toLowerCase()),
  )
  // A line keeps its id, so saving twice cannot add anyone twice.
  const ids = useRef<string[]>([])
  const [addsNamesakes, setAddsNamesakes] = useState(false)
  const pasted = parseNames(typed)
  const namesakes = pasted.filter((name) =>
    inHouse.includes(name.toLowerCase()),
  )
  const names = pasted.filter(
    (name) => addsNamesakes || !namesakes.includes(name),
  )
  const keys = names.map((name) => name.toLowerCase())
  const count = names.length

  const checkList = (): string | undefined => {
    if (count === 0) return t('housemates.paste.none')
    if (count > LIMITS.members) return 'too_many_members'
    return names.map(faultIn).find(Boolean)
  }

  const noteOn = (name: string, line: number): string | undefined => {
    const fault = faultIn(name)
    const key = name.toLowerCase()
    if (fault) return problemText(fault)
    if (inHouse.includes(key)) return t('housemates.paste.inHouse')
    return keys.indexOf(key) < line ? t('housemates.paste.repeated') : undefined
  }

  const save = () => {
    const people = names.map((displayName, line) => ({
      id: (ids.current[line] ??= newId()),
      displayName,
    }))
    return attempt(
      { name: 'members.addMany', input: { people } },
      t('housemates.paste.added', { count }),
    )
  }

  return (
    <Sheet
      title={t('housemates.paste.title')}
      onClose={onClose}
      dirty={typed.trim() !== ''}
      footer={
        <>
          <ProblemNote problem={problem} />
          <Button
            label={
              count
                ? t('housemates.paste.addCount', { count })
                : t('housemates.paste.add')
            }
            onPress={() => handleSubmit(save)()}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="list"
        rule={checkList}
        multiline
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        label={t('housemates.paste.label')}
        hint={t('housemates.paste.hint')}
        style={styles.list}
      />
      {namesakes.length > 0 && (
        <Card>
          <Toggle
            label={t('housemates.paste.namesakes')}
            hint={t('housemates.paste.namesakesHint', {
              names: namesakes.join(', '),
            })}
            value={addsNamesakes}
            onChange={setAddsNamesakes}
          />
        </Card>
      )}
      {count > 0 && (
        <Section title={t('housemates.paste.preview', { count })}>
          <Card>
            {names.slice(0, LIMITS.members).map((name, line) => (
              <Row
                key={line}
                title={name}
                subtitle={noteOn(name, line)}
                left={<Avatar name={name} size={28} />}
              />
            ))}
          </Card>
        </Section>
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({ list: { height: 150 } })
