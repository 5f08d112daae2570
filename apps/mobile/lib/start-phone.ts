import { MESSAGE_TYPES } from '@dpr/domain/wire/message';
import { closeQueue, openQueue } from '@/stores/queue';
import { noteRefund, refreshRefunds, restoreRefunds, useRefunds } from '@/stores/refunds';
import { duringSession, restoreSession } from '@/stores/session';
import { refreshDuty } from './driver/duty';
import { refreshRideAndOffer } from './driver/offers';
import { restoreDriver } from './driver/restore';
import { startShift } from './driver/shift';
import { goLive } from './live';
import { sendQueue, stopSending } from './queue/sender';

/** Starts the phone app's link to the server, for whoever is or becomes signed in. */
export function startPhone(): () => void {
  void restoreSession();
  return duringSession((session) => {
    const { id, role } = session.profile;
    const isDriver = role === 'driver';
    const restored = Promise.all([
      isDriver ? restoreDriver(id) : openQueue(id),
      restoreRefunds(id),
    ]);

    const live = goLive(session, {
      messageTypes: MESSAGE_TYPES,
      async refresh() {
        await restored;
        void Promise.allSettled([sendQueue(), refreshRefunds(), isDriver && refreshDuty()]);
        await refreshRideAndOffer();
      },
    });
    live.socket.on('ride.status', noteRefund);
    const endShift = isDriver ? startShift(live.socket) : null;

    return () => {
      endShift?.();
      live.stop();
      stopSending();
      closeQueue();
      useRefunds.setState({ rides: [] });
    };
  });
}
