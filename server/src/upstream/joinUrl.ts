/** Appends `relativePath` to `baseUrl`, keeping a path prefix such as a reverse proxy's. */
export function joinUrl(baseUrl: string, relativePath: string): URL {
  return new URL(relativePath, baseUrl.endsWith('/') ? baseUrl : `${baseUrl}/`);
}
