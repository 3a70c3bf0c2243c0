/** Returns the address without a trailing slash, or null when it is missing or not HTTPS. */
export function parseServerUrl(configuredUrl: string | undefined): string | null {
  const url = configuredUrl?.trim().replace(/\/+$/, '') ?? '';
  return /^https:\/\/[^\s/]/.test(url) ? url : null;
}
