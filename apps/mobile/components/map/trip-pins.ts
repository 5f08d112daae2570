import type { Place } from '@dpr/domain/wire/common';
import { i18n } from '@/i18n';
import { stopName } from '../StopList';
import type { Pin } from './types';

export const originPin = (origin: Place): Pin => ({
  id: 'origin',
  kind: 'origin',
  point: origin,
  title: `${i18n.t('common.origin')}: ${origin.label}`,
});

export const stopPin = (stop: Place, index: number, count: number): Pin => ({
  id: `stop-${index}`,
  kind: 'stop',
  point: stop,
  title: `${stopName(index, count)}: ${stop.label}`,
  number: count > 1 ? index + 1 : undefined,
});

export const tripPins = ({ origin, stops }: { origin: Place; stops: readonly Place[] }): Pin[] => [
  originPin(origin),
  ...stops.map((stop, index) => stopPin(stop, index, stops.length)),
];
