// Checks the Info.plist and Android manifest that the config plugins produce.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { EXPO_ENVIRONMENT } from '../../dev/expoEnvironment.js';

const output = execFileSync(
  process.execPath,
  ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
  {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  },
);
const { ios, android } = JSON.parse(output)._internal.modResults;
const { infoPlist } = ios;
const { manifest } = android.manifest;
const [application] = manifest.application;

function listIntentData(action) {
  const filters = application.activity.flatMap((activity) => activity['intent-filter'] ?? []);
  return filters
    .filter((filter) => filter.action[0].$['android:name'] === `android.intent.action.${action}`)
    .flatMap((filter) => filter.data.map((data) => Object.values(data.$).join(' ')));
}

test('iOS reaches http:// hosts, with no key that cancels the exception', () => {
  assert.deepEqual(infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: true });
});

test('Android reaches http:// hosts and trusts an installed CA', () => {
  const resourceName = application.$['android:networkSecurityConfig'].replace('@xml/', '');
  const resource = readFileSync(`config/${resourceName}.xml`, 'utf8');
  assert.match(resource, /cleartextTrafficPermitted="true"/);
  assert.match(resource, /src="system".*src="user"/s);
});

test('iOS asks only for the permissions in use, each with its own reason', () => {
  const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(keys.sort(), [
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ]);
  for (const key of keys) assert.match(infoPlist[key], /^Sightglass /);
});

test('iOS declares no background mode', () => {
  assert.equal(infoPlist.UIBackgroundModes, undefined);
});

test('Android asks only for the permissions in use', () => {
  const names = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(names.sort(), [
    'CAMERA',
    // Android captures the screen in a foreground service, which posts a notification.
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PROJECTION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS opens .vds files', () => {
  const [declaration] = infoPlist.UTExportedTypeDeclarations;
  assert.ok(declaration.UTTypeTagSpecification['public.filename-extension'].includes('vds'));
  assert.ok(
    infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes.includes(declaration.UTTypeIdentifier),
  );
});

test('Android opens and receives files that have no type of their own', () => {
  assert.ok(listIntentData('VIEW').includes('content application/octet-stream'));
  assert.ok(listIntentData('SEND').includes('application/octet-stream'));
});

test('both systems open poi: links', () => {
  assert.ok(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes).includes('poi'));
  assert.ok(listIntentData('VIEW').includes('poi'));
});
