/** The reader's balance in words, with the colours to draw it in. */
export interface Glimpse {
  words: Record<
    'house' | 'month' | 'title' | 'amount' | 'standing' | 'note',
    string
  >
  colors: Record<'ground' | 'card' | 'text' | 'muted' | 'tone', string>
}

/**
 * Has the next start show what `take` gives when the app is left, until the
 * returned function is called. An installed app has its splash screen instead.
 */
export const offerGlimpse: (take: () => Glimpse | null) => () => void =
  () => () => {}

/** Takes the glimpse off the screen. */
export const endGlimpse = (): void => {}
