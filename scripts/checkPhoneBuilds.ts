// Proves what can be proved without the SDKs: both bundles build, and the native projects declare what they should.
import assert from 'node:assert/strict';
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { APP, step } from './steps.js';

const expo = (title: string, ...args: string[]) =>
  step(title, ['npx', 'expo', ...args], {
    cwd: APP,
    env: { CI: '1', SERVER_URL: 'https://safety.example.org' },
  });
const read = (path: string) => readFileSync(join(APP, path), 'utf8');

// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
expo(
  'Bundling',
  'export',
  '--platform',
  'android',
  '--platform',
  'ios',
  '--output-dir',
  'dist/phones',
  ...bytecode,
);

// Prebuild writes in place, so a developer's own native projects are set aside meanwhile.
const manifestOfApp = read('package.json');
const projects = ['android', 'ios'].map((name) => ({
  path: join(APP, name),
  aside: join(APP, 'dist', name),
}));
for (const { path, aside } of projects) if (existsSync(path)) renameSync(path, aside);
process.on('exit', () => {
  writeFileSync(join(APP, 'package.json'), manifestOfApp);
  for (const { path, aside } of projects) {
    rmSync(path, { recursive: true, force: true });
    if (existsSync(aside)) renameSync(aside, path);
  }
});
expo('Generating the native projects', 'prebuild', '--no-install');

const manifest = read('android/app/src/main/AndroidManifest.xml');
const permissions = [
  ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g),
]
  .filter(([, , attributes]) => !attributes?.includes('tools:node="remove"'))
  .map(([, name]) => name);
assert.deepEqual(permissions.sort(), [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'VIBRATE',
]);
assert.match(manifest, /android:scheme="safetyalert"/);
assert.match(manifest, /android:allowBackup="false"/);
assert.match(read('android/gradle.properties'), /@notifee\/react-native\/android\/libs/);
assert.match(read('android/build.gradle'), /mapbox/);

const plist = read('ios/SafetyAlert/Info.plist');
assert.deepEqual(plist.match(/NS(?!LocalNetwork)\w+UsageDescription/g), [
  'NSLocationWhenInUseUsageDescription',
]);
assert.match(plist, /Your location centers the map/);
assert.match(plist, /<string>safetyalert<\/string>/);
assert.match(read('ios/SafetyAlert/Supporting/de.lproj/InfoPlist.strings'), /Standort/);
assert.match(read('ios/Podfile'), /RNMapboxMaps/);
console.log('The native projects declare what they should.');
