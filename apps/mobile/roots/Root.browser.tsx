import { lazy, Suspense, useEffect, type ReactElement } from 'react';
import { LoadingState } from '@/components/States';
import { startWeb } from '@/lib/start-web';
import { WebApp } from '@/screens/web/WebApp';
import { Frame } from './Frame';

// A returning passenger needs no forms.
const Entrance = lazy(async () => ({
  default: (await import('@/screens/account/Entrance')).Entrance,
}));

// A script that failed to load is fetched again only by loading the page again.
const reload = (): void => window.location.reload();

export function Root(): ReactElement {
  useEffect(startWeb, []);
  return (
    <Frame
      entrance={
        <Suspense fallback={<LoadingState />}>
          <Entrance />
        </Suspense>
      }
      app={(profile) => <WebApp profile={profile} />}
      onRecover={reload}
    />
  );
}
