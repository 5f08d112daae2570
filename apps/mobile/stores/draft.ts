import { MAX_STOPS } from '@dpr/domain/limits';
import { placeSchema, pointSchema, type Place } from '@dpr/domain/wire/common';
import type { Trip } from '@dpr/domain/wire/trip';
import { z } from 'zod';
import { create } from 'zustand';
import { newId } from '@/lib/id';
import { cacheKey, readStored, writeCache } from '@/lib/storage';
import { useRide } from './ride';
import { duringSession } from './session';

const waypointSchema = z.object({
  key: z.string(),
  place: placeSchema.nullable(),
  /** Where the place's name belongs. A pin moved far from there needs another name. */
  namedAt: pointSchema.nullable(),
  /** The user's own "Outside geozone". Null follows the polygon. */
  zoneChoice: z.boolean().nullable(),
  fromGps: z.boolean(),
});

const draftSchema = z.object({
  open: z.boolean(),
  origin: waypointSchema,
  stops: z.array(waypointSchema).min(1).max(MAX_STOPS),
  editing: z.object({ key: z.string(), by: z.enum(['search', 'pin']) }).nullable(),
});

export type Waypoint = z.infer<typeof waypointSchema>;
export type Draft = z.infer<typeof draftSchema>;

export const ORIGIN_KEY = 'origin';

const waypoint = (key: string, place: Place | null = null): Waypoint => ({
  key,
  place,
  namedAt: place,
  zoneChoice: null,
  fromGps: false,
});

/** A pickup taken from GPS is found afresh, since the passenger may have moved on. */
const resumed = (origin: Waypoint): Waypoint => (origin.fromGps ? waypoint(ORIGIN_KEY) : origin);

const BLANK: Draft = {
  open: false,
  origin: waypoint(ORIGIN_KEY),
  stops: [waypoint('first')],
  editing: null,
};

/** The trip being planned. `ready` is false until the stored one has been read. */
export const useDraft = create<Draft & { ready: boolean }>(() => ({ ...BLANK, ready: false }));

/** Keeps each account's draft across restarts, until a ride is made of it. */
export const keepDraft = (): (() => void) =>
  duringSession(({ profile }) => {
    let stopped = false;
    void readStored(cacheKey(profile.id, 'draft'), draftSchema)
      .catch(() => null)
      .then((stored) => {
        const draft = stored ?? BLANK;
        if (!stopped) useDraft.setState({ ...draft, origin: resumed(draft.origin), ready: true });
      });

    const stopSaving = useDraft.subscribe((draft) => void writeCache(profile.id, 'draft', draft));
    // The ride may arrive by the socket although the answer to Request was lost.
    const stopWatching = useRide.subscribe(({ ride }, before) => {
      if (ride && ride.id !== before.ride?.id && !ride.ended_at) useDraft.setState(BLANK);
    });
    return () => {
      stopped = true;
      stopSaving();
      stopWatching();
      useDraft.setState({ ...BLANK, ready: false });
    };
  });

export const findWaypoint = ({ origin, stops }: Draft, key: string): Waypoint | undefined =>
  [origin, ...stops].find((candidate) => candidate.key === key);

export function changeWaypoint(key: string, changes: Partial<Waypoint>): void {
  const change = (each: Waypoint): Waypoint => (each.key === key ? { ...each, ...changes } : each);
  useDraft.setState(({ origin, stops }) => ({ origin: change(origin), stops: stops.map(change) }));
}

export const openBuilder = (): void =>
  useDraft.setState(({ origin, stops }) => {
    const unset = stops.find(({ place }) => !place);
    return {
      open: true,
      origin: resumed(origin),
      editing: unset ? { key: unset.key, by: 'search' } : null,
    };
  });

export const closeBuilder = (): void => useDraft.setState({ open: false, editing: null });

export const reopenTrip = ({ origin, stops }: Trip): void =>
  useDraft.setState({
    open: true,
    editing: null,
    origin: waypoint(ORIGIN_KEY, origin),
    stops: stops.map(({ outside_zone, ...place }) => ({
      ...waypoint(newId(), place),
      zoneChoice: outside_zone,
    })),
  });

export const edit = (key: string, by: 'search' | 'pin'): void =>
  useDraft.setState({ editing: { key, by } });

export const stopEditing = (): void => useDraft.setState({ editing: null });

/** A new place also takes back the polygon's suggestion: the user's choice was about the old one. */
export function choosePlace(key: string, place: Place): void {
  changeWaypoint(key, waypoint(key, place));
  stopEditing();
}

export function addStop(): void {
  const { stops } = useDraft.getState();
  if (stops.length >= MAX_STOPS) return;
  const key = newId();
  useDraft.setState({ stops: [...stops, waypoint(key)], editing: { key, by: 'search' } });
}

export const removeStop = (key: string): void =>
  useDraft.setState(({ stops }) => ({
    stops: stops.length > 1 ? stops.filter((stop) => stop.key !== key) : stops,
  }));

export function moveStop(from: number, to: number): void {
  const stops = [...useDraft.getState().stops];
  if (to < 0 || to >= stops.length) return;
  stops.splice(to, 0, ...stops.splice(from, 1));
  useDraft.setState({ stops });
}
