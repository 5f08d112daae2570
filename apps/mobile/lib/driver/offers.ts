import type { Offer } from '@dpr/domain/wire/driver';
import { formatMoney } from '@dpr/domain/money';
import { i18n } from '@/i18n';
import { closeOffer, expectOffer, useOffer } from '@/stores/offer';
import { receiveRide } from '@/stores/ride';
import { isMinimised } from '../app-state';
import { isRefusal } from '../errors';
import { notify, withdrawNotification } from '../notifications';
import { refreshRide } from '../rides';
import { emit } from '../socket';

/** Rejects with an `ApiError`. After a lost answer, the reconnection tells whether it won. */
export async function acceptOffer({ id }: Offer): Promise<void> {
  try {
    receiveRide((await emit('offer.accept', { offer_id: id })).ride);
    closeOffer(id);
  } catch (error) {
    if (isRefusal(error)) closeOffer(id);
    throw error;
  }
}

/** With no signal the offer simply runs out, which comes to the same. */
export function rejectOffer({ id }: Offer): void {
  closeOffer(id);
  emit('offer.reject', { offer_id: id }).catch(() => undefined);
}

export async function refreshRideAndOffer(): Promise<void> {
  const takeOffer = expectOffer();
  takeOffer(await refreshRide());
}

// For as long as the code is loaded, since the background task runs with no screen mounted.
useOffer.subscribe(({ offer }, before) => {
  if (before.offer) withdrawNotification(before.offer.id).catch(() => undefined);
  if (!offer || !isMinimised()) return;
  notify({
    id: offer.id,
    title: i18n.t('driver.offer.title'),
    body: i18n.t('driver.offer.notification', {
      fare: formatMoney(offer.est_fare, offer.currency),
      origin: offer.origin.label,
    }),
  }).catch(() => undefined);
});
