import type { Message, MessageType } from '@dpr/domain/wire/message';
import { create } from 'zustand';

export interface Banner extends Message {
  /** News about money that no screen repeats stays until it is tapped. */
  sticky: boolean;
}

const STICKY_TYPES: readonly MessageType[] = ['payment.reversed', 'payment.refund_due'];

/** Oldest first. Show the first, and remove it with `dismissBanner` from `lib/messages`. */
export const useBanners = create<{ banners: Banner[] }>(() => ({ banners: [] }));

export const addBanner = (message: Message): void =>
  useBanners.setState(({ banners }) => ({
    banners: [...banners, { ...message, sticky: STICKY_TYPES.includes(message.type) }],
  }));

export const removeBanner = (id: string): void =>
  useBanners.setState(({ banners }) => ({ banners: banners.filter((shown) => shown.id !== id) }));
