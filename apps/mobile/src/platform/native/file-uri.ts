const FILE_URI_PREFIX = 'file://';

export function convertPathToUri(path: string): string {
  return FILE_URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(uri: string): string {
  if (!uri.startsWith(FILE_URI_PREFIX)) throw new TypeError(`uri "${uri}" is not a file URI`);
  return decodeURIComponent(uri.slice(FILE_URI_PREFIX.length));
}
