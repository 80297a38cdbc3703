import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/logic/frameGeometry';
import type { FinishLine } from '@/logic/types';

interface LineDragOptions {
  /** Follows the drag on the UI thread. */
  displayedLine: SharedValue<FinishLine>;
  /** A worklet. It receives the line as it was at touch-down. */
  applyTranslation(line: FinishLine, translation: Point): FinishLine;
  /** Called once, when a drag that changed the line ends. */
  onChange(line: FinishLine): void;
  testId: string;
}

export function useLineDrag({
  displayedLine,
  applyTranslation,
  onChange,
  testId,
}: LineDragOptions): PanGesture {
  const drag = useSharedValue<{ line: FinishLine; origin: Point; hasMoved: boolean } | null>(null);

  // Window coordinates, because the touched view moves and turns during the drag.
  return Gesture.Pan()
    .withTestId(testId)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      'worklet';
      drag.set({ line: displayedLine.get(), origin: { x: absoluteX, y: absoluteY }, hasMoved: false });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      'worklet';
      const state = drag.get();
      if (!state) return;
      const translation = { x: absoluteX - state.origin.x, y: absoluteY - state.origin.y };
      if (!state.hasMoved && translation.x === 0 && translation.y === 0) return;
      drag.set({ ...state, hasMoved: true });
      displayedLine.set(applyTranslation(state.line, translation));
    })
    .onFinalize(() => {
      'worklet';
      if (drag.get()?.hasMoved) scheduleOnRN(onChange, displayedLine.get());
      drag.set(null);
    });
}
