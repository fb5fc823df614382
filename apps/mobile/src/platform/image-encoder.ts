export interface ImageFile {
  path: string;
  width: number;
  height: number;
}

type RotationDegrees = 0 | 90 | 180 | 270;

interface JpegOptions {
  /** Limit of the longer side, in pixels. A smaller image is not enlarged. */
  maxDimension: number;
  /** From 1 to 100. */
  quality: number;
  /** Clockwise, applied after the source's EXIF orientation. */
  rotationDegrees: RotationDegrees;
}

export interface ImageEncoder {
  /** Writes a temporary RGB JPEG without the source's metadata. The caller must delete it. */
  encodeJpeg: (sourcePath: string, options: JpegOptions) => Promise<ImageFile>;
}
