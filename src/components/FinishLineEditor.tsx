import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, type AccessibilityProps, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

import { useLineDrag } from '@/hooks/useLineDrag';
import {
  dragLineHandle,
  getAngleRadians,
  getHandlePoints,
  getLengthPx,
  getMidpoint,
  getVisibleSegment,
  moveLine,
  rotateLine,
  type Viewport,
} from '@/logic/finishLineEditing';
import { getLineSegment, type Segment } from '@/logic/frameGeometry';
import type { FinishLine } from '@/logic/types';
import { PALETTES, VIDEO_COLORS } from '@/theme/colors';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { FinishLineOverlay } from './FinishLineOverlay';

const MOVE_STEP_PX = 2;
const ROTATION_STEP_RADIANS = Math.PI / 180;
const HANDLE_DIAMETER = 40;

interface FinishLineEditorProps extends Viewport {
  finishLine: FinishLine;
  /** Called when a drag ends, and for each accessibility step. */
  onChange(finishLine: FinishLine): void;
}

interface ControlProps {
  finishLine: FinishLine;
  displayedLine: SharedValue<FinishLine>;
  viewport: Viewport;
  onChange(finishLine: FinishLine): void;
}

/** Fills its parent. Touches away from the line and its handles pass through. */
export function FinishLineEditor({ finishLine, frameRect, viewSize, onChange }: FinishLineEditorProps) {
  const displayedLine = useSharedValue(finishLine);
  const { x1, y1, x2, y2, widthPx } = finishLine;
  useEffect(() => displayedLine.set({ x1, y1, x2, y2, widthPx }), [displayedLine, x1, y1, x2, y2, widthPx]);
  const segment = useDerivedValue(() => getLineSegment(displayedLine.get(), frameRect));
  const controlProps = { finishLine, displayedLine, viewport: { frameRect, viewSize }, onChange };

  return (
    <View style={styles.editor}>
      <FinishLineOverlay segment={segment} widthPx={widthPx} />
      <MoveControl {...controlProps} />
      <RotationHandle handle="start" {...controlProps} />
      <RotationHandle handle="end" {...controlProps} />
    </View>
  );
}

function createAdjustableProps(label: string, onStep: (direction: 1 | -1) => void): AccessibilityProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}

/** An invisible touch target along the line. */
function MoveControl({ finishLine, displayedLine, viewport, onChange }: ControlProps) {
  const { t } = useTranslation();
  const gesture = useLineDrag({
    displayedLine,
    onChange,
    testId: 'move-line',
    applyTranslation(line, translation) {
      'worklet';
      return moveLine(line, translation, viewport);
    },
  });
  const placement = useAnimatedStyle(() => {
    const segment = getVisibleSegment(displayedLine.get(), viewport);
    const midpoint = getMidpoint(segment);
    const lengthPx = getLengthPx(segment);
    return {
      width: lengthPx,
      transform: [
        { translateX: midpoint.x - lengthPx / 2 },
        { translateY: midpoint.y - TOUCH_TARGET_SIZE / 2 },
        { rotate: `${getAngleRadians(segment)}rad` },
      ],
    };
  });

  function moveByStep(direction: 1 | -1) {
    const angleRadians = getAngleRadians(getVisibleSegment(finishLine, viewport));
    const stepPx = direction * MOVE_STEP_PX;
    const translation = { x: Math.sin(angleRadians) * stepPx, y: -Math.cos(angleRadians) * stepPx };
    onChange(moveLine(finishLine, translation, viewport));
  }

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        {...createAdjustableProps(t('camera.line.move'), moveByStep)}
        testID="move-line"
        style={[styles.target, placement]}
      />
    </GestureDetector>
  );
}

function RotationHandle({
  handle,
  finishLine,
  displayedLine,
  viewport,
  onChange,
}: ControlProps & { handle: keyof Segment }) {
  const { t } = useTranslation();
  const testId = `rotate-line-${handle}`;
  const gesture = useLineDrag({
    displayedLine,
    onChange,
    testId,
    applyTranslation(line, translation) {
      'worklet';
      return dragLineHandle(line, handle, translation, viewport);
    },
  });
  const placement = useAnimatedStyle(() => {
    const { x, y } = getHandlePoints(displayedLine.get(), viewport)[handle];
    return {
      transform: [{ translateX: x - TOUCH_TARGET_SIZE / 2 }, { translateY: y - TOUCH_TARGET_SIZE / 2 }],
    };
  });
  const rotateByStep = (direction: 1 | -1) =>
    onChange(rotateLine(finishLine, direction * ROTATION_STEP_RADIANS, viewport));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        {...createAdjustableProps(t('camera.line.rotate'), rotateByStep)}
        testID={testId}
        style={[styles.target, styles.handleTarget, placement]}
      >
        <View style={styles.handle}>
          <RotateCw size={18} color={PALETTES.dark.accentText} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  editor: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  target: { position: 'absolute', top: 0, left: 0, height: TOUCH_TARGET_SIZE },
  handleTarget: { width: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  handle: {
    width: HANDLE_DIAMETER,
    height: HANDLE_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: VIDEO_COLORS.controlBackground,
    borderColor: PALETTES.dark.accentFill,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
