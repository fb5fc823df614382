export const STORE_URLS = {
  appleProductionApi: 'https://api.storekit.apple.com',
  appleSandboxApi: 'https://api.storekit-sandbox.apple.com',
  googleApi: 'https://androidpublisher.googleapis.com',
  googleAccessToken: 'https://oauth2.googleapis.com/token',
  googlePublicKeys: 'https://www.googleapis.com/oauth2/v3/certs',
};

export type StoreUrls = typeof STORE_URLS;
