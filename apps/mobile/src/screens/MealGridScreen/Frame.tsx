import {
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react'
import {
  Animated,
  ScrollView,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native'
import { END_ROOM, NAME_WIDTH, type FrameProps } from './layout'
import { useStyles } from './styles'

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>

/**
 * The dates sit outside the vertical scroller, and the names are held against
 * the sideways one on the UI thread, so neither waits for JavaScript.
 */
export const Frame = ({
  ref,
  corner,
  dates,
  names,
  children,
  bodyWidth,
  bodyHeight,
  startX,
  onScroll,
}: FrameProps): ReactElement => {
  const styles = useStyles()
  const sideways = useRef<ScrollView>(null)
  const vertical = useRef<ScrollView>(null)
  const [start] = useState({ x: startX, y: 0 })
  const [scrollX] = useState(() => new Animated.Value(startX))
  const pinned = [styles.pinned, { transform: [{ translateX: scrollX }] }]

  useImperativeHandle(ref, () => ({
    scrollTo: (x) => sideways.current?.scrollTo({ x }),
    toTop: () => vertical.current?.scrollTo({ y: 0, animated: false }),
  }))

  const handleSideways = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }: ScrollEvent) =>
          onScroll({ x: nativeEvent.contentOffset.x }),
      }),
    [scrollX, onScroll],
  )
  const handleVertical = ({ nativeEvent }: ScrollEvent): void =>
    onScroll({ y: nativeEvent.contentOffset.y })

  return (
    <Animated.ScrollView
      ref={sideways}
      horizontal
      keyboardShouldPersistTaps="handled"
      bounces={false}
      overScrollMode="never"
      contentOffset={start}
      scrollEventThrottle={1}
      onScroll={handleSideways}
    >
      <View style={{ width: NAME_WIDTH + bodyWidth }}>
        <View>
          <View style={styles.besideNames}>{dates}</View>
          <Animated.View style={pinned}>{corner}</Animated.View>
        </View>
        <ScrollView
          ref={vertical}
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={handleVertical}
          contentContainerStyle={{ height: bodyHeight + END_ROOM }}
        >
          <View style={[styles.besideNames, { height: bodyHeight }]}>
            {children}
          </View>
          <Animated.View style={[pinned, { height: bodyHeight }]}>
            {names}
          </Animated.View>
        </ScrollView>
      </View>
    </Animated.ScrollView>
  )
}
