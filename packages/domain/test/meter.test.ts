import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyEntries, applyEntry, endMeter, NEW_METER, readMeter } from '../src/meter.js';
import type { MeterEntry } from '../src/wire/meter.js';
import { fixAt, SEEDED, sum } from './drives.js';

const HOUR_MS = 3_600_000;
const START = Date.UTC(2026, 0, 15, 12);

type Step = [type: MeterEntry['type'], seconds: number, east?: number];

const log = (...steps: Step[]): MeterEntry[] =>
  steps.map(([type, seconds, east], i) => ({
    ...(east === undefined ? {} : fixAt(seconds, east)),
    seq: i + 1,
    type,
    at: START + seconds * 1000,
  }));

const fold = (entries: MeterEntry[]) => applyEntries(NEW_METER, entries);
const read = (...steps: Step[]) => readMeter(fold(log(...steps)));

/** Whole trips, with pauses, repeated taps, jumps, gaps and stamps that go back. */
const trips = fc
  .array(
    fc.record({
      type: fc.constantFrom<Step[0]>('fix', 'fix', 'fix', 'fix', 'fix', 'play', 'pause'),
      seconds: fc.constantFrom(5, 5, 5, 5, 1, 0, 120, -2, -600),
      metres: fc.oneof(fc.integer({ min: -10, max: 190 }), fc.constantFrom(0, 60, 900)),
    }),
    { minLength: 5, maxLength: 80, size: 'max' },
  )
  .map((moves) => {
    let [seconds, east] = [0, 0];
    const steps = moves.map((move): Step => {
      seconds += move.seconds;
      east += move.metres;
      return [move.type, seconds, east];
    });
    return log(['play', 0, 0], ...steps, ['end', seconds + 1]);
  });

describe('delivery', () => {
  it('gives the same meter however entries are batched, repeated, reordered and stored', () => {
    const batches = fc.array(
      fc.record({
        offset: fc.integer({ min: -6, max: 2 }),
        size: fc.integer({ min: 1, max: 12 }),
        reversed: fc.boolean(),
      }),
      { maxLength: 40, size: 'max' },
    );
    fc.assert(
      fc.property(trips, batches, (entries, plan) => {
        let stored = NEW_METER;
        for (const { offset, size, reversed } of plan) {
          const from = Math.max(0, stored.seq + offset);
          const batch = entries.slice(from, from + size);
          const sent = reversed ? [...batch, ...batch].reverse() : batch;
          stored = JSON.parse(JSON.stringify(applyEntries(stored, sent)));
        }
        const onPhone = entries.reduce(applyEntry, NEW_METER);
        expect(applyEntries(stored, entries)).toEqual(onPhone);
        expect(fold(entries)).toEqual(onPhone);
      }),
      SEEDED,
    );
  });

  it('leaves the entries after a missing one for the phone to send again', () => {
    const entries = log(['play', 0], ['fix', 5, 0], ['fix', 10, 100], ['end', 15]);
    expect(fold(entries.toSpliced(2, 1))).toMatchObject({ seq: 2, phase: 'running' });
  });
});

describe('the phone clock', () => {
  it('changes nothing by being hours wrong', () => {
    const errors = fc.integer({ min: -48 * HOUR_MS, max: 48 * HOUR_MS });
    fc.assert(
      fc.property(trips, errors, (entries, error) => {
        const shifted = entries.map((entry) => ({ ...entry, at: entry.at + error }));
        expect(readMeter(fold(shifted))).toEqual(readMeter(fold(entries)));
      }),
      SEEDED,
    );
  });

  it('never makes time run backwards', () => {
    fc.assert(
      fc.property(trips, (entries) => {
        const seconds = entries.map((_, i) => readMeter(fold(entries.slice(0, i + 1))).seconds);
        expect(seconds).toEqual(seconds.toSorted((a, b) => a - b));
      }),
      SEEDED,
    );
  });

  it('carries on after being set back an hour', () => {
    expect(read(['play', 0], ['fix', 60, 0], ['fix', -3535, 0], ['end', -3475]).seconds).toBe(120);
  });

  it('does not charge for the age of a cached fix', () => {
    expect(read(['play', 0], ['fix', -600, -150], ['fix', 5, 0], ['end', 10, 100])).toEqual({
      seconds: 10,
      distance_m: 100,
    });
  });
});

describe('segments', () => {
  it('shows 2:00 after 60 s, a pause of 30 s and 60 s more', () => {
    expect(read(['play', 0], ['pause', 60], ['play', 90], ['end', 150]).seconds).toBe(120);
  });

  it('counts time and distance only while playing', () => {
    const spells = fc.array(
      fc.record({ playing: fc.boolean(), steps: fc.integer({ min: 1, max: 8 }) }),
    );
    fc.assert(
      fc.property(spells, (plan) => {
        const steps: Step[] = [];
        let n = 0;
        for (const spell of plan) {
          steps.push([spell.playing ? 'play' : 'pause', n * 5, n * 80]);
          for (let i = 0; i < spell.steps; i++) steps.push(['fix', ++n * 5, n * 80]);
        }
        const played = sum(plan.map((spell) => (spell.playing ? spell.steps : 0)));
        expect(read(...steps)).toEqual({ seconds: played * 5, distance_m: played * 80 });
      }),
      SEEDED,
    );
  });

  it('ignores a fix from the pause that is logged after Play', () => {
    const { distance_m } = read(
      ['play', 0],
      ['pause', 10],
      ['play', 60],
      ['fix', 50, 0],
      ['fix', 65, 150],
      ['fix', 70, 250],
    );
    expect(distance_m).toBe(100);
  });

  it('counts an open segment, and no other, up to the moment of reading', () => {
    const later = START + 45_000;
    expect(readMeter(fold(log(['play', 0])), later).seconds).toBe(45);
    expect(readMeter(fold(log(['play', 0], ['pause', 10])), later).seconds).toBe(10);
    expect(readMeter(NEW_METER, later).seconds).toBe(0);
  });

  it('stops for good at the end, and still acknowledges what follows', () => {
    const meter = fold(log(['play', 0, 0], ['end', 5, 100], ['play', 10, 200], ['fix', 15, 300]));
    expect(meter).toMatchObject({ seq: 4, phase: 'ended' });
    expect(readMeter(meter, START + HOUR_MS)).toEqual({ seconds: 5, distance_m: 100 });
  });

  it('ends at the last entry of a phone that is gone', () => {
    const meter = endMeter(fold(log(['play', 0, 0], ['fix', 5, 100])));
    expect(readMeter(meter, START + HOUR_MS)).toEqual({ seconds: 5, distance_m: 100 });
  });
});
