import { isFinished, TRACKED_STATUSES } from '@dpr/domain/ride-states';
import type { Session } from '@dpr/domain/wire/account';
import type { RideNews } from '@dpr/domain/wire/events';
import type { MessageType } from '@dpr/domain/wire/message';
import type { Ride } from '@dpr/domain/wire/ride';
import { receiveDriverPosition } from '@/stores/driver-position';
import { receiveRide, resetRide, restoreRide, useRide } from '@/stores/ride';
import { refreshProfile } from './account';
import { emptySchema, request } from './api';
import { onForeground } from './app-state';
import { receiveMessage, refreshMessages, startMessages } from './messages';
import { localPush } from './push';
import { queryClient } from './query-client';
import { refreshRide } from './rides';
import { closeSocket, emit, openSocket, reconnectNow, type AppSocket } from './socket';

export interface LiveOptions {
  messageTypes: readonly MessageType[];
  /** Fetches the current ride, and whatever else this build shows. */
  refresh: () => Promise<unknown>;
}

/** A net under lost events: a ride is fetched after this long with no word of it. */
const POLL_MS = 10_000;

/** Keeps the stores in step with the server for one session. */
export function goLive(
  { token, profile }: Session,
  options: LiveOptions,
): { socket: AppSocket; stop: () => void } {
  const socket = openSocket(token);
  const restored = restoreRide(profile.id);
  let stopped = false;

  async function refresh(): Promise<void> {
    await restored;
    if (stopped) return;
    await options.refresh().catch(() => undefined);
    if (stopped) return;
    useRide.setState({ ready: true });
    // After the ride, which tells whether a message is still news.
    await refreshMessages().catch(() => undefined);
  }

  function catchUp(): void {
    void refresh();
    refreshProfile().catch(() => undefined);
    void queryClient.invalidateQueries({
      predicate: (query) => query.state.status === 'error' || query.isStale(),
    });
  }

  function trackDriver(): void {
    const ride_id = trackedId(useRide.getState().ride);
    if (!ride_id || profile.role !== 'passenger') return;
    emit('ride.subscribe', { ride_id }).catch(() => undefined);
  }

  function takeRide(ride: Ride): void {
    receiveRide(ride);
    if (!isFinished(ride.status)) return;
    void queryClient.invalidateQueries({ queryKey: ['history'] });
    // Only the server knows whether an ended ride that this phone never saw is the current one.
    if (ride.id !== useRide.getState().ride?.id) refreshRide().catch(() => undefined);
  }

  function takeNews({ ride, message }: RideNews): void {
    takeRide(ride);
    receiveMessage(message);
  }

  socket.on('connect', () => {
    catchUp();
    trackDriver();
  });
  socket.on('ride.status', takeRide);
  socket.on('driver.arrived', takeNews);
  socket.on('payment.confirmed', takeNews);
  socket.on('driver.location', receiveDriverPosition);

  const push = localPush(socket, profile.id);
  push.onMessage(receiveMessage);
  push
    .register()
    .then(async (pushToken) => {
      if (stopped) return;
      await request(emptySchema, {
        method: 'PUT',
        url: '/me/push-token',
        data: { token: pushToken },
      });
    })
    .catch(() => undefined);

  let poll: ReturnType<typeof setInterval> | undefined;
  function pollWhileQuiet(ride: Ride | null): void {
    clearInterval(poll);
    if (ride && !isFinished(ride.status)) poll = setInterval(() => void refresh(), POLL_MS);
  }

  const stops = [
    startMessages(options.messageTypes),
    onForeground(() => {
      reconnectNow();
      catchUp();
    }),
    useRide.subscribe(({ ride }, before) => {
      if (trackedId(ride) !== trackedId(before.ride)) trackDriver();
      if (ride !== before.ride) pollWhileQuiet(ride);
    }),
  ];
  pollWhileQuiet(useRide.getState().ride);
  void refresh();

  return {
    socket,
    stop() {
      stopped = true;
      clearInterval(poll);
      for (const stop of stops) stop();
      closeSocket();
      resetRide();
      queryClient.clear();
    },
  };
}

const trackedId = (ride: Ride | null): string | null =>
  ride && TRACKED_STATUSES.includes(ride.status) ? ride.id : null;
