import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet'
import {
  startTransition,
  useCallback,
  useEffect,
  useId,
  useState,
  type ReactElement,
} from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { leavesFocus, useDialogFocus } from '../platform/focus'
import { focusClearance, unscrollable } from '../platform/scrolling'
import { useAppDispatch } from '../store/store'
import { sheetClosed, sheetOpened } from '../store/ui'
import { scrim } from '../theme/colors'
import { DOUBLE_TAP_MS, MARGIN, TARGET } from '../theme/metrics'
import { useGutter } from '../theme/useGutter'
import { makeStyles } from '../theme/useTheme'
import { Button } from './Button'
import { IconButton } from './IconButton'
import type { SheetProps } from './Sheet'
import { SheetContext, type SheetStage } from './sheetContext'
import { SheetBackground, SheetHandle } from './SheetSurface'
import { Text } from './Text'
import { ToastBar } from './ToastBar'
import { useFieldInView } from './useFieldInView'
import { useSheet } from './useSheet'

/** The height of a field's label above it, or of its error below. */
const FIELD_NOTE = 48

export const SheetModal = ({
  title,
  pinned,
  onClose,
  footer,
  children,
  dirty = false,
}: SheetProps): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { height } = useWindowDimensions()
  const gutter = useGutter()
  const dialog = useDialogFocus()
  const { asking, keepEditing, close, requestClose } = useSheet(onClose, dirty)
  const [footerHeight, setFooterHeight] = useState(0)
  const topInset = insets.top + 8
  const scroller = useFieldInView(topInset + footerHeight + FIELD_NOTE)
  const dispatch = useAppDispatch()
  const id = useId()

  useEffect(() => {
    dispatch(sheetOpened(id))
    return () => void dispatch(sheetClosed(id))
  }, [dispatch, id])

  const [stage, setStage] = useState<SheetStage>('opening')
  const handleSettled = useCallback(
    () => startTransition(() => setStage('open')),
    [],
  )

  const [openedAt] = useState(() => performance.now())
  const renderBackdrop = useCallback(
    ({ style }: BottomSheetBackdropProps) => (
      <Pressable
        aria-hidden
        tabIndex={-1}
        // The second half of a double tap must not close what the first opened.
        onPress={() =>
          performance.now() > openedAt + DOUBLE_TAP_MS && requestClose()
        }
        {...leavesFocus}
        style={[style, styles.backdrop]}
      />
    ),
    [openedAt, requestClose, styles],
  )

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={topInset}
      maxDynamicContentSize={height - topInset}
      enablePanDownToClose={!dirty}
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      containerStyle={unscrollable}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: gutter }}
      onChange={handleSettled}
      onClose={close}
    >
      <SheetContext value={stage}>
        <View
          ref={dialog}
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={requestClose}
          style={styles.dialog}
        >
          <BottomSheetScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            stickyHeaderIndices={[0]}
            style={focusClearance({
              top: TARGET + FIELD_NOTE,
              bottom: footerHeight + FIELD_NOTE,
            })}
          >
            <View>
              <View style={styles.header}>
                <Text variant="title" role="heading" style={styles.title}>
                  {title}
                </Text>
                <IconButton
                  icon="x"
                  label={t('common.close')}
                  onPress={requestClose}
                />
              </View>
              {pinned && <View style={styles.pinned}>{pinned}</View>}
            </View>
            <View style={styles.body}>{children}</View>
            {/* The sheet sizes to its scroll content, so the footer needs room here. */}
            <View style={{ height: footerHeight }} />
          </BottomSheetScrollView>
          <View
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height)
            }
            style={[
              styles.footer,
              (asking || !!footer) && styles.ruled,
              // Android's keyboard covers the inset, so Save needs room of its own.
              { paddingBottom: Math.max(insets.bottom + 8, MARGIN) },
            ]}
          >
            {asking ? (
              <>
                <Text strong role="alert" aria-live="polite">
                  {t('common.discardQuestion')}
                </Text>
                <Button label={t('common.keepEditing')} onPress={keepEditing} />
                <Button
                  kind="danger"
                  label={t('common.discard')}
                  onPress={close}
                />
              </>
            ) : (
              footer
            )}
          </View>
          <ToastBar sheetId={id} />
        </View>
      </SheetContext>
    </BottomSheet>
  )
}

const useStyles = makeStyles((colors) => ({
  backdrop: { backgroundColor: scrim },
  dialog: { flex: 1, marginHorizontal: 1, backgroundColor: colors.ground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: MARGIN,
    paddingEnd: 6,
    backgroundColor: colors.ground,
  },
  title: { flex: 1 },
  pinned: { paddingHorizontal: MARGIN, backgroundColor: colors.ground },
  body: { paddingHorizontal: MARGIN, paddingVertical: 8, gap: MARGIN },
  ruled: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: 8,
    paddingTop: 8,
    paddingHorizontal: MARGIN,
    backgroundColor: colors.ground,
  },
}))
