import type { Offer } from '@dpr/domain/wire/driver';
import { create } from 'zustand';

interface OfferState {
  offer: Offer | null;
  /** On the phone's clock. */
  expiresAt: number;
}

export const useOffer = create<OfferState>(() => ({ offer: null, expiresAt: 0 }));

// A slow answer may still carry an offer that has since been closed.
const closedIds = new Set<string>();

export function receiveOffer(offer: Offer): void {
  if (closedIds.has(offer.id) || offer.id === useOffer.getState().offer?.id) return;
  useOffer.setState({ offer, expiresAt: Date.now() + offer.expires_in_ms });
}

export function closeOffer(offerId: string): void {
  closedIds.add(offerId);
  if (useOffer.getState().offer?.id === offerId) useOffer.setState({ offer: null });
}

/** Call before asking the server. A reply of "none" closes only the offer that was held then. */
export function expectOffer(): (offer: Offer | null) => void {
  const held = useOffer.getState().offer;
  return (offer) => {
    if (offer) receiveOffer(offer);
    else if (held) closeOffer(held.id);
  };
}
