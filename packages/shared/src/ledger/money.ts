/** An amount of money as a whole number of hundredths. */
export type Hundredths = number

export const sumBy = <Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number,
): number => items.reduce((total, item) => total + valueOf(item), 0)

const whole = (value: number): number => {
  if (!Number.isSafeInteger(value)) {
    throw new RangeError(`${value} is not a whole number of units`)
  }
  return value
}

/** Counts and portions step by 0.5, so the arithmetic runs on their doubles. */
const halves = (count: number): number => whole(count * 2)

const divide = (dividend: number, divisor: number) => {
  const remainder = whole(dividend) % divisor
  return { quotient: (dividend - remainder) / divisor, remainder }
}

const divideHalfUp = (dividend: number, divisor: number): number => {
  const { quotient, remainder } = divide(dividend, divisor)
  return remainder * 2 >= divisor ? quotient + 1 : quotient
}

/** What `meals` cost at `rate`, rounded half up once. */
export const costOfMeals = (meals: number, rate: Hundredths): Hundredths =>
  divideHalfUp(halves(meals) * whole(rate), 2)

/** `total` over `meals`, rounded half up; null when nobody has eaten. */
export const ratePerMeal = (
  total: Hundredths,
  meals: number,
): Hundredths | null =>
  meals > 0 ? divideHalfUp(whole(total) * 2, halves(meals)) : null

/**
 * Splits `total` by `weights`. The parts always add up to `total`: each is
 * rounded down, and the hundredths left over go to the largest remainders,
 * earlier places first, so that every phone gives them to the same people.
 */
export const splitMoney = (
  total: Hundredths,
  weights: readonly number[],
): Hundredths[] => {
  const allHalves = sumBy(weights, halves)
  const parts = weights.map((weight) =>
    divide(whole(total) * halves(weight), allHalves),
  )
  const leftOver = total - sumBy(parts, (part) => part.quotient)
  const lucky = new Set(
    [...parts].sort((a, b) => b.remainder - a.remainder).slice(0, leftOver),
  )
  return parts.map((part) => part.quotient + (lucky.has(part) ? 1 : 0))
}
