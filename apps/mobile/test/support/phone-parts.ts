// Stand-ins for the native modules, written from their types. All else in these tests is real.
import 'react-native-gesture-handler/jestSetup';
import { device as mockDevice, reading as mockReading } from './device';

// The drawer reads a deprecated export at every launch.
jest.mock('react-native/Libraries/Utilities/warnOnce');

const mockPermission = (name: keyof typeof mockDevice.permissions) => async () => ({
  status: mockDevice.permissions[name],
  granted: mockDevice.permissions[name] === 'granted',
});

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useComposedEventHandler: () => undefined,
  useAnimatedRef: () => () => undefined,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-constants', () => ({ expoConfig: { extra: { serverUrl: mockDevice.serverUrl } } }));

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));

jest.mock('@react-native-async-storage/async-storage', () => {
  // Held from launch, so that a killed app's last writes cannot reach the next one's disk.
  const { disk } = mockDevice;
  return {
    getItem: async (key: string) => disk.get(key) ?? null,
    getAllKeys: async () => [...disk.keys()],
    removeItem: async (key: string) => void disk.delete(key),
    async setItem(key: string, value: string) {
      if (mockDevice.diskFull) throw new Error('database or disk is full');
      disk.set(key, value);
    },
  };
});

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  getItemAsync: async (key: string) => mockDevice.keychain.get(key)?.value ?? null,
  setItemAsync: async (key: string, value: string, options: unknown) =>
    void mockDevice.keychain.set(key, { value, options }),
  deleteItemAsync: async (key: string) => void mockDevice.keychain.delete(key),
}));

jest.mock('expo-task-manager', () => ({
  defineTask: (_name: string, task: typeof mockDevice.task) => (mockDevice.task = task),
}));

jest.mock('expo-location', () => ({
  Accuracy: { High: 4, BestForNavigation: 6 },
  ActivityType: { AutomotiveNavigation: 2 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: mockPermission('foreground'),
  requestForegroundPermissionsAsync: mockPermission('foreground'),
  getBackgroundPermissionsAsync: mockPermission('background'),
  requestBackgroundPermissionsAsync: mockPermission('background'),
  getCurrentPositionAsync: async () => mockReading(mockDevice.position),
  async watchPositionAsync(_options: object, watcher: () => void) {
    mockDevice.watchers.add(watcher);
    return { remove: () => mockDevice.watchers.delete(watcher) };
  },
  startLocationUpdatesAsync: async (_name: string, options: Record<string, unknown>) =>
    void (mockDevice.backgroundUpdates = options),
  hasStartedLocationUpdatesAsync: async () => mockDevice.backgroundUpdates !== null,
  stopLocationUpdatesAsync: async () => void (mockDevice.backgroundUpdates = null),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: mockPermission('notifications'),
  requestPermissionsAsync: mockPermission('notifications'),
  scheduleNotificationAsync: async (request: { identifier: string; content: never }) =>
    void mockDevice.notifications.set(request.identifier, request.content),
  dismissNotificationAsync: async (id: string) => void mockDevice.notifications.delete(id),
}));

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: {
    get currentState() {
      return mockDevice.appState;
    },
    addEventListener(type: string, listener: () => void) {
      if (type === 'change') mockDevice.appStateListeners.add(listener);
      return { remove: () => mockDevice.appStateListeners.delete(listener) };
    },
  },
}));

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));
