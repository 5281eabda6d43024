import { LANGUAGE_NAMES, LANGUAGES } from '@mess/shared/locales/languages'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Chips } from '../../components/Chips'
import { Section } from '../../components/Section'
import { chooseLanguage, languageChoice, type LanguageChoice } from '../../i18n'
import { useAppDispatch } from '../../store/store'
import { toastSet } from '../../store/ui'

export const Language = (): ReactElement => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const [choice, setChoice] = useState(languageChoice)

  const choose = async (next: LanguageChoice): Promise<void> => {
    setChoice(next)
    if (await chooseLanguage(next)) return
    setChoice(languageChoice())
    dispatch(toastSet({ text: t('settings.language.failed') }))
  }

  return (
    <Section
      title={t('settings.language.title')}
      footer={t('settings.language.modelMade')}
    >
      <Card padded>
        <Chips<LanguageChoice>
          label={t('settings.language.title')}
          options={[
            { value: 'system', label: t('settings.language.system') },
            ...LANGUAGES.map((value) => ({
              value,
              label: LANGUAGE_NAMES[value],
            })),
          ]}
          value={choice}
          onChange={(next) => void choose(next)}
        />
      </Card>
    </Section>
  )
}
