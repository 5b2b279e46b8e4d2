const path = require('node:path');
const { pathToFileURL } = require('node:url');

const blockedPermissions = require('./config/blocked-permissions');
const { storePlugins } = require('./config/store-build');

// A phone build talks to PUBLIC_URL and opens its links; the web build uses its own origin.
const {
  PUBLIC_URL,
  APP_IDENTIFIER = 'app.reencuentro',
  BUILD_NUMBER = '1',
  APPLE_TEAM_ID,
  GOOGLE_SERVICES_FILE,
} = process.env;
const linkHosts = PUBLIC_URL ? [new URL(PUBLIC_URL).hostname] : [];
const SHARED_PATH_PREFIXES = [
  '/posts/',
  '/members/',
  '/events/',
  '/albums/',
  '/opportunities',
  '/tournaments/',
  '/connections/',
  '/credential',
  '/admin/',
];

const CAMERA_PERMISSION =
  'Reencuentro usa la cámara para leer credenciales en la entrada de un evento.';

// Notifee registers this Maven repository too late for Gradle's --configure-on-demand, which Expo uses.
const NOTIFEE_REPOSITORY_URL = new URL(
  'android/libs',
  pathToFileURL(require.resolve('@notifee/react-native/package.json')),
).href;

module.exports = ({ projectRoot }) => {
  const resolveAsset = (fileName) =>
    `./${path.relative(projectRoot, path.join(__dirname, 'assets', fileName))}`;
  return {
    name: 'Reencuentro',
    slug: 'reencuentro',
    scheme: 'reencuentro',
    version: '1.0.0',
    userInterfaceStyle: 'automatic',
    icon: resolveAsset('icon.png'),
    extra: { publicUrl: PUBLIC_URL },
    ios: {
      bundleIdentifier: APP_IDENTIFIER,
      buildNumber: BUILD_NUMBER,
      appleTeamId: APPLE_TEAM_ID,
      supportsTablet: true,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleDevelopmentRegion: 'es',
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APP_IDENTIFIER,
      versionCode: Number(BUILD_NUMBER),
      googleServicesFile: GOOGLE_SERVICES_FILE,
      blockedPermissions,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolveAsset('adaptive-icon.png'),
        monochromeImage: resolveAsset('adaptive-icon.png'),
        backgroundColor: '#b7f8d1',
      },
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: SHARED_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
      })),
    },
    web: { output: 'single', lang: 'es', favicon: resolveAsset('logo.png') },
    plugins: [
      // The development app in dev/ shares the rest of this configuration.
      ...(projectRoot === __dirname ? storePlugins : []),
      ['expo-build-properties', { android: { extraMavenRepos: [NOTIFEE_REPOSITORY_URL] } }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-image-picker',
        {
          photosPermission: 'Reencuentro usa tus fotos y videos para que elijas cuáles compartir.',
          cameraPermission: CAMERA_PERMISSION,
          microphonePermission: false,
        },
      ],
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_PERMISSION,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: '#176b48' }],
      [
        'expo-splash-screen',
        {
          image: resolveAsset('logo.png'),
          imageWidth: 112,
          backgroundColor: '#f8f9f7',
          dark: { backgroundColor: '#121217' },
        },
      ],
    ],
  };
};
