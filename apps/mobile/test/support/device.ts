import type { LatLng } from '@dpr/domain/geo';

type Permission = 'granted' | 'denied';
type Listener = (...args: never[]) => unknown;

const newDevice = () => ({
  serverUrl: '',
  disk: new Map<string, string>(),
  diskFull: false,
  keychain: new Map<string, { value: string; options: unknown }>(),
  /** What the user answers when asked. */
  permissions: { foreground: 'granted', background: 'granted', notifications: 'granted' } as Record<
    'foreground' | 'background' | 'notifications',
    Permission
  >,
  position: { lat: 0, lng: 0 } as LatLng,
  /** The options of the background location task, while the system runs it. */
  backgroundUpdates: null as Record<string, unknown> | null,
  notifications: new Map<string, { title: string; body: string }>(),
  appState: 'active',
  // These belong to the running app, and die with it.
  task: null as ((body: object) => Promise<void>) | null,
  watchers: new Set<Listener>(),
  appStateListeners: new Set<Listener>(),
});

/** The phone itself. It lives on the global object, so it outlasts a killed app's modules. */
export const device: ReturnType<typeof newDevice> = ((globalThis as { device?: never }).device ??=
  newDevice() as never);

export const replaceDevice = () =>
  Object.assign(device, newDevice(), { serverUrl: device.serverUrl, position: device.position });

export const reading = ({ lat, lng }: LatLng, timestamp = Date.now()) => ({
  coords: { latitude: lat, longitude: lng, heading: -1, accuracy: 5 },
  timestamp,
});
