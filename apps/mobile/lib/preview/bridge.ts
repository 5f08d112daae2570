import type { Login } from '@dpr/domain/wire/account';
import { useDuty } from '@/stores/duty';
import { useOffer } from '@/stores/offer';
import { useQueue } from '@/stores/queue';
import { useRide } from '@/stores/ride';
import { useSession } from '@/stores/session';
import { signIn, signOut } from '../account';
import { driverStage } from '../driver/progress';
import { passengerStage } from '../stage';
import { hasSignal, setSignal } from './signal';
import { hasReachedLastStop, simulateGps } from './simulated-gps';

// What the demo page, and browser tests, can do to a preview phone from outside.

/** The screen that the phone is on, for the demo page's hints. */
function stage(): string {
  const { profile } = useSession.getState();
  if (!profile) return 'signed_out';
  if (profile.role === 'passenger') return passengerStage(useRide.getState());
  if (useOffer.getState().offer) return 'offer';
  const screen = driverStage(useRide.getState(), useQueue.getState().commands);
  if (screen === 'meter' && hasReachedLastStop()) return 'last_stop';
  return screen === 'home' && !useDuty.getState().status?.online ? 'off_duty' : screen;
}

Object.assign(window, {
  demoPhone: {
    stage,
    hasSignal,
    setSignal,
    async signIn(login: Login): Promise<void> {
      if (useSession.getState().profile) await signOut();
      await signIn(login);
    },
  },
});

if (new URLSearchParams(window.location.search).get('gps') === 'simulated') simulateGps();
