import fc from 'fast-check';
import { MANNERS, VERDICTS } from './provider.js';

export const TURNS = 14;

const oneOf = fc.constantFrom;
const step = <const Name extends string, Fields extends object>(
  weight: number,
  name: Name,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) => ({
  weight,
  arbitrary: fc.record<Fields>(fields).map((values) => ({ do: name, ...(values as Fields) })),
});

/** Counts back from the latest, which is the likeliest. */
const back = oneOf(0, 0, 0, 1, 2);

const anyStep = fc.oneof(
  step(14, 'choose card', { method: oneOf('credit', 'debit'), manner: oneOf(...MANNERS) }),
  step(4, 'choose cash', {}),
  step(7, 'cancel', { back }),
  step(4, 'voucher', { which: oneOf('part', 'part', 'whole', 'shared', 'unknown') }),
  step(3, 'confirm cash', { amount: oneOf('fare', 'as last seen', 'as last seen', 'a cent') }),
  step(2, 'report unpaid', {}),
  step(2, 'hand back', {}),
  step(1, 'settle at desk', { percent: oneOf(undefined, 0, 50) }),
  step(7, 'retry', { back: fc.nat(5) }),
  step(10, 'provider decides', {
    back,
    verdict: oneOf('approved', 'approved', ...VERDICTS),
    tells: oneOf('caller', 'by event', 'nobody'),
  }),
  step(3, 'provider answers', { back }),
  step(6, 'provider event', { back, stale: fc.nat(1) }),
  step(3, 'provider outage', { back }),
);

export type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;

/** One ride's story. The steps of a turn race each other. */
export const anySequence = fc.record({
  fare: fc.oneof(
    { weight: 50, arbitrary: fc.integer({ min: 2, max: 500_000 }) },
    { weight: 1, arbitrary: fc.constant(0) },
  ),
  channel: oneOf('mobile', 'mobile', 'mobile', 'web'),
  turns: fc.array(fc.array(anyStep, { maxLength: 3 }), { minLength: TURNS, maxLength: TURNS }),
});

export type Sequence = typeof anySequence extends fc.Arbitrary<infer Value> ? Value : never;

/** What befalls the whole server in each turn. A restart loses that turn's sends. */
export const anyWeather = fc.array(
  fc.record({
    skipMs: oneOf(0, 0, 500, 2500, 9000, 125_000),
    sweep: fc.boolean(),
    restart: fc.nat(TURNS - 1).map((draw) => draw === 0),
  }),
  { minLength: TURNS, maxLength: TURNS },
);
