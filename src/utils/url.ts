/** The API gives a photo as an absolute URL or as a path on the server. */
export function resolveServerUrl(apiUrl: string, urlOrPath: string): string {
  return urlOrPath.startsWith('/') ? apiUrl + urlOrPath : urlOrPath;
}
