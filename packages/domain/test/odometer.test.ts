import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addFix, breakTrack, metresTravelled, NEW_ODOMETER, type Fix } from '../src/odometer.js';
import {
  bearings,
  cityDrives,
  cleanSteps,
  displaced,
  drifting,
  fixAt,
  repeat,
  SEEDED,
  straightDrive,
  sum,
} from './drives.js';

const fold = (fixes: Fix[], odometer = NEW_ODOMETER) => fixes.reduce(addFix, odometer);
const measure = (fixes: Fix[]) => Math.round(metresTravelled(breakTrack(fold(fixes))));

// Nearer than this, a wild first fix can pass for the real start of a shorter drive.
const wildMetres = fc.integer({ min: 600, max: 100_000 });
const driftPeriods = fc.integer({ min: 40, max: 200 });

describe('driving', () => {
  it('gives a clean drive its exact length, with or without accuracy', () => {
    fc.assert(
      fc.property(cleanSteps, fc.constantFrom(0, 5, null), (steps, accuracy) => {
        const fixes = straightDrive(steps, accuracy);
        expect(metresTravelled(fold(fixes))).toBeCloseTo(sum(steps), 3);
        expect(measure(fixes)).toBe(sum(steps));
      }),
      SEEDED,
    );
  });

  it('counts both ways of a U-turn', () => {
    expect(measure(straightDrive([...repeat(100, 5), ...repeat(-100, 5)]))).toBe(1000);
  });

  it('counts a crawl, short of at most the two accuracies at its end', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 30 }), fc.integer({ min: 60, max: 200 }), (step, n) => {
        const shortfall = step * n - measure(straightDrive(repeat(step, n)));
        expect(shortfall).toBeGreaterThanOrEqual(0);
        expect(shortfall).toBeLessThanOrEqual(10);
      }),
      SEEDED,
    );
  });

  it('follows turns and waits through drift, within 2.5% over and 4% under', () => {
    fc.assert(
      fc.property(cityDrives, driftPeriods, ({ fixes, metres }, period) => {
        const share = measure(drifting(fixes, 4, period)) / metres;
        expect(share).toBeGreaterThan(0.96);
        expect(share).toBeLessThan(1.025);
      }),
      SEEDED,
    );
  });

  it('never falls back on such a drive, and keeps its state small', () => {
    fc.assert(
      fc.property(cityDrives, driftPeriods, ({ fixes }, period) => {
        let odometer = NEW_ODOMETER;
        const readings = drifting(fixes, 8, period).map((fix) => {
          odometer = addFix(odometer, fix);
          return metresTravelled(odometer);
        });
        expect(readings).toEqual(readings.toSorted((a, b) => a - b));
        expect(JSON.stringify(odometer).length).toBeLessThan(800);
      }),
      SEEDED,
    );
  });
});

describe('standing', () => {
  it('counts nothing for fixes scattered to twice their accuracy', () => {
    const scatter = fc.array(fc.tuple(fc.integer({ min: 0, max: 199 }), bearings), {
      size: 'large',
    });
    fc.assert(
      fc.property(fc.integer({ min: 5, max: 100 }), scatter, (accuracy, errors) => {
        const fixes = errors.map(([percent, bearing], i) =>
          displaced(fixAt(i * 5, 0, 0, accuracy), (accuracy * percent) / 100, bearing),
        );
        expect(measure(fixes)).toBe(0);
      }),
      SEEDED,
    );
  });

  it('adds nothing for an hour of drift after a drive', () => {
    const hour = drifting(straightDrive([...repeat(100, 5), ...repeat(0, 720)]), 4, 60);
    expect(measure(hour)).toBe(measure(hour.slice(0, 6)));
  });

  it('ignores one fix that strays and returns, though too slowly to be a jump', () => {
    const fixes = straightDrive([100, 100, 0, 0, 150, -150, 0, 100]);
    expect(measure(fixes)).toBe(300);
  });
});

describe('jumps', () => {
  it('draws the line at 200 m in 5 s', () => {
    expect(measure(straightDrive([100, 100, 199]))).toBe(399);
    expect(measure(straightDrive([100, 100, 201]))).toBe(200);
  });

  it('is unchanged by one jump in mid-drive', () => {
    fc.assert(
      fc.property(cleanSteps, fc.nat(), wildMetres, bearings, (steps, pick, metres, bearing) => {
        const fixes = straightDrive(steps);
        const index = 1 + (pick % (fixes.length - 2));
        const jumped = fixes.with(index, displaced(fixes[index]!, metres, bearing));
        expect(measure(jumped)).toBe(sum(steps));
      }),
      SEEDED,
    );
  });

  it('takes back a jump that only the next fix gives away', () => {
    expect(measure(straightDrive([150, 150, 150, -150, 450, 150, 150]))).toBe(1050);
  });

  it.each([
    ['first', 0],
    ['last', -1],
  ])('loses one step to a wild %s fix', (_, index) => {
    fc.assert(
      fc.property(cleanSteps, wildMetres, bearings, (steps, metres, bearing) => {
        const fixes = straightDrive(steps);
        const jumped = fixes.with(index, displaced(fixes.at(index)!, metres, bearing));
        expect(measure(jumped)).toBe(sum(steps) - steps.at(index)!);
      }),
      SEEDED,
    );
  });

  it('recovers from a phone that starts with several fixes in the wrong place', () => {
    const fixes = straightDrive(repeat(100, 20));
    const stuck = fixes.map((fix, i) => (i < 4 ? fixAt(i * 5, 0, 50_000) : fix));
    expect(measure(stuck)).toBe(1600);
  });

  it('bridges a gap with a straight line', () => {
    expect(measure([fixAt(0, 0), fixAt(300, 3000, 4000), fixAt(305, 3100, 4000)])).toBe(5100);
  });

  it('takes back wild fixes that a gap let in', () => {
    const wildRuns = fc.integer({ min: 1, max: 6 });
    const withinReach = fc.integer({ min: 2500, max: 8000 });
    fc.assert(
      fc.property(wildRuns, withinReach, bearings, (count, metres, bearing) => {
        const fixes = straightDrive(repeat(50, 85)).toSpliced(5, 60);
        const lost = fixes.map((fix, i) =>
          i >= 5 && i < 5 + count ? displaced(fix, metres, bearing) : fix,
        );
        expect(measure(lost)).toBe(4250);
      }),
      SEEDED,
    );
  });

  it('charges the shorter way when the last two fixes after a gap disagree', () => {
    const start = [fixAt(0, 0), fixAt(5, 100)];
    expect(measure([...start, fixAt(300, 5000), fixAt(305, 1000)])).toBe(1000);
    expect(measure([...start, fixAt(300, 1000), fixAt(305, 5000)])).toBe(1000);
  });

  it('recovers a spell of real driving above the limit', () => {
    const steps = [...repeat(150, 10), ...repeat(230, 8), ...repeat(150, 10)];
    expect(measure(straightDrive(steps))).toBe(sum(steps));
  });

  it('ignores a second fix with the same stamp', () => {
    const fixes = straightDrive(repeat(100, 5)).flatMap((fix) => [fix, displaced(fix, 90, 90)]);
    expect(measure(fixes)).toBe(500);
  });
});

describe('vague fixes', () => {
  it('starts from the first sharp fix', () => {
    const [, ...sharp] = straightDrive(repeat(100, 6));
    expect(measure([fixAt(0, 0, 700, 2000), ...sharp])).toBe(500);
  });

  it('does not follow them off the road', () => {
    const fixes = straightDrive(repeat(50, 10));
    const lost = fixes.with(4, fixAt(20, 200, 150, 65)).with(5, fixAt(25, 250, 190, 65));
    expect(measure(lost)).toBe(500);
  });

  it('still meters a drive that has nothing better', () => {
    expect(measure(straightDrive(repeat(100, 50), 65))).toBe(5000);
  });
});

it('counts nothing between two stretches', () => {
  const first = breakTrack(fold(straightDrive([100, 100])));
  expect(metresTravelled(fold([fixAt(60, 900), fixAt(65, 1000)], first))).toBeCloseTo(300);
});
