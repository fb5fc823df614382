import { Platform, StyleSheet } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';
import type { PdfViewProps } from '../native-views';
import { convertPathToUri } from './file-uri';

export function PdfView({ path }: PdfViewProps) {
  // The library parses `source` as a URL on iOS, but does not percent-decode it on Android.
  const source = Platform.OS === 'ios' ? convertPathToUri(path) : path;
  return <PdfRendererView source={source} style={styles.view} />;
}

const styles = StyleSheet.create({ view: { backgroundColor: 'transparent' } });
