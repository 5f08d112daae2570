import { distanceBetween } from '@dpr/domain/geo';
import { MAX_LABEL_LENGTH } from '@dpr/domain/limits';
import type { Place } from '@dpr/domain/wire/common';
import { addTo, nearestTo } from '../city/geometry.js';
import type { Gazetteer } from './gazetteer.js';

const SAME_SPOT_M = 150;

function withSideStreet(city: Gazetteer, place: Place): Place {
  const others = city
    .streetsAround(place)
    .filter(({ name }) => !place.label.includes(name))
    .map((street) => ({ ...street.pointNear(place), name: street.name }));
  const side = nearestTo(place, others)?.name ?? `${place.lat}, ${place.lng}`;
  const label = `${place.label} (near ${side})`;
  return label.length <= MAX_LABEL_LENGTH ? { ...place, label } : place;
}

/** Drops a spot that was found twice, and names a side street where two spots share a label. */
export function tellApart(city: Gazetteer, places: Place[]): Place[] {
  // "A & B" and "B & A" are one corner.
  const keyOf = ({ label }: Place): string =>
    label
      .split(/ & |, /)
      .sort()
      .join();
  const namesakes = new Map<string, Place[]>();
  const distinct = places.filter((place) => {
    const earlier = namesakes.get(keyOf(place)) ?? [];
    if (earlier.some((other) => distanceBetween(other, place) < SAME_SPOT_M)) return false;
    addTo(namesakes, keyOf(place), place);
    return true;
  });
  return distinct
    .map((place) =>
      namesakes.get(keyOf(place))?.length === 1 ? place : withSideStreet(city, place),
    )
    .filter((place, at, all) => all.findIndex(({ label }) => label === place.label) === at);
}
