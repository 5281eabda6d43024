import type { KeyboardEvent } from 'react'

const ARROWS: Record<string, { along: 'x' | 'y'; sign: number }> = {
  ArrowLeft: { along: 'x', sign: -1 },
  ArrowRight: { along: 'x', sign: 1 },
  ArrowUp: { along: 'y', sign: -1 },
  ArrowDown: { along: 'y', sign: 1 },
}
/** Controls whose middles are closer than this share a row or a column. */
const IN_LINE = 20

const middleOf = (element: Element): { x: number; y: number } => {
  const { x, y, width, height } = element.getBoundingClientRect()
  return { x: x + width / 2, y: y + height / 2 }
}

/** In a browser the grid is one stop of the Tab key, and the arrows move within it. */
export const handleGridKey = (event: KeyboardEvent<HTMLElement>): void => {
  const arrow = ARROWS[event.key]
  if (!arrow && event.key !== 'Tab') return
  const controls = [
    ...event.currentTarget.querySelectorAll<HTMLElement>('[tabindex="0"]'),
  ]
  // The browser's own step then starts from the grid's edge, and so leaves it.
  if (!arrow)
    return controls.at(event.shiftKey ? 0 : -1)?.focus({ preventScroll: true })

  event.preventDefault()
  const { along, sign } = arrow
  const across = along === 'x' ? 'y' : 'x'
  const from = middleOf(event.target as Element)
  const [nearest] = controls
    .map((control) => ({ control, at: middleOf(control) }))
    .filter(({ at }) => Math.abs(at[across] - from[across]) < IN_LINE)
    .map(({ control, at }) => ({
      control,
      gap: (at[along] - from[along]) * sign,
    }))
    .filter(({ gap }) => gap > 0)
    .sort((a, b) => a.gap - b.gap)
  nearest?.control.focus()
}
