import { duringSession, restoreSession } from '@/stores/session';
import { goLive } from './live';
import { refreshRide } from './rides';

/** Starts the web app's link to the server. Payment news is left unread, for the phone app. */
export function startWeb(): () => void {
  void restoreSession();
  return duringSession((session) => {
    if (session.profile.role !== 'passenger') return () => undefined;
    return goLive(session, {
      messageTypes: ['ride.accepted', 'driver.arrived', 'ride.cancelled'],
      refresh: refreshRide,
    }).stop;
  });
}
