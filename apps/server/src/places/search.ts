import { distanceBetween, type LatLng } from '@dpr/domain/geo';
import type { Place } from '@dpr/domain/wire/common';
import type { Area, Entry, Gazetteer } from './gazetteer.js';
import { type Match, NO_MATCH, Query } from './query.js';
import { shortlist } from './shortlist.js';
import type { Street } from './street.js';
import { tellApart } from './tell-apart.js';
import { FILLER_WEIGHT, FULL_WEIGHT, isNumber } from './words.js';

const MAX_RESULTS = 8;
/** A few more, since some turn out to be one spot found twice. */
const MAX_DESCRIBED = 12;
/** How many streets are searched for corners. */
const CORNER_SHORTLIST = 30;
const HOUSE_NUMBERS_TRIED = 3;

/** A result's score is the sum of these, each times a share from 0 to 1. */
const POINTS = { explained: 10, coverage: 1.6, rank: 2, inOrder: 0.4, corner: 0.9 };
/** Results explain at least this share of the query, and score within this of the best. */
const MIN_EXPLAINED = 0.45;
const MAX_SCORE_BEHIND = 2.6;

/** What a word is worth when it names the surroundings, not the thing itself. */
const CONTEXT_QUALITY = { partly: 0.78, fullyGain: 0.1 };
/** The share of a town's name that must be typed, and the distance at which it counts half. */
const TOWN_COVERAGE = 0.8;
const TOWN_SPREAD_M = 30_000;
const NUMBER_QUALITY = { exact: 1, near: 0.85, far: 0.45, unknown: 0.4 };
const FAR_NUMBERS = 200;

interface Candidate {
  score: number;
  explained: number;
  describe(): Place;
}

/** A way to read part of the query as one spot. */
interface Reading {
  match: Match;
  rank: number;
  bonus?: number;
  locate(): LatLng;
  describe(): Place;
}

const withExtra = (match: Match, used: number, gain: number): Match => ({
  ...match,
  used: match.used | used,
  gain: match.gain + gain,
});

function withContext(match: Match, context: Match): Match {
  if (!context.isTelling) return match;
  const quality = CONTEXT_QUALITY.partly + CONTEXT_QUALITY.fullyGain * context.coverage;
  return withExtra(match, context.used, context.gain * quality);
}

class Search {
  private readonly mentionedDistricts: Area[];
  private readonly mentionedTowns: Area[];

  constructor(
    private readonly city: Gazetteer,
    private readonly query: Query,
  ) {
    this.mentionedDistricts = city.districts.filter(({ text }) => query.match(text, 0).isTelling);
    this.mentionedTowns = city.towns.filter(
      ({ text }) => query.match(text, 0).coverage > TOWN_COVERAGE,
    );
  }

  run(): Place[] {
    let cornerTrials = CORNER_SHORTLIST;
    const candidates = shortlist(this.city, this.query)
      .flatMap((entry) => {
        const match = this.query.matchAny(entry.names, 0);
        if ('place' in entry) return [this.placeReading(entry, match)];
        const hasCorners = match.isTelling && this.hasMore(match) && cornerTrials-- > 0;
        return this.streetReadings(entry.street, match, hasCorners);
      })
      .map((reading) => this.judge(reading))
      .filter(({ explained }) => explained >= MIN_EXPLAINED)
      .sort((one, other) => other.score - one.score);

    const lowest = (candidates[0]?.score ?? 0) - MAX_SCORE_BEHIND;
    return tellApart(
      this.city,
      candidates
        .filter(({ score }) => score >= lowest)
        .slice(0, MAX_DESCRIBED)
        .map(({ describe }) => describe()),
    ).slice(0, MAX_RESULTS);
  }

  private hasMore({ used }: Match): boolean {
    return this.query.tokens.some(({ bit, weight }) => !(used & bit) && weight > FILLER_WEIGHT);
  }

  private placeReading(entry: Extract<Entry, { place: unknown }>, match: Match): Reading {
    const { place, address, rank } = entry;
    const context = address === undefined ? NO_MATCH : this.query.match(address, match.used);
    return {
      match: match.isTelling ? withContext(match, context) : match,
      rank,
      locate: () => place,
      describe: () => this.city.describePlace(place),
    };
  }

  private streetReadings(street: Street, match: Match, hasCorners: boolean): Reading[] {
    const corners = hasCorners ? this.cornerReadings(street, match) : [];
    const house = match.isTelling ? this.houseReading(street, match, corners) : undefined;
    const whole: Reading = {
      match,
      rank: street.rank,
      locate: () => street.middle,
      describe: () => this.city.describe(street.middle, street.name),
    };
    return [house ?? whole, ...corners];
  }

  private cornerReadings(street: Street, match: Match): Reading[] {
    return street.crossings.flatMap((crossing, index) => {
      const other = this.city.streets[crossing];
      const second = this.query.matchAny(this.city.entries[crossing]?.names ?? [], match.used);
      if (!other || !second.isTelling) return [];
      const names =
        match.used < second.used ? [street.name, other.name] : [other.name, street.name];
      return {
        match: {
          ...withExtra(match, second.used, second.gain),
          coverage: (match.coverage + second.coverage) / 2,
          isInOrder: match.isInOrder && second.isInOrder,
        },
        rank: (street.rank + other.rank) / 2,
        bonus: this.query.namesCorner ? POINTS.corner : -POINTS.corner,
        locate: () => street.corner(index),
        describe: () => this.city.describe(street.corner(index), names.join(' & ')),
      };
    });
  }

  /** In "Ejido 1234 esq. Soriano" the number decides, and the corner only bears it out. */
  private houseReading(street: Street, match: Match, corners: Reading[]): Reading | undefined {
    const { tokens } = this.query;
    const readings = tokens
      .filter(({ word, bit }) => isNumber(word) && !(match.used & bit))
      .slice(0, HOUSE_NUMBERS_TRIED)
      .map((token): Reading => {
        const next = tokens[tokens.indexOf(token) + 1];
        const found = street.findNumber(Number(token.word), next?.word);
        const confirmed = corners
          .filter((corner) => !(corner.match.used & token.bit))
          .reduce<Pick<Reading, 'match' | 'bonus'>>(
            (best, corner) => (corner.match.gain > best.match.gain ? corner : best),
            { match },
          );
        const suffixBit = next?.word.length === 1 && !isNumber(next.word) ? next.bit : 0;
        const suffixGain = suffixBit & ~confirmed.match.used ? (next?.weight ?? 0) : 0;
        const gain = FULL_WEIGHT * qualityOfNumber(found?.gap) + suffixGain;
        return {
          match: withExtra(confirmed.match, token.bit | suffixBit, gain),
          rank: street.rank,
          bonus: found ? confirmed.bonus : undefined,
          locate: () => (found ? street.house(found.index) : street.middle),
          describe: () =>
            found
              ? this.city.describeHouse(street, street.house(found.index))
              : this.city.describe(street.middle, street.name),
        };
      });
    return readings.sort((one, other) => other.match.gain - one.match.gain)[0];
  }

  /** Words left over may name the district or the town. */
  private withSurroundings({ match, locate }: Reading): Match {
    if (!match.isTelling) return match;
    let fuller = match;
    const leftOver = ({ text }: Area): Match => this.query.match(text, fuller.used);
    if (this.mentionedDistricts.some((district) => leftOver(district).isTelling)) {
      const district = this.city.areaAt(locate());
      if (district) fuller = withContext(fuller, leftOver(district));
    }
    const town = this.mentionedTowns.find((area) => leftOver(area).coverage > TOWN_COVERAGE);
    if (!town) return fuller;
    const nearness = 1 / (1 + distanceBetween(town, locate()) / TOWN_SPREAD_M);
    return withContext(fuller, { ...leftOver(town), gain: leftOver(town).gain * nearness });
  }

  private judge(reading: Reading): Candidate {
    const match = this.withSurroundings(reading);
    const explained = match.gain / this.query.weight;
    const score =
      POINTS.explained * explained +
      POINTS.coverage * match.coverage +
      POINTS.rank * reading.rank +
      (match.isInOrder ? POINTS.inOrder : 0) +
      (reading.bonus ?? 0);
    return { score, explained, describe: reading.describe };
  }
}

function qualityOfNumber(gap?: number): number {
  if (gap === undefined) return NUMBER_QUALITY.unknown;
  if (gap === 0) return NUMBER_QUALITY.exact;
  const { near, far } = NUMBER_QUALITY;
  return near - (near - far) * Math.min(1, gap / FAR_NUMBERS);
}

/** Best first. */
export function suggestPlaces(city: Gazetteer, text: string): Place[] {
  return new Search(city, new Query(text, city.index)).run();
}
