import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { Platform } from 'react-native';

/** What the config plugins write into the native projects. */
const generated = () =>
  JSON.parse(
    execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      {
        cwd: join(__dirname, '..'),
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: ['ignore', 'pipe', 'ignore'],
      },
    ),
  )._internal.modResults[Platform.OS];

const CHECKS = {
  ios({ infoPlist }) {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('roomtone');
    const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(reasons)).toEqual({
      NSLocationWhenInUseUsageDescription: expect.stringContaining('nearest venues'),
      NSMicrophoneUsageDescription: expect.stringContaining('record your rehearsals'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('photos you pick'),
    });
  },

  android({ manifest: { manifest } }) {
    const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(asked.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
    const [{ service, activity }] = manifest.application;
    expect(service.map(({ $ }) => $['android:foregroundServiceType']).sort()).toEqual([
      'mediaPlayback',
      'microphone',
    ]);
    expect(JSON.stringify(activity)).toContain('"android:scheme":"roomtone"');
  },
};

test('the native project allows sound in the background, opens our links and asks for nothing unused', () => {
  CHECKS[Platform.OS](generated());
});
