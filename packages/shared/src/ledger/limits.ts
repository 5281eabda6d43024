/** Past one of these, phone and server refuse and name the limit. */
export const LIMITS = {
  /** In hundredths: 10,000,000.00. */
  amount: 1_000_000_000,
  mealCount: 9,
  portions: 99,
  members: 500,
  cells: 3000,
  items: 200,
  name: 80,
  currency: 8,
  note: 4000,
  passwordMin: 8,
  passwordMax: 200,
  bodyBytes: 1_048_576,
  socketBytes: 4096,
} as const
