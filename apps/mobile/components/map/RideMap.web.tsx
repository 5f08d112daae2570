import { lazy, Suspense, type ReactElement } from 'react';
import type { RideMapProps } from './types';

const LeafletMap = lazy(async () => ({ default: (await import('./LeafletMap')).LeafletMap }));

export function RideMap(props: RideMapProps): ReactElement {
  return <Suspense>{props.frame.length > 0 && <LeafletMap {...props} />}</Suspense>;
}
