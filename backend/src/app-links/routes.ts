import { APP_ID, APP_LINK_PATHS } from '@kinbough/core/protocol/app-links';
import type { FastifyInstance } from 'fastify';
import type { AppLinkSettings } from './settings';

/** Serves the files from which iOS and Android verify that the app may open this server's links. */
export function serveAppLinkFiles(
  server: FastifyInstance,
  { appleTeamId, androidFingerprints }: AppLinkSettings,
): void {
  if (appleTeamId) {
    server.get('/.well-known/apple-app-site-association', async () => ({
      applinks: {
        details: [
          {
            appIDs: [`${appleTeamId}.${APP_ID}`],
            components: APP_LINK_PATHS.map((path) => ({ '/': `/${path}` })),
          },
        ],
      },
    }));
  }
  if (androidFingerprints) {
    server.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ]);
  }
}
