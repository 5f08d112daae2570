import { ERROR_STATUS, type ErrorCode } from '@dpr/domain/wire/errors';
import { i18n } from '@/i18n';

/** A failed call. Its message is fit to show. `no_answer` means the outcome is unknown. */
export class ApiError extends Error {
  readonly code: ErrorCode | 'no_answer';

  constructor(code: ErrorCode | 'no_answer', message: string) {
    super(message);
    this.code = code;
  }
}

export const noAnswer = (): ApiError => new ApiError('no_answer', i18n.t('status.noAnswer'));

export const hasCode = (error: unknown, ...codes: ApiError['code'][]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);

/** The server understood and said no, so the same call would fail again. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.code === 'no_answer') return false;
  if (error.code === 'unauthorized' || error.code === 'rate_limited') return false;
  // A newer server may refuse with a code that this release does not know.
  return (ERROR_STATUS[error.code] ?? 400) < 500;
}

export const errorMessage = (error: unknown): string =>
  error instanceof ApiError ? error.message : i18n.t('status.unexpected');
