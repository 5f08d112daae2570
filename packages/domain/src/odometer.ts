import { distanceBetween, type LatLng } from './geo.js';

export interface Fix extends LatLng {
  /** Milliseconds on a clock that never runs backwards. */
  at: number;
  accuracy_m: number | null;
}

interface Point extends Fix {
  accuracy_m: number;
}

/** A run of fixes with no jump in it, measured in straight legs. */
interface Track {
  /** The length of the legs before `from`. */
  metres: number;
  from: Point;
  /** The end of the newest leg, which later fixes may still correct or take back. */
  to: Point | null;
  last: Point;
  fixes: number;
}

/** Plain JSON of bounded size: it is stored with the ride and sent to the driver's phone. */
export interface Odometer {
  /** The length of the stretches already closed. */
  metres: number;
  track: Track | null;
  /** The other reading of the latest fixes, in case the bad one is in `track`. Most fixes wins. */
  rival: Track | null;
  /** The track before the newest gap. A gap lets wild fixes in, until a jump gives them away. */
  before_gap?: Track;
}

export const NEW_ODOMETER: Odometer = { metres: 0, track: null, rival: null };

/** A step over 200 m in 5 s is a jump. */
const MAX_METRES_PER_MS = 200 / 5000;
/** Fixes come every 5 s, so this long means that some are missing. */
const GAP_MS = 12_000;
/** Phones claim as little as 1 m, yet drift by more than that among buildings. */
const BEST_ACCURACY_M = 5;
/** Taken for a fix that states none: ordinary GPS inside a car. */
const USUAL_ACCURACY_M = 10;
/** One fix in three strays beyond its accuracy, but two at one spot almost never differ by this. */
const CLEAR_ACCURACIES = 4;
/** GPS accuracy wavers by less. Falling back on Wi-Fi takes it from about 10 m to 65 m. */
const VAGUE_FACTOR = 6;

export function addFix(odometer: Odometer, fix: Fix): Odometer {
  const accuracy_m = Math.max(fix.accuracy_m ?? USUAL_ACCURACY_M, BEST_ACCURACY_M);
  const point = { ...fix, accuracy_m };
  const { track, rival } = odometer;
  if (!track) return { ...odometer, track: startTrack(point, 0) };
  if (point.at === track.last.at || point.at === rival?.last.at) return odometer;
  if (rival && isStray(track.last, rival, point)) {
    return { ...odometer, track: extend(rival, point), rival: null };
  }

  const [next = startTrack(point, lengthOf(track))] = [track, rival, odometer.before_gap]
    .flatMap((known) => (known && canReach(known.last, point) ? [extend(known, point)] : []))
    .sort(byLikelihood);
  if (byLikelihood(next, track) >= 0) return { ...odometer, rival: next };
  const bridgesGap = point.at - track.last.at > GAP_MS && canReach(track.last, point);
  return { ...odometer, ...(bridgesGap && { before_gap: track }), track: next, rival: track };
}

/** Between two equally likely tracks, the passenger pays for the shorter. */
const byLikelihood = (a: Track, b: Track): number => b.fixes - a.fixes || lengthOf(a) - lengthOf(b);

/** Closes a stretch, so that nothing moved before the next fix counts. */
export const breakTrack = (odometer: Odometer): Odometer => ({
  ...NEW_ODOMETER,
  metres: metresTravelled(odometer) + (odometer.track ? lastFewMetres(odometer.track) : 0),
});

export const metresTravelled = ({ metres, track }: Odometer): number =>
  metres + (track ? lengthOf(track) : 0);

const startTrack = (point: Point, metres: number): Track => ({
  metres,
  from: point,
  to: null,
  last: point,
  fixes: 1,
});

/** The gap between two fixes, in multiples of their mean accuracy. */
const accuraciesApart = (a: Point, b: Point): number =>
  distanceBetween(a, b) / ((a.accuracy_m + b.accuracy_m) / 2);

const isApart = (a: Point, b: Point): boolean => accuraciesApart(a, b) > 1;

const isClearOf = (a: Point, b: Point): boolean => accuraciesApart(a, b) > CLEAR_ACCURACIES;

const isVaguer = (point: Point, than: Point): boolean =>
  point.accuracy_m >= than.accuracy_m * VAGUE_FACTOR;

function canReach(last: Point, point: Point): boolean {
  // After a vaguer fix, part of the step is that fix's error and not speed.
  const correction = Math.max(0, last.accuracy_m - point.accuracy_m);
  return distanceBetween(last, point) <= (point.at - last.at) * MAX_METRES_PER_MS + correction;
}

/** One fix away from a standing car and straight back is an echo, however slow the step was. */
function isStray(suspect: Point, { from, to, last }: Track, point: Point): boolean {
  const wasStanding = (to ?? from).at < last.at && last.at < suspect.at;
  return (
    wasStanding && isClearOf(suspect, last) && isClearOf(suspect, point) && !isClearOf(last, point)
  );
}

const extend = (track: Track, point: Point): Track => ({
  ...track,
  ...moveLeg(track, point),
  last: point,
  fixes: track.fixes + 1,
});

/** Short legs follow the corners, but one counts only once the car gets clear of its start. */
function moveLeg({ metres, from, to }: Track, point: Point): Partial<Track> {
  const hasLeft = isClearOf(from, point) || (to !== null && isClearOf(from, to));
  if (!hasLeft && isVaguer(from, point)) return { from: point, to: null };
  if (!hasLeft && !isApart(from, point)) return { to: null };
  if (!to || isVaguer(to, point)) return { to: point };
  const hasMovedOn = isVaguer(to, from) ? isClearOf(to, point) : isApart(to, point);
  if (!hasLeft || !hasMovedOn) return {};
  return { metres: metres + distanceBetween(from, to), from: to, to: point };
}

const lengthOf = ({ metres, from, to }: Track): number =>
  metres + (to && isClearOf(from, to) ? distanceBetween(from, to) : 0);

/** A crawling car may stop short of being clear. That counts if the two accuracy circles part. */
function lastFewMetres(track: Track): number {
  const { metres, from, last } = track;
  const wasCrawling = metres > 0 && lengthOf(track) === metres && !isVaguer(last, from);
  return wasCrawling && accuraciesApart(from, last) > 2 ? distanceBetween(from, last) : 0;
}
