import { useEffect, type ReactElement } from 'react';
import { startWeb } from '@/lib/start-web';
import { WebApp } from '@/screens/web/WebApp';
import { Frame } from './Frame';

// A script that failed to load is fetched again only by loading the page again.
const reload = (): void => window.location.reload();

export function Root(): ReactElement {
  useEffect(startWeb, []);
  return <Frame app={(profile) => <WebApp profile={profile} />} onRecover={reload} />;
}
