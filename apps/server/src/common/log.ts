import { databaseErrorOf, isUnreachable } from '@dpr/db';
import type { Logger } from 'pino';

/** An outage fails every request and every sweep, and all of them say the same. */
const OUTAGE_LINE_EVERY_MS = 10_000;

export class Log {
  private outageLoggedAt = -Infinity;

  constructor(private readonly logger: Logger) {}

  info(message: string, fields: object = {}): void {
    this.logger.info(fields, message);
  }

  get isVerbose(): boolean {
    return this.logger.isLevelEnabled('debug');
  }

  debug(message: string, fields: object): void {
    this.logger.debug(fields, message);
  }

  /** Logs no query parameters and no row values, which may hold a password's hash or an address. */
  failure(message: string, error: unknown, fields: object = {}): void {
    if (isUnreachable(error)) {
      if (performance.now() - this.outageLoggedAt < OUTAGE_LINE_EVERY_MS) return;
      this.outageLoggedAt = performance.now();
    }
    const cause = databaseErrorOf(error) ?? error;
    const detail = cause instanceof Error && !isUnreachable(error) ? cause.stack : String(cause);
    this.logger.error({ ...fields, error: detail?.replace(/^params: .*$/ms, '') }, message);
  }
}
