import { lazy, Suspense, type ComponentProps, type ReactElement } from 'react';
import { LoadingState } from '@/components/States';

// Dragging brings the gesture and animation libraries, which the first page can do without.
const WaypointList = lazy(async () => ({ default: (await import('./WaypointList')).WaypointList }));

export function Waypoints(props: ComponentProps<typeof WaypointList>): ReactElement {
  return (
    <Suspense fallback={<LoadingState />}>
      <WaypointList {...props} />
    </Suspense>
  );
}
