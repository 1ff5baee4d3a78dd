import { fastify } from 'fastify';
import { expect, it } from 'vitest';
import { serveAppLinkFiles } from './routes';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

function requestFile(path, settings) {
  const server = fastify();
  serveAppLinkFiles(server, settings);
  return server.inject(path);
}

it('gives the iOS app only the sign-in and invitation paths', async () => {
  const response = await requestFile(APPLE_PATH, { appleTeamId: 'ABCDE12345' });
  expect(response.json().applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.app.kinbough'],
      components: [{ '/': '/sign-in/link' }, { '/': '/invitations' }],
    },
  ]);
});

it('names the Android package and its certificates', async () => {
  const response = await requestFile(ANDROID_PATH, { androidFingerprints: ['AB:CD'] });
  expect(response.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.kinbough',
        sha256_cert_fingerprints: ['AB:CD'],
      },
    },
  ]);
});

it.each([APPLE_PATH, ANDROID_PATH])('does not serve %s without its setting', async (path) => {
  expect((await requestFile(path, {})).statusCode).toBe(404);
});
