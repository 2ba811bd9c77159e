import { Router } from 'express';
import type { SiteSettings } from './siteSettings.ts';

/** The files that let iOS and Android open /s/ links in the app. */
export function createAppLinkRouter({ appleAppId, androidApp }: SiteSettings): Router {
  const appleDetails = appleAppId && { appIDs: [appleAppId], components: [{ '/': '/s/*' }] };
  const androidStatement = androidApp && {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: androidApp.packageName,
      sha256_cert_fingerprints: androidApp.certificateFingerprints,
    },
  };

  return Router()
    .get('/.well-known/apple-app-site-association', (_request, response) => {
      response.json({ applinks: { details: appleDetails ? [appleDetails] : [] } });
    })
    .get('/.well-known/assetlinks.json', (_request, response) => {
      response.json(androidStatement ? [androidStatement] : []);
    });
}
