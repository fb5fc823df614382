import type { Frame } from '@vault/domain';
import { memo } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import type { Size } from '../geometry';

export interface RenderedPage extends Size {
  uri: string;
}

// Memoised, so that a gesture does not send the data URI to the native view again.
const Bitmap = memo(function Bitmap({ uri }: { uri: string }) {
  return <Image source={{ uri }} fadeDuration={0} style={styles.bitmap} />;
});

/** Laid out at full resolution and scaled by a transform: iOS decodes an image at its layout size. */
export function PageImage({ image, pageFrame }: { image: RenderedPage; pageFrame: Frame }) {
  const width = image.width / PixelRatio.get();
  const height = image.height / PixelRatio.get();
  // A transform scales around the centre of its view.
  const transform = [
    { translateX: pageFrame.left + (pageFrame.width - width) / 2 },
    { translateY: pageFrame.top + (pageFrame.height - height) / 2 },
    { scale: pageFrame.width / width },
  ];
  return (
    <View style={[styles.page, { width, height, transform }]}>
      <Bitmap uri={image.uri} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  bitmap: { flex: 1 },
});
