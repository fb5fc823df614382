import type { Frame } from '@vault/domain';
import { StyleSheet, View } from 'react-native';
import { lightColors } from '../../../ui/theme/tokens';
import { expandFrame } from '../geometry';
import { getHandleCenters } from './box-drag';
import { toCanvasFrame } from './viewport';

const HANDLE_RADIUS = 9;
const OUTLINE_WIDTH = 2;

interface BoxLayerProps {
  pageFrame: Frame;
  boxes: Frame[];
  suggestedBoxes: Frame[];
  /** The box that is selected or being drawn. It is translucent, so that it can be aligned. */
  activeBox: Frame | null;
}

function ActiveBox({ canvasFrame }: { canvasFrame: Frame }) {
  return (
    <>
      <View style={[styles.activeBox, canvasFrame]} />
      {Object.entries(getHandleCenters(canvasFrame)).map(([corner, { x, y }]) => {
        const handleFrame = expandFrame({ left: x, top: y, width: 0, height: 0 }, HANDLE_RADIUS);
        return <View key={corner} style={[styles.handle, handleFrame]} />;
      })}
    </>
  );
}

export function BoxLayer({ pageFrame, boxes, suggestedBoxes, activeBox }: BoxLayerProps) {
  return (
    <>
      {suggestedBoxes.map((box, index) => (
        <View key={index} style={[styles.suggestion, toCanvasFrame(box, pageFrame)]} />
      ))}
      {boxes.map((box, index) => (
        <View key={index} style={[styles.box, toCanvasFrame(box, pageFrame)]} />
      ))}
      {activeBox && <ActiveBox canvasFrame={toCanvasFrame(activeBox, pageFrame)} />}
    </>
  );
}

// The page is white in both themes.
const styles = StyleSheet.create({
  box: { position: 'absolute', backgroundColor: 'black' },
  activeBox: { position: 'absolute', backgroundColor: lightColors.backdrop },
  suggestion: {
    position: 'absolute',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: lightColors.danger,
  },
  handle: {
    position: 'absolute',
    borderRadius: HANDLE_RADIUS,
    borderWidth: OUTLINE_WIDTH,
    borderColor: lightColors.onAccent,
    backgroundColor: lightColors.accent,
  },
});
