// `npm run check:phone`: what can be checked of the iOS and Android builds without their SDKs.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './python';

const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');

const IOS_PERMISSIONS = [
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  // Added by expo-dev-client, whose build phase removes it from a release.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
  // For the camera, and declared only up to Android 9.
  'WRITE_EXTERNAL_STORAGE',
];

type XmlElement = { $: Record<string, string> };
type NativeConfig = {
  ios: { infoPlist: Record<string, unknown>; entitlements: object };
  android: {
    manifest: { manifest: { 'uses-permission': XmlElement[]; application: XmlElement[] } };
  };
};

function runTool(...commandArguments: string[]): string {
  return execFileSync('npx', commandArguments, {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
    env: { EXPO_PUBLIC_API_URL: 'https://tilia.example', ...process.env, EXPO_OFFLINE: '1' },
  });
}

/** Gradle merges the manifests of all linked libraries into the app's. */
function listLibraryPermissions(): string[] {
  const { dependencies } = JSON.parse(
    readFileSync(path.join(MOBILE_DIRECTORY, 'package.json'), 'utf8'),
  );
  return Object.keys(dependencies)
    .flatMap((name) =>
      [MOBILE_DIRECTORY, ROOT_DIRECTORY].map((directory) =>
        path.join(directory, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
      ),
    )
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map((match) => match[1] ?? '');
}

function checkIosConfig({ infoPlist, entitlements }: NativeConfig['ios']): void {
  const permissions = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(permissions.sort(), IOS_PERMISSIONS);
  assert.deepEqual(entitlements, {});
  assert.deepEqual(infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
}

function checkAndroidConfig({ manifest: { manifest } }: NativeConfig['android']): void {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    const name = attributes['android:name'] ?? '';
    if (attributes['tools:node'] === 'remove') permissions.delete(name);
    else permissions.add(name);
  }
  const names = [...permissions].map((name) => name.replace('android.permission.', ''));
  assert.deepEqual(names.sort(), ANDROID_PERMISSIONS);
  assert.equal(manifest.application[0]?.$['android:usesCleartextTraffic'], 'false');
}

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  assert.ok(sourceMapName, `${directory} has no source map`);
  const sourceMapFile = path.join(directory, sourceMapName);
  const { sources } = JSON.parse(readFileSync(sourceMapFile, 'utf8')) as { sources: string[] };
  const ownSources = sources.filter((source) => !source.includes('node_modules'));

  assert.ok(ownSources.some((source) => source.endsWith('platform/native/index.ts')));
  assert.deepEqual(
    ownSources.filter((source) => /(^|\/)(dev|tests)\//.test(source)),
    [],
  );
  const megabytes = statSync(sourceMapFile.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, nothing from dev/`);
}

const introspection = JSON.parse(runTool('expo', 'config', '--type', 'introspect', '--json'));
const nativeConfig: NativeConfig = introspection._internal.modResults;
checkIosConfig(nativeConfig.ios);
checkAndroidConfig(nativeConfig.android);
console.log('Permissions match the stated lists');

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlags =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runTool('expo', 'export', '--source-maps', ...bytecodeFlags);
checkBundle('ios');
checkBundle('android');
