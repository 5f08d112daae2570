import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { Platform } from 'react-native';

interface Element {
  $: Record<string, string>;
}

const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  DPR_SERVER_URL: 'https://rides.example.com/',
  GOOGLE_MAPS_API_KEY: 'test-maps-key',
};
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: path.dirname(require.resolve('../app.config')), env, encoding: 'utf8' },
  ),
);
const { ios, android } = config._internal.modResults;

test("the server's address comes from the environment", () => {
  expect(config.extra.serverUrl).toBe('https://rides.example.com');
});

if (Platform.OS === 'ios') {
  test('the iOS build may follow the car in the background, and says why', () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain('location');
    expect(ios.infoPlist.NSLocationWhenInUseUsageDescription).toMatch(/pickup/);
    expect(ios.infoPlist.NSLocationAlwaysAndWhenInUseUsageDescription).toMatch(/minimised/);
  });
} else {
  test('the Android build may follow the car in the background, and has the Maps key', () => {
    const { manifest } = android.manifest;
    expect(manifest['uses-permission'].map(({ $ }: Element) => $['android:name'])).toEqual(
      expect.arrayContaining(
        [
          'ACCESS_FINE_LOCATION',
          'ACCESS_BACKGROUND_LOCATION',
          'FOREGROUND_SERVICE',
          'FOREGROUND_SERVICE_LOCATION',
          'RECEIVE_BOOT_COMPLETED',
        ].map((name) => `android.permission.${name}`),
      ),
    );
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'test-maps-key' },
    });
  });
}
