import { distanceBetween, type LatLng } from '@dpr/domain/geo';
import type { Place } from '@dpr/domain/wire/common';
import { type Gazetteer, LOOK_DEGREES } from './gazetteer.js';

const MAX_RESULTS = 5;
const HOUSE_REACH_M = 60;
const PLACE_REACH_M = 60;
const LANDMARK_REACH_M = 150;
const STREET_REACH_M = 200;
const LANDMARK_RANK = 0.6;
/** Metres added or taken off, so that a door beats a shop or the bare street beside it. */
const HANDICAP_M = { street: 45, place: 25, landmark: 0 };

/** What lies at a point, best first. Never empty: open country gets its coordinates. */
export function placesAt(city: Gazetteer, point: LatLng): Place[] {
  const found: { cost: number; describe(): Place }[] = [];
  const consider = (spot: LatLng, reach: number, handicap: number, describe: () => Place): void => {
    const distance = distanceBetween(point, spot);
    if (distance <= reach) found.push({ cost: distance + handicap, describe });
  };

  for (const street of city.streetsAround(point)) {
    const house = street.houseNear(point);
    if (house) consider(house, HOUSE_REACH_M, 0, () => city.describeHouse(street, house));
    const kerb = street.pointNear(point);
    consider(kerb, STREET_REACH_M, HANDICAP_M.street, () => city.describe(kerb, street.name));
  }
  for (const place of city.places) {
    if (Math.abs(place.lat - point.lat) > LOOK_DEGREES || place.area || !place.rank) continue;
    const [reach, handicap] =
      place.rank >= LANDMARK_RANK
        ? [LANDMARK_REACH_M, HANDICAP_M.landmark]
        : [PLACE_REACH_M, HANDICAP_M.place];
    consider(place, reach, handicap, () => city.describePlace(place));
  }

  const nearest = found.sort((one, other) => one.cost - other.cost).slice(0, MAX_RESULTS);
  if (nearest.length > 0) return nearest.map(({ describe }) => describe());
  return [city.describe(point, `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`)];
}
