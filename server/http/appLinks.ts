import type { FastifyInstance } from 'fastify';

const APP_ID = 'com.chalkweek';

/** Vouches for the phone app, which a phone requires before it lets the app open this server's links. */
export function serveAppLinks(app: FastifyInstance) {
  const { appleTeamId, androidFingerprint } = app.services.settings;
  if (appleTeamId) {
    app.get('/.well-known/apple-app-site-association', async () => ({
      applinks: {
        details: [
          { appIDs: [`${appleTeamId}.${APP_ID}`], components: [{ '/': '/*' }] },
        ],
      },
    }));
  }
  if (androidFingerprint) {
    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: [androidFingerprint],
        },
      },
    ]);
  }
}
