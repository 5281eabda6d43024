import type { ReceiptItem } from '@mess/shared/ledger/rows'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '../../components/IconButton'
import { Row } from '../../components/Row'
import { useFormat } from '../../hooks/useFormat'

interface Props {
  item: ReceiptItem
  onEdit?: () => void
  onRemove?: () => void
}

export const ItemRow = ({ item, onEdit, onRemove }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { name, price } = item
  return (
    <View style={styles.row}>
      <View style={styles.item}>
        <Row
          title={name}
          right={price ? format.money(price) : undefined}
          label={onEdit && t('bazar.editItem', { name })}
          onPress={onEdit}
        />
      </View>
      {onRemove && (
        <IconButton
          icon="x"
          label={t('bazar.removeItem', { name })}
          onPress={onRemove}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  item: { flex: 1, minWidth: 0 },
})
