import {
  Refusal,
  isErrorCode,
  problem,
  type Problem,
} from '@mess/shared/commands/refusal'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

/** What went wrong, for anything that was thrown. */
export const problemIn = (error: unknown): Problem =>
  error instanceof Refusal
    ? error.problem
    : problem('invalid_input', { field: 'Error', cause: String(error) })

/** Words a problem, or an error code from a parser or a field's schema. */
export const useProblemText = (): ((reason: Problem | string) => string) => {
  const { t } = useTranslation()
  return useCallback(
    (reason) => {
      if (typeof reason === 'string') {
        return isErrorCode(reason) ? String(t(`errors.${reason}`)) : reason
      }
      if (!isErrorCode(reason.code)) return reason.detail
      const { field, cause, name } = reason
      const permission =
        reason.permission && t(`common.permissions.${reason.permission}`)
      return String(
        t(`errors.${reason.code}`, {
          replace: { field, cause, name, permission },
        }),
      )
    },
    [t],
  )
}
