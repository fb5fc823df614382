import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Point, Size } from '../geometry';
import { removeRedaction } from '../redactions';
import { findTappedBox } from './box-drag';
import { BoxLayer } from './BoxLayer';
import { getDraggedBox, type DraggedBox, type Gesture } from './gesture';
import { PageImage, type RenderedPage } from './PageImage';
import { useCanvasGesture } from './use-canvas-gesture';
import type { Editor } from './use-editor';
import { getPageFrame, type Viewport } from './viewport';

interface PageCanvasProps {
  editor: Editor;
  layout: { canvas: Size; image: RenderedPage };
  viewport: Viewport;
  onViewportChange: (viewport: Viewport) => void;
}

/** Mounted once per page, when its image is rendered. */
export function PageCanvas({ editor, ...viewProps }: PageCanvasProps) {
  const { t } = useTranslation();
  const { boxes, pageIndex, selectedBox } = editor;
  const pageFrame = getPageFrame(viewProps.layout, viewProps.viewport);
  const suggestedBoxes = editor.pageSuggestions.map(({ redaction }) => redaction);

  const markPageViewed = useEffectEvent(() => editor.markPageViewed());
  useEffect(() => markPageViewed(), []);

  function applyTap(point: Point): void {
    const lineBoxes = editor.lines.map(({ redaction }) => redaction);
    const box = findTappedBox([...boxes, ...suggestedBoxes], lineBoxes, point, pageFrame);
    const isExistingBox = box !== undefined && boxes.includes(box);
    editor.selectBox(isExistingBox ? box : null);
    if (box && !isExistingBox && !selectedBox) editor.addBox(box);
  }

  function applyDrag({ frame, isNew }: DraggedBox): void {
    if (selectedBox && !isNew) {
      editor.replaceBox(selectedBox, { pageIndex, ...frame });
    } else {
      editor.addBox({ pageIndex, ...frame });
      editor.selectBox(null);
    }
  }

  function applyGesture(completed: Gesture): void {
    if (completed.type === 'tap') applyTap(completed.start);
    if (completed.type === 'drag') applyDrag(getDraggedBox(completed, selectedBox, pageFrame));
  }

  const { gesture, handlers } = useCanvasGesture({
    ...viewProps,
    isPanMode: editor.mode === 'pan',
    onComplete: applyGesture,
  });
  const draggedBox =
    gesture?.type === 'drag' ? getDraggedBox(gesture, selectedBox, pageFrame) : null;

  return (
    <View
      accessible
      role="img"
      aria-label={t('redaction.editor.canvas', { pageNumber: pageIndex + 1 })}
      style={styles.canvas}
      {...handlers}
    >
      <PageImage image={viewProps.layout.image} pageFrame={pageFrame} />
      <BoxLayer
        pageFrame={pageFrame}
        boxes={selectedBox && !draggedBox?.isNew ? removeRedaction(boxes, selectedBox) : boxes}
        suggestedBoxes={suggestedBoxes}
        activeBox={draggedBox?.frame ?? selectedBox}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', pointerEvents: 'box-only' },
});
