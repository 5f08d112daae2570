export abstract class Clock {
  /** Epoch milliseconds. */
  abstract now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };
