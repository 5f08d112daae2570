import { gunzipSync } from 'node:zlib';
import { distanceBetween, type LatLng } from '@dpr/domain/geo';
import { MAX_LABEL_LENGTH } from '@dpr/domain/limits';
import type { Place } from '@dpr/domain/wire/common';
import { nearestTo } from '../city/geometry.js';
import { GAZETTEER_VERSION, type GazetteerFile, type StoredPlace } from '../city/packed-city.js';
import { type House, Street } from './street.js';
import { WordIndex } from './word-index.js';

/** A first, rough cut of what lies near a point: at least 200 m wherever there are taxis. */
export const LOOK_DEGREES = 0.004;
const DISTRICT_REACH_M = 2500;
const TOWN_REACH_M = 15_000;

/** A street or a place, with the ids of its texts in the word index. */
export type Entry = { rank: number; names: number[] } & (
  { street: Street } | { place: StoredPlace; address?: number }
);

export interface Area extends LatLng {
  name: string;
  text: number;
}

/** One city's streets and places, held in memory. */
export class Gazetteer {
  readonly streets: Street[];
  readonly places: StoredPlace[];
  /** The streets first, so that a street's index is also its entry's. */
  readonly entries: Entry[];
  /** By text id, the index of the entry that it names; -1 for an address. */
  readonly owners: number[] = [];
  readonly index: WordIndex;
  readonly towns: Area[] = [];
  readonly districts: Area[] = [];

  constructor(packed: Uint8Array) {
    const file = JSON.parse(gunzipSync(packed).toString()) as GazetteerFile;
    if (file.version !== GAZETTEER_VERSION) {
      throw new Error(`The city is stored in format ${file.version}. Import it again.`);
    }
    this.places = file.places;
    this.streets = [];
    this.entries = [];

    const texts: string[] = [];
    const addText = (text: string, owner: number): number => {
      this.owners.push(owner);
      return texts.push(text) - 1;
    };
    const addNames = (names: string[]): number[] =>
      names.map((name) => addText(name, this.entries.length));

    for (const stored of file.streets) {
      const street = new Street(stored);
      this.streets.push(street);
      this.entries.push({ street, rank: street.rank, names: addNames(stored.names) });
    }
    for (const place of file.places) {
      const names = addNames(place.names);
      const address = place.address ? addText(place.address, -1) : undefined;
      this.entries.push({ place, rank: place.rank, names, address });
      if (!place.area) continue;
      const area = { lat: place.lat, lng: place.lng, name: place.names[0] ?? '' };
      (place.area === 'town' ? this.towns : this.districts).push({ ...area, text: names[0] ?? 0 });
    }
    this.index = new WordIndex(texts);
  }

  streetsAround(point: LatLng): Street[] {
    return this.streets.filter((street) => street.isAround(point, LOOK_DEGREES));
  }

  /** The district, or failing that the town, whose middle is nearest. */
  areaAt(point: LatLng): Area | undefined {
    const within = (areas: Area[], reach: number): Area | undefined => {
      const area = nearestTo(point, areas);
      return area && distanceBetween(point, area) <= reach ? area : undefined;
    };
    return within(this.districts, DISTRICT_REACH_M) ?? within(this.towns, TOWN_REACH_M);
  }

  /** Adds the district, which tells namesakes apart. */
  describe({ lat, lng }: LatLng, ...parts: (string | undefined)[]): Place {
    const known = new Set([...parts, this.areaAt({ lat, lng })?.name].filter(Boolean));
    return { label: [...known].join(', ').slice(0, MAX_LABEL_LENGTH), lat, lng };
  }

  describeHouse(street: Street, house: House): Place {
    return this.describe(house, `${street.name} ${house.number} ${house.suffix}`.trim());
  }

  describePlace(place: StoredPlace): Place {
    const { names, address, lat, lng } = place;
    if (place.standsAlone) return { label: names[0] ?? '', lat, lng };
    return this.describe(place, names[0], address);
  }
}
