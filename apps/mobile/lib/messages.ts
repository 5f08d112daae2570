import type { RideStatus } from '@dpr/domain/ride-states';
import {
  MESSAGE_TYPES,
  messageSchema,
  type Message,
  type MessageType,
} from '@dpr/domain/wire/message';
import { z } from 'zod';
import { addBanner, removeBanner, useBanners } from '@/stores/banners';
import { useRide } from '@/stores/ride';
import { emptySchema, get, post } from './api';
import { isMinimised } from './app-state';
import { notify, withdrawNotification } from './notifications';

/** News of the car's approach is true only while the ride has gone no further than this. */
const TRUE_DURING: Partial<Record<MessageType, readonly RideStatus[]>> = {
  'ride.accepted': ['searching', 'accepted'],
  'driver.arrived': ['searching', 'accepted', 'driver_arrived'],
};

const progress = new Map<string, 'notified' | 'shown' | 'read'>();
let wanted: readonly MessageType[] = MESSAGE_TYPES;

/** Messages of other types stay unread, for an app that can show them. */
export function startMessages(types: readonly MessageType[]): () => void {
  wanted = types;
  const unsubscribe = useRide.subscribe(() => {
    for (const { id } of useBanners.getState().banners.filter(isOvertaken)) dismissBanner(id);
  });
  return () => {
    unsubscribe();
    progress.clear();
    useBanners.setState({ banners: [] });
  };
}

/** However many copies arrive, by whatever way, a message makes one banner. */
export function receiveMessage(message: Message): void {
  const state = progress.get(message.id);
  if (!wanted.includes(message.type) || state === 'shown' || state === 'read') return;
  if (!isMinimised()) {
    progress.set(message.id, 'shown');
    addBanner(message);
  } else if (state !== 'notified') {
    // It stays unread, so it becomes a banner when the app is opened.
    progress.set(message.id, 'notified');
    notify(message).catch(() => undefined);
  }
}

export async function refreshMessages(): Promise<void> {
  for (const message of await get('/me/messages', z.array(messageSchema))) {
    if (progress.get(message.id) === 'read' || isOvertaken(message)) dismissBanner(message.id);
    else receiveMessage(message);
  }
}

export function dismissBanner(id: string): void {
  removeBanner(id);
  markRead(id);
}

/** A receipt that gets lost is sent again by the next refresh. */
function markRead(id: string): void {
  progress.set(id, 'read');
  void Promise.allSettled([post(`/me/messages/${id}/read`, emptySchema), withdrawNotification(id)]);
}

function isOvertaken({ type, ride_id }: Message): boolean {
  const { ride } = useRide.getState();
  const statuses = TRUE_DURING[type];
  return statuses !== undefined && !(ride?.id === ride_id && statuses.includes(ride.status));
}
