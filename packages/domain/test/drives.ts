import fc from 'fast-check';
import { EARTH_RADIUS_M, radians } from '../src/geo.js';
import type { Fix } from '../src/odometer.js';

export const SEEDED = { seed: 20_270_106, numRuns: 200 };

const METRES_PER_DEGREE = radians(EARTH_RADIUS_M);

/** A fix so many metres east and north of a point on the equator, where degrees are square. */
export const fixAt = (
  seconds: number,
  east: number,
  north = 0,
  accuracy_m: number | null = 5,
): Fix => ({
  at: seconds * 1000,
  lat: north / METRES_PER_DEGREE,
  lng: east / METRES_PER_DEGREE,
  accuracy_m,
});

export const displaced = (fix: Fix, metres: number, degrees: number): Fix => ({
  ...fix,
  lat: fix.lat + (metres * Math.sin(radians(degrees))) / METRES_PER_DEGREE,
  lng: fix.lng + (metres * Math.cos(radians(degrees))) / METRES_PER_DEGREE,
});

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export const repeat = (value: number, times: number) => Array<number>(times).fill(value);

/** Drives east with a fix every 5 s. A step of 0 stands still and a negative one goes back. */
export const straightDrive = (steps: number[], accuracy_m: number | null = 5) =>
  [0, ...steps].map((_, i) => fixAt(i * 5, sum(steps.slice(0, i)), 0, accuracy_m));

export const bearings = fc.integer({ min: 0, max: 359 });

export const cleanSteps = fc.array(fc.integer({ min: 50, max: 190 }), {
  minLength: 6,
  maxLength: 40,
});

/** Blocks of a street grid at 8 m/s, with a fix every second, a turn and a wait after each. */
export const cityDrives = fc
  .array(
    fc.record({
      seconds: fc.integer({ min: 25, max: 70 }),
      turn: fc.constantFrom(-90, 90),
      wait: fc.integer({ min: 0, max: 60 }),
    }),
    { minLength: 5, maxLength: 10 },
  )
  .map((blocks) => {
    const fixes = [fixAt(0, 0)];
    let heading = 0;
    for (const { seconds, turn, wait } of blocks) {
      for (const step of [...repeat(8, seconds), ...repeat(0, wait)]) {
        fixes.push({ ...displaced(fixes.at(-1)!, step, heading), at: fixes.length * 1000 });
      }
      heading += turn;
    }
    return { fixes, metres: 8 * sum(blocks.map((block) => block.seconds)) };
  });

/** Adds an error of up to `metres` that wanders as a receiver's does, once round in `period` s. */
export const drifting = (fixes: Fix[], metres: number, period: number) =>
  fixes.map((fix) => {
    const degrees = (360 * fix.at) / 1000 / period;
    return displaced(fix, metres * Math.sin(radians(degrees * 0.7)), degrees);
  });
