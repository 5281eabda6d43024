/** Text that is already HTML. Any plain string is escaped on its way in. */
export class Markup {
  constructor(readonly text: string) {}
}

export type Content = Markup | string | number | null | readonly Content[]

const render = (content: Content): string => {
  if (content === null) return ''
  if (content instanceof Markup) return content.text
  if (typeof content === 'object') return content.map(render).join('')
  return String(content).replace(/[&<>"']/g, (c) => `&#${c.charCodeAt(0)};`)
}

export const markup = (
  parts: TemplateStringsArray,
  ...values: Content[]
): Markup =>
  new Markup(parts.map((part, i) => part + render(values[i] ?? null)).join(''))
