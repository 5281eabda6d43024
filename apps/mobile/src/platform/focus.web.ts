import {
  useCallback,
  useRef,
  type KeyboardEvent as KeyEvent,
  type Ref,
} from 'react'
import type { PressableProps, View, ViewStyle } from 'react-native'

const STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
}

const radioBeside = (radio: Element, step: number): HTMLElement | undefined => {
  const group = radio.closest('[role=radiogroup]')
  const radios = [
    ...(group?.querySelectorAll<HTMLElement>('[role=radio]') ?? []),
  ]
  return radios.at(
    (radios.indexOf(radio as HTMLElement) + step) % radios.length,
  )
}

const handleChoiceKey = (event: KeyEvent<HTMLElement>): void => {
  const { key, currentTarget } = event
  const step = STEPS[key]
  if (key === ' ') {
    event.preventDefault()
    if (!event.repeat) currentTarget.click()
  } else if (step && currentTarget.role === 'radio') {
    // Arrows only move the focus, since some choices are saved at once.
    event.preventDefault()
    radioBeside(currentTarget, step)?.focus()
  }
}

/** Adds Space and the arrows, which react-native-web leaves out for these roles. */
export const choiceKeys = (isTabStop = true): PressableProps =>
  ({
    tabIndex: isTabStop ? 0 : -1,
    onKeyDown: handleChoiceKey,
  }) as PressableProps

const CONTROLS = 'button, input, select, textarea, [tabindex]'
const dialogs: HTMLElement[] = []
let lastOutside: HTMLElement | null = null

// Noted ahead of time: a dialog's first field may take the focus before its ref is set.
document.addEventListener('focusin', ({ target }) => {
  const element = target as HTMLElement
  if (!element.closest('[role=dialog]')) lastOutside = element
})

const keepTabInside = (event: KeyboardEvent): void => {
  const dialog = dialogs.at(-1)
  if (!dialog || event.key !== 'Tab') return
  const stops = [...dialog.querySelectorAll<HTMLElement>(CONTROLS)].filter(
    (one) => one.tabIndex >= 0 && !one.matches(':disabled') && one.offsetParent,
  )
  if (event.shiftKey) stops.reverse()
  const active = document.activeElement
  const isInside = active !== dialog && dialog.contains(active)
  if (isInside && active !== stops.at(-1)) return
  event.preventDefault()
  stops[0]?.focus()
}

document.addEventListener('keydown', keepTabInside, true)

const handBackFocus = (): void => {
  if (document.activeElement !== document.body) return
  const next = dialogs.at(-1) ?? lastOutside
  next?.focus({ preventScroll: true })
}

const holdFocus = (dialog: HTMLElement): (() => void) => {
  dialogs.push(dialog)
  dialog.tabIndex = -1
  dialog.style.outline = 'none'
  if (!dialog.contains(document.activeElement))
    dialog.focus({ preventScroll: true })
  return () => {
    dialogs.splice(dialogs.indexOf(dialog), 1)
    // Moving the focus lays out the page, which is about to change again.
    requestAnimationFrame(handBackFocus)
  }
}

/** A ref that moves the focus into a dialog, keeps it there and hands it back. */
export const useDialogFocus = (): Ref<View> => {
  // react-native-web ignores the clean-up that a ref returns.
  const release = useRef<() => void>(null)
  return useCallback((view: View | null) => {
    release.current?.()
    release.current = view && holdFocus(view as unknown as HTMLElement)
  }, [])
}

export const outOfReach = { visibility: 'hidden' } as ViewStyle

export const leavesFocus = {
  onMouseDown: (event: Event) => event.preventDefault(),
} as PressableProps
