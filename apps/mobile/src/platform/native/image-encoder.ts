import BlobUtil from 'react-native-blob-util';
import NativeVault from '../../../modules/vault-native/src/NativeVault';
import type { ImageEncoder } from '../image-encoder';
import { createTemporaryPath } from './temporary-files';

export const imageEncoder: ImageEncoder = {
  async encodeJpeg(sourcePath, { maxDimension, quality, rotationDegrees }) {
    const path = createTemporaryPath(BlobUtil.fs, '.jpg');
    const size = await NativeVault.encodeJpeg(
      sourcePath,
      maxDimension,
      quality,
      rotationDegrees,
      path,
    );
    return { path, ...size };
  },
};
