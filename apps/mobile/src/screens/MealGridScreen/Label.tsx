import type { ComponentProps, ReactElement } from 'react'
import { Text } from '../../components/Text'
import { MAX_TEXT_SCALE } from './layout'

/** One line of text that stays inside a box of the grid. */
export const Label = (props: ComponentProps<typeof Text>): ReactElement => (
  <Text numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props} />
)
