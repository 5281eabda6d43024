import { dark, light } from '../src/theme/colors'

const luminance = (hex) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, i) => {
    const part = parseInt(hex.slice(1 + i * 2, 3 + i * 2), 16) / 255
    const linear =
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4
    return sum + weight * linear
  }, 0)

const contrast = (...pair) => {
  const levels = pair.map((hex) => luminance(hex) + 0.05)
  return Math.max(...levels) / Math.min(...levels)
}

// WCAG 1.4.11, which axe does not check.
test.each(Object.entries({ light, dark }))(
  'an empty field stands out in %s',
  (_, { fieldEdge, card, ground }) => {
    expect(contrast(fieldEdge, card)).toBeGreaterThanOrEqual(3)
    expect(contrast(fieldEdge, ground)).toBeGreaterThanOrEqual(3)
  },
)
