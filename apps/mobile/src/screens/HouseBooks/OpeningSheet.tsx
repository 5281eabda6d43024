import type { ReactElement } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Chips } from '../../components/Chips'
import { FormField } from '../../components/FormField'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { FormSheet } from '../../components/FormSheet'
import { SIDES, useOpeningForm } from './useOpeningForm'

export const OpeningSheet = ({
  onClose,
}: {
  onClose: () => void
}): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { names } = useHouse()
  const { control, dirty, people, monthId, failure, rule, submit } =
    useOpeningForm(onClose)
  const sides = SIDES.map((value) => ({ value, label: t(`common.${value}`) }))
  const amount = {
    control,
    rule,
    placeholder: format.money(0),
    keyboardType: 'decimal-pad',
    autoComplete: 'off',
  } as const

  return (
    <FormSheet
      title={t('months.books.opening')}
      dirty={dirty}
      failure={failure}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text tone="muted">
        {t('months.books.openingIntro', { month: format.month(monthId) })}
      </Text>
      <FormField
        {...amount}
        name="cash"
        label={t('months.books.openingCash')}
      />
      {people.map(({ memberId }, index) => (
        <View key={memberId} style={styles.person}>
          <View style={styles.amount}>
            <FormField
              {...amount}
              name={`people.${index}.amount`}
              label={names[memberId] ?? ''}
            />
          </View>
          <Controller
            control={control}
            name={`people.${index}.side`}
            render={({ field }) => (
              <Chips
                label={t('months.books.side', { name: names[memberId] })}
                options={sides}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </View>
      ))}
    </FormSheet>
  )
}

const styles = StyleSheet.create({
  person: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: 8,
  },
  amount: { flexGrow: 1, flexBasis: 128 },
})
