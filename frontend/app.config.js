const path = require('node:path');

// A phone build talks to PUBLIC_URL and opens its links; the web build uses its own origin.
const { PUBLIC_URL, APP_IDENTIFIER = 'app.reencuentro' } = process.env;
const linkHosts = PUBLIC_URL ? [new URL(PUBLIC_URL).hostname] : [];
const SHARED_PATH_PREFIXES = [
  '/posts/',
  '/members/',
  '/events/',
  '/albums/',
  '/opportunities/',
  '/tournaments/',
];

const CAMERA_PERMISSION =
  'Reencuentro usa la cámara para leer credenciales en la entrada de un evento.';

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
      supportsTablet: true,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleDevelopmentRegion: 'es' },
    },
    android: {
      package: APP_IDENTIFIER,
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
