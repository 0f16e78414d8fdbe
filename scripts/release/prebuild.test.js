import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';
import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';
import { createTemporaryDirectory, PROJECT_DIRECTORY, runExpo } from './releaseBuild.js';

const CONFIGURATION_PATHS = ['app.config.js', 'app.json', 'assets', 'package.json', 'plugins'];

const directory = createTemporaryDirectory();
const readText = (relativePath) => readFileSync(path.join(directory, relativePath), 'utf8');
let manifest;
let infoPlist;

before(async () => {
  for (const name of CONFIGURATION_PATHS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], { cwd: directory });

  const manifestPath = path.join(directory, 'android/app/src/main/AndroidManifest.xml');
  ({ manifest } =
    await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
  infoPlist = plist.default.parse(readText('ios/Kenlet/Info.plist'));
});

// Expo adds this key wherever expo-dev-client is installed, with a build phase that strips it.
const DEBUG_ONLY_PURPOSE_KEY = 'NSLocalNetworkUsageDescription';

const getPurposeKeys = () =>
  Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEBUG_ONLY_PURPOSE_KEY,
  );

test('Android requests only the needed permissions', () => {
  const permissionNames = manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name'].replace('android.permission.', ''));

  assert.deepEqual(permissionNames.sort(), ['CAMERA', 'INTERNET', 'VIBRATE']);
});

test('Android allows no cleartext traffic', () => {
  assert.notEqual(manifest.application[0].$['android:usesCleartextTraffic'], 'true');
});

test('Android makes no automatic backup', () => {
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('Android raises the AsyncStorage size', () => {
  assert.match(readText('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=512$/m);
});

test('iOS asks only for the camera and photos', () => {
  assert.deepEqual(getPurposeKeys().sort(), [
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS strips the local network purpose from release builds', () => {
  assert.match(
    readText('ios/Kenlet.xcodeproj/project.pbxproj'),
    /Strip Local Network Keys for Release/,
  );
});

test('iOS states a specific purpose for each permission', () => {
  for (const key of getPurposeKeys()) {
    assert.match(infoPlist[key], /^Kenlet .+ scan/);
  }
});

test('iOS allows no arbitrary cleartext loads', () => {
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('iOS backs up the records together with their files', () => {
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
});
