import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { linkPaths, serverPaths } from '@reencuentro/contracts/links';
import { beforeAll, expect, test } from 'vitest';

const SETTINGS = {
  PUBLIC_URL: 'https://exalumnos.example',
  APP_IDENTIFIER: 'cl.losalamos.app',
  BUILD_NUMBER: '7',
};

async function runExpo(workspace, command, settings = SETTINGS) {
  const [binary, ...commandArguments] = command.split(' ');
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [createRequire(import.meta.url).resolve(`expo/bin/${binary}`), ...commandArguments],
    {
      cwd: new URL(`../../${workspace}`, import.meta.url),
      env: {
        PATH: process.env.PATH,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...settings,
      },
    },
  );
  return JSON.parse(stdout);
}

/** Maps the name of each native package that the workspace's app links to its directory. */
async function findLinkedPackages(workspace) {
  const [expoModules, { dependencies }] = await Promise.all([
    runExpo(workspace, 'autolinking search --platform android --json'),
    runExpo(workspace, 'autolinking react-native-config --platform android --json'),
  ]);
  return Object.fromEntries(
    Object.entries({ ...expoModules, ...dependencies }).map(([name, { path, root }]) => [
      name,
      path ?? root,
    ]),
  );
}

async function readDeclaredPermissions(packageDirectory) {
  const manifestPath = join(packageDirectory, 'android/src/main/AndroidManifest.xml');
  const manifest = await readFile(manifestPath, 'utf8').catch(() => '');
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(
    ([, name]) => name,
  );
}

let config, ios, manifest, linkedPackages;

beforeAll(async () => {
  [config, linkedPackages] = await Promise.all([
    runExpo('frontend', 'cli config --type introspect --json'),
    findLinkedPackages('frontend'),
  ]);
  ios = config._internal.modResults.ios;
  manifest = config._internal.modResults.android.manifest.manifest;
});

test("both platforms have the school's identifier and build number", () => {
  expect(config).toMatchObject({
    ios: { bundleIdentifier: 'cl.losalamos.app', buildNumber: '7' },
    android: { package: 'cl.losalamos.app', versionCode: 7 },
  });
});

test("the app opens the school's shared links and leaves server pages to the browser", () => {
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:exalumnos.example',
  ]);
  const filters = manifest.application[0].activity[0]['intent-filter'];
  const { data } = filters.find((filter) => filter.$?.['android:autoVerify']);
  const opensApp = (path) =>
    data.some(
      ({ $ }) =>
        $['android:host'] === 'exalumnos.example' && path.startsWith($['android:pathPrefix']),
    );

  expect(Object.values(linkPaths).filter((path) => !opensApp(path))).toEqual([linkPaths.wall]);
  expect(Object.values(serverPaths).filter(opensApp)).toEqual([]);
});

test('iOS asks for the camera and the photo library only, in Spanish', () => {
  const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Reencuentro usa la cámara/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Reencuentro usa tus fotos/),
  });
});

test("Android keeps only the permissions in use, also from the linked packages' manifests", async () => {
  const entries = manifest['uses-permission'].map(({ $ }) => $);
  const libraryPermissions = await Promise.all(
    Object.values(linkedPackages).map(readDeclaredPermissions),
  );
  const permissions = new Set(libraryPermissions.flat());
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
    else permissions.add(entry['android:name']);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.VIBRATE',
  ]);
});

test("only the development app links the development client, beside the store app's packages", async () => {
  const storeNames = Object.keys(linkedPackages);
  expect(storeNames.filter((name) => name.startsWith('expo-dev-'))).toEqual([]);
  expect(Object.keys(await findLinkedPackages('dev'))).toEqual(
    expect.arrayContaining([...storeNames, 'expo-dev-client']),
  );
});

test('a phone bundle is refused without PUBLIC_URL', async () => {
  await expect(
    runExpo('frontend', 'cli export --platform android --output-dir .expo/refused-export', {}),
  ).rejects.toThrow(/PUBLIC_URL must be the server's https/);
});
