import type { ReceiptItem } from '@mess/shared/ledger/rows'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '../../components/Card'
import { IconButton } from '../../components/IconButton'
import { Row } from '../../components/Row'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'

interface Props {
  items: readonly ReceiptItem[]
  onRemove?: (index: number) => void
}

export const ItemRows = ({ items, onRemove }: Props) => {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <Card>
      {items.map(({ name, price }, index) => (
        <Row
          key={index}
          title={name}
          right={
            <>
              {!!price && <Text tone="muted">{format.money(price)}</Text>}
              {onRemove && (
                <View style={styles.remove}>
                  <IconButton
                    icon="x"
                    label={t('bazar.removeItem', { name })}
                    onPress={() => onRemove(index)}
                  />
                </View>
              )}
            </>
          }
        />
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  // The button reaches into the row's padding, so the row stays one line high.
  remove: { margin: -10 },
})
