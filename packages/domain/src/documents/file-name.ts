// 60 code points of at most 4 bytes each stay below the common file name limit of 255 bytes.
const MAX_BASE_NAME_LENGTH = 60;
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Cf}\p{Cs}<>:"|?*]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Returns a readable file name that is valid on Windows, macOS, Linux and both phones. */
export function createFileName(title: string, extension: string): string {
  const safeTitle = title
    .replace(/[/\\]/g, '-')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ');
  const baseName = Array.from(safeTitle)
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/^[ .]+|[ .]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return `${baseName || 'document'}.${extension}`;
}
