import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from './refusal.js';

export function rateLimited(what: string, waitMs: number): Refusal {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  const wait = seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} s`;
  return new Refusal('rate_limited', `Too many ${what}. Try again in ${wait}.`, waitMs);
}

/** At most `count` of `what` in `seconds` for each key, counted by this server. */
export class RateLimit {
  private readonly limiter: RateLimiterMemory;

  constructor(
    private readonly what: string,
    { count, seconds }: { count: number; seconds: number },
  ) {
    this.limiter = new RateLimiterMemory({ points: count, duration: seconds });
  }

  async take(key: string): Promise<void> {
    try {
      await this.limiter.consume(key);
    } catch (refused) {
      throw refused instanceof RateLimiterRes
        ? rateLimited(this.what, refused.msBeforeNext)
        : refused;
    }
  }

  async giveBack(key: string): Promise<void> {
    await this.limiter.reward(key);
  }
}
