import { currentFix } from '../gps';
import type * as Phone from './tracker';

const EVERY_MS = 1000;

let timer: ReturnType<typeof setInterval> | undefined;

export const askForBackground: typeof Phone.askForBackground = () => Promise.resolve();

// A browser's own watch falls silent when the position stays the same, and a phone's does not.
export const startTracking: typeof Phone.startTracking = async (onFixes) => {
  await stopTracking();
  const first = await currentFix().catch(() => undefined);
  if (first === null) return 'denied';
  if (first) onFixes([first]);
  timer = setInterval(() => {
    currentFix().then(
      (fix) => fix && onFixes([fix]),
      () => undefined,
    );
  }, EVERY_MS);
  return 'always';
};

export const stopTracking: typeof Phone.stopTracking = async () => clearInterval(timer);
