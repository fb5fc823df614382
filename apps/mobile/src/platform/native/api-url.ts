const BASE_URL_PATTERN = /^https?:\/\/[^\s/?#]+[^\s?#]*$/;

/** The native build scripts additionally require HTTPS for a release build. */
export function parseApiUrl(value: string | undefined): string {
  const apiUrl = (value ?? '').trim().replace(/\/+$/, '');
  if (!BASE_URL_PATTERN.test(apiUrl)) {
    throw new Error(`API_URL "${apiUrl}" in the build's .env file is not an HTTP(S) base URL`);
  }
  return apiUrl;
}
