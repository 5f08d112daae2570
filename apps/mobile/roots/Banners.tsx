import type { MessageType } from '@dpr/domain/wire/message';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/Banner';
import type { Tone } from '@/components/tones';
import { dismissBanner } from '@/lib/messages';
import { useBanners, type Banner as BannerMessage } from '@/stores/banners';
import { useRide } from '@/stores/ride';

const SHOWN_MS = 8000;
const SHOWN_AT_ONCE = 2;

const TONE_OF: Record<MessageType, Tone> = {
  'ride.accepted': 'success',
  'driver.arrived': 'success',
  'ride.cancelled': 'warning',
  'payment.confirmed': 'success',
  'payment.reversed': 'info',
  'payment.refund_due': 'warning',
};

export function Banners(): ReactElement {
  const { top } = useSafeAreaInsets();
  const banners = useBanners((state) => state.banners);
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-3 top-2 z-50 items-center gap-2 md:bottom-6 md:right-6 md:top-auto md:items-end"
      style={{ paddingTop: top }}
    >
      {banners.slice(-SHOWN_AT_ONCE).map((message) => (
        <TimedBanner key={message.id} message={message} />
      ))}
    </View>
  );
}

function TimedBanner({ message }: { message: BannerMessage }): ReactElement {
  const { id, type, ride_id, title, body, sticky } = message;
  // Once the receipt has been read, its banner would only lie over Skip.
  const seen = useRide(
    ({ continuedId }) => type === 'payment.confirmed' && continuedId === ride_id,
  );
  useEffect(() => {
    if (sticky) return;
    const timer = setTimeout(() => dismissBanner(id), seen ? 0 : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [id, sticky, seen]);
  return (
    <Banner tone={TONE_OF[type]} title={title} body={body} onClose={() => dismissBanner(id)} />
  );
}
