import { databaseErrorOf, isUnreachable } from '@dpr/db';
import { ERROR_STATUS } from '@dpr/domain/wire/errors';
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Log } from './log.js';
import { Refusal } from './refusal.js';

const NUMBER_OUT_OF_RANGE = '22003';

/** What to tell the caller about any error. One that is our fault is logged, and not shown. */
export function toRefusal(error: unknown, log: Log): Refusal {
  if (error instanceof Refusal) return error;
  if (databaseErrorOf(error)?.code === NUMBER_OUT_OF_RANGE) {
    return new Refusal('invalid_input', 'A distance or an amount is too large to store.');
  }
  const status = httpStatusOf(error);
  if (status === 404 || status === 403)
    return new Refusal('not_found', 'There is nothing at this address.');
  if (status === 413) return new Refusal('too_large', 'The request is too large.');
  if (status < 500 && error instanceof Error) return new Refusal('invalid_input', error.message);

  log.failure('A request failed', error);
  return isUnreachable(error)
    ? new Refusal('unavailable', 'The service is unavailable for a moment. Try again shortly.')
    : new Refusal('internal', 'Something went wrong on our side. Try again.');
}

function httpStatusOf(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
}

export function sendRefusal(reply: FastifyReply, { code, message, retryAfterMs }: Refusal): void {
  if (retryAfterMs !== undefined) reply.header('retry-after', Math.ceil(retryAfterMs / 1000));
  void reply.status(ERROR_STATUS[code]).send({ code, message });
}

@Catch()
export class RefusalFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    sendRefusal(host.switchToHttp().getResponse(), toRefusal(error, this.log));
  }
}
