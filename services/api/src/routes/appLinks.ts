import type { Api } from './api'

export interface AppLinkOptions {
  /** The team ID, a dot and the bundle identifier. */
  appleAppId?: string
  androidApp?: { name: string; fingerprints: string[] }
}

/** The files by which iOS and Android let the phone app open this server's join links. */
export const appLinkRoutes = (
  api: Api,
  { appleAppId, androidApp }: AppLinkOptions,
): void => {
  const serve = (name: string, body: object): void =>
    void api.get(
      `/.well-known/${name}`,
      { schema: { hide: true } },
      async () => body,
    )
  if (appleAppId) {
    serve('apple-app-site-association', {
      applinks: {
        details: [{ appIDs: [appleAppId], components: [{ '/': '/join/*' }] }],
      },
    })
  }
  if (androidApp) {
    serve('assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidApp.name,
          sha256_cert_fingerprints: androidApp.fingerprints,
        },
      },
    ])
  }
}
