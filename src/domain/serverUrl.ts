const HTTPS_URL_PATTERN =
  /^https:\/\/[a-z0-9][a-z0-9.-]*(:\d{1,5})?(\/[\w.~/-]*)?$/i;

/** Returns the HTTPS address that `text` names, or null. Only `exemptUrl` may use plain HTTP. */
export function parseServerUrl(
  text: string,
  exemptUrl: string | null,
): string | null {
  const address = text.trim().replace(/\/+$/, '');
  if (address === exemptUrl) {
    return address;
  }
  const url = address.includes('://') ? address : `https://${address}`;
  return HTTPS_URL_PATTERN.test(url) ? url : null;
}
