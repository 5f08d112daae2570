import type { ErrorCode } from '@dpr/domain/wire/errors';

/** A request that is turned down. Its message is written for the person who made it. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}
