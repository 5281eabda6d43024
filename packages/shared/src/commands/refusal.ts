import type { ZodError } from 'zod'
import type { Permission } from '../ledger/rows'
import messages from '../locales/en/errors.json'

export type ErrorCode = keyof typeof messages

export const isErrorCode = (text: string): text is ErrorCode =>
  Object.keys(messages).includes(text)

/** Any code that is not listed here is bad input: 422. */
const CODES_BY_STATUS: Record<number, ErrorCode[]> = {
  400: ['bad_key'],
  401: [
    'unauthenticated',
    'wrong_credentials',
    'google_refused',
    'google_not_set_up',
  ],
  403: ['forbidden', 'manager_protected', 'removed_from_house'],
  404: [
    'not_found',
    'house_not_found',
    'month_not_found',
    'member_not_found',
    'entry_not_found',
  ],
  409: [
    'email_taken',
    'month_closed',
    'month_not_open',
    'month_not_later',
    'month_holds_entries',
    'stale_version',
    'stale_preview',
    'duplicate_id',
    'entry_deleted',
    'carry_forward_locked',
    'member_left',
    'member_not_listed',
    'member_inactive',
    'last_sharer',
    'successor_required',
    'already_claimed',
    'both_in_closed_month',
    'request_settled',
  ],
  413: ['too_large'],
  429: ['too_fast'],
  500: ['server_error'],
  503: ['unreachable', 'google_unreachable', 'database_unavailable'],
  507: ['database_full'],
}

const STATUS = new Map(
  Object.entries(CODES_BY_STATUS).flatMap(([status, codes]) =>
    codes.map((code) => [code, Number(status)] as const),
  ),
)

interface Particulars {
  /** The permission that was missing. */
  permission?: Permission | 'manager'
  /** The input field at fault. */
  field?: string
  cause?: string
  /** The member concerned. */
  name?: string
}

/** RFC 9457 problem details. Phones word it by `code`, in their own language. */
export interface Problem extends Particulars {
  type: string
  title: string
  status: number
  code: ErrorCode
  detail: string
}

export const problem = (code: ErrorCode, about: Particulars = {}): Problem => ({
  type: `urn:meal-manager:${code}`,
  title: code.replace(/_/g, ' '),
  status: STATUS.get(code) ?? 422,
  code,
  detail: messages[code].replace(
    /{{(\w+)}}/g,
    (_, key: keyof Particulars) => about[key] ?? '',
  ),
  ...about,
})

/** Every expected failure, on the phone and on the server. */
export class Refusal extends Error {
  readonly problem: Problem

  constructor(reason: ErrorCode | Problem, about?: Particulars) {
    const found = typeof reason === 'string' ? problem(reason, about) : reason
    super(found.detail)
    this.problem = found
  }
}

/** A schema names its own refusal by using an error code as its message. */
export const refusalOfIssue = (field: string, message: string): Refusal =>
  isErrorCode(message)
    ? new Refusal(message, { field })
    : new Refusal('invalid_input', { field: field || 'body', cause: message })

export const refusalOfZod = ({ issues: [issue] }: ZodError): Refusal =>
  refusalOfIssue(issue?.path.join('.') ?? '', issue?.message ?? '')
