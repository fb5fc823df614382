import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLoader } from '../../../errors/use-loader';
import { createJpegUri, PAGE_DIMENSION, readAndDeleteFile } from '../../../indexing/page-images';
import { usePlatform } from '../../../platform/PlatformContext';
import { IconButton } from '../../../ui/controls/IconButton';
import { LoadingState } from '../../../ui/LoadingState';
import { createStyles } from '../../../ui/theme/create-styles';
import { FileFailureBanner } from '../../vault/FileFailureBanner';
import type { Size } from '../geometry';
import { EditorToolbar } from './EditorToolbar';
import { PageCanvas } from './PageCanvas';
import type { RenderedPage } from './PageImage';
import { SuggestionChips } from './SuggestionChips';
import type { Editor } from './use-editor';
import { INITIAL_VIEWPORT, MAX_ZOOM, MIN_ZOOM, scaleViewport } from './viewport';

const ZOOM_FACTOR = 2;

/** The image exists only in memory. */
function useRenderedPage(pdfPath: string, pageIndex: number) {
  const { fileSystem, pdfRenderer } = usePlatform();
  const renderPage = useCallback(async (): Promise<RenderedPage> => {
    const { path, ...size } = await pdfRenderer.renderPage(pdfPath, pageIndex, PAGE_DIMENSION);
    const base64Chunks = await readAndDeleteFile(fileSystem, path);
    return { ...size, uri: createJpegUri(base64Chunks.join('')) };
  }, [fileSystem, pageIndex, pdfPath, pdfRenderer]);
  return useLoader(renderPage);
}

/** Shows one page outside any scroll view, so that no drag competes with scrolling. */
export function PageEditor({ pdfPath, editor }: { pdfPath: string; editor: Editor }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pageIndex, selectedBox } = editor;
  const { value: image, failure, retryLoad } = useRenderedPage(pdfPath, pageIndex);
  const [canvas, setCanvas] = useState<Size | null>(null);
  const [viewport, setViewport] = useState(INITIAL_VIEWPORT);

  return (
    <>
      <SuggestionChips editor={editor} />
      <View
        testID="canvas-area"
        style={styles.canvasArea}
        onLayout={({ nativeEvent }) => setCanvas(nativeEvent.layout)}
      >
        {failure && (
          <View style={styles.failure}>
            <FileFailureBanner failure={failure} onRetry={retryLoad} />
          </View>
        )}
        {!failure && !image && <LoadingState />}
        {canvas && image && (
          <PageCanvas
            editor={editor}
            layout={{ canvas, image }}
            viewport={viewport}
            onViewportChange={setViewport}
          />
        )}
      </View>
      <EditorToolbar editor={editor}>
        {selectedBox && (
          <IconButton
            icon="trash"
            color="danger"
            label={t('redaction.editor.removeSelectedBox')}
            onPress={() => editor.removeBox(selectedBox)}
          />
        )}
        <IconButton
          icon="zoom-out"
          label={t('redaction.editor.zoomOut')}
          isDisabled={viewport.zoom === MIN_ZOOM}
          onPress={() => setViewport(scaleViewport(viewport, 1 / ZOOM_FACTOR))}
        />
        <IconButton
          icon="zoom-in"
          label={t('redaction.editor.zoomIn')}
          isDisabled={viewport.zoom === MAX_ZOOM}
          onPress={() => setViewport(scaleViewport(viewport, ZOOM_FACTOR))}
        />
      </EditorToolbar>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  canvasArea: { flex: 1, backgroundColor: colors.surfaceMuted },
  failure: { padding: spacing.lg },
}));
