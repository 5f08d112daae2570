import { isCard, type PaymentChoice } from '@dpr/domain/wire/payment';
import { rideSchema, type Ride } from '@dpr/domain/wire/ride';
import { create } from 'zustand';
import { receiveRide, useRide } from '@/stores/ride';
import { post } from '../api';
import { hasCode } from '../errors';
import { newId } from '../id';
import { refreshRide } from '../rides';
import { pendingCard } from './state';

export type Choice = Omit<PaymentChoice, 'id'>;

/** The attempt whose answer has not come. It may exist on the server all the same. */
let unanswered: { id: string; rideId: string; choice: string } | null = null;
let starting: Promise<unknown> = Promise.resolve();

/** The snapshot that was held when a card's answer got lost. Any later one settles the doubt. */
const useDoubt = create<{ ride: Ride | null }>(() => ({ ride: null }));

export const useCardInDoubt = (ride: Ride): boolean => useDoubt((doubt) => doubt.ride === ride);

/** The same choice after a lost answer repeats that attempt, and so cannot charge twice. */
export function startPayment(rideId: string, choice: Choice): Promise<void> {
  const attempt = { rideId, choice: JSON.stringify(choice) };
  const lost = lostAttempt(rideId);
  const id = lost?.choice === attempt.choice ? lost.id : newId();
  unanswered = { ...attempt, id };

  const started = send(`/rides/${rideId}/payments`, { id, ...choice });
  starting = started.catch((error: unknown) => {
    if (!isCard(choice.method) || !hasCode(error, 'no_answer')) return;
    useDoubt.setState({ ride: useRide.getState().ride });
  });
  return started;
}

/** Cancels the card attempt under way, if there is one, even one still being started. */
export async function cancelCard(rideId: string): Promise<void> {
  await starting;
  const { ride } = useRide.getState();
  if (ride?.id !== rideId) return;
  const id = pendingCard(ride)?.id;
  if (id) await send(`/rides/${rideId}/payments/${id}/cancel`, {});
}

export const applyVoucher = (rideId: string, code: string): Promise<void> =>
  send(`/rides/${rideId}/voucher`, { code });

function lostAttempt(rideId: string): typeof unanswered {
  const known = useRide.getState().ride?.payments.some(({ id }) => id === unanswered?.id);
  return unanswered?.rideId === rideId && !known ? unanswered : null;
}

async function send(url: string, body: object): Promise<void> {
  try {
    receiveRide(await post(url, rideSchema, body));
  } catch (error) {
    // The screen is behind the server, or cannot tell whether it is.
    if (hasCode(error, 'no_answer', 'already_paid', 'card_in_progress', 'wrong_state')) {
      refreshRide().catch(() => undefined);
    }
    throw error;
  }
}
