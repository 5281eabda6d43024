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
  const { t, i18n } = useTranslation()
  return useCallback(
    (reason) => {
      if (typeof reason === 'string') {
        return isErrorCode(reason) ? String(t(`errors.${reason}`)) : reason
      }
      // These come with English words only, which others cannot be shown.
      if (!isErrorCode(reason.code) || reason.code === 'invalid_input') {
        return i18n.language === 'en'
          ? reason.detail
          : t('problems.unexplained')
      }
      const permission =
        reason.permission && t(`common.permissions.${reason.permission}`)
      return String(
        t(`errors.${reason.code}`, {
          replace: { name: reason.name, permission },
        }),
      )
    },
    [t, i18n],
  )
}
