import { execFileSync } from 'node:child_process';
import path from 'node:path';

// Introspection runs every config plugin, as a prebuild does, and writes no file.
const output = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  { cwd: path.join(__dirname, '..'), encoding: 'utf8' },
);
const { ios, android } = JSON.parse(output)._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;
const permissions = manifest['uses-permission'].map(
  (element: { $: Record<string, string> }) => element.$['android:name'],
);

test('iOS plays audio in the background', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
});

test('iOS does not ask for the microphone', () => {
  expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
});

test('Android has a foreground service for playback, and no other', () => {
  expect(application.service).toMatchObject([
    { $: { 'android:foregroundServiceType': 'mediaPlayback' } },
  ]);
  expect(permissions).toContain('android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK');
});

test('Android does not ask for the microphone', () => {
  expect(permissions).not.toContain('android.permission.RECORD_AUDIO');
});

test('Android does not back up student data', () => {
  expect(application.$['android:allowBackup']).toBe('false');
});

test('Android raises the size limit of AsyncStorage', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '1024',
  });
});
