import { format } from 'date-fns/format';
import { i18n } from '@/i18n';

/** "850 m", "4.2 km". A meter asks for two decimals. */
export function formatDistance(metres: number, decimals = 1): string {
  const whole = Math.round(metres);
  return whole < 1000
    ? i18n.t('common.metres', { value: whole })
    : i18n.t('common.kilometres', { value: (whole / 1000).toFixed(decimals) });
}

/** "45 s", "12 min", "1 h 5 min". */
export function formatDuration(seconds: number): string {
  if (Math.round(seconds) < 60) return i18n.t('common.seconds', { seconds: Math.round(seconds) });
  const minutes = Math.round(seconds / 60);
  return minutes < 60
    ? i18n.t('common.minutes', { minutes })
    : i18n.t('common.hoursAndMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

/** An estimate is never finer than a minute. */
export const formatEta = (seconds: number): string => formatDuration(Math.max(60, seconds));

/** The meter's face: "2:00", "1:02:03". */
export function formatClock(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const lead = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${lead}:${twoDigits(whole % 60)}`;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "6 Jan 2027, 14:05", in the device's time zone. */
export const formatTimestamp = (time: string): string => format(time, 'd MMM yyyy, HH:mm');
