import { links, PHONE_APP_ID } from '@open-house/contract/core/links';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

/** Tells iOS and Android that the app may open a door's address. */
export function mountAppLinks(
  app: FastifyInstance,
  { APPLE_TEAM_ID, ANDROID_CERT_SHA256 }: Settings,
): void {
  const apple = {
    appIDs: [`${APPLE_TEAM_ID}.${PHONE_APP_ID}`],
    components: [{ '/': links.door('*', '*') }],
  };
  const android = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: PHONE_APP_ID,
      sha256_cert_fingerprints: [ANDROID_CERT_SHA256],
    },
  };
  app.get('/.well-known/apple-app-site-association', () => ({
    applinks: { details: APPLE_TEAM_ID ? [apple] : [] },
  }));
  app.get('/.well-known/assetlinks.json', () => (ANDROID_CERT_SHA256 ? [android] : []));
}
