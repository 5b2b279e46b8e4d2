import { serverPaths } from '@reencuentro/contracts/links';
import type { FastifyInstance } from 'fastify';

import type { AppContext } from '#context';

/** The files with which iOS and Android confirm that the school's app may open this origin's links. */
export function registerAppLinkFiles(scope: FastifyInstance, { config }: AppContext): void {
  const { APP_IDENTIFIER, APPLE_TEAM_ID, ANDROID_CERTIFICATE_SHA256 } = config;
  const components = [
    ...Object.values(serverPaths).map((path) => ({ '/': `${path}*`, exclude: true })),
    { '/': '*' },
  ];

  scope.get(`${serverPaths.wellKnown}/apple-app-site-association`, () => ({
    applinks: {
      details: APPLE_TEAM_ID
        ? [{ appIDs: [`${APPLE_TEAM_ID}.${APP_IDENTIFIER}`], components }]
        : [],
    },
  }));

  const target = {
    namespace: 'android_app',
    package_name: APP_IDENTIFIER,
    sha256_cert_fingerprints: ANDROID_CERTIFICATE_SHA256,
  };
  scope.get(`${serverPaths.wellKnown}/assetlinks.json`, () =>
    ANDROID_CERTIFICATE_SHA256
      ? [{ relation: ['delegate_permission/common.handle_all_urls'], target }]
      : [],
  );
}
