import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { LineAdjustment } from '@/hooks/review/useLineAdjustment';
import { useMarkingActions } from '@/hooks/review/useMarkingActions';
import { usePlaybackFocus } from '@/hooks/review/usePlaybackFocus';
import { usePlayheadPosition } from '@/hooks/review/usePlayheadPosition';
import { listMarkers } from '@/logic/markers';
import type { ReviewLayout } from '@/logic/reviewLayout';
import type { FramePosition, RecordedRace } from '@/logic/types';
import type { PlaybackStore } from '@/store/playbackState';
import type { ReviewStore } from '@/store/reviewStore';
import { VIDEO_COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { FrameScrubber } from './FrameScrubber';
import { LaneGrid } from './LaneGrid';
import { LineAdjustmentPanel } from './LineAdjustmentPanel';
import { PictureBadge } from './PictureBadge';
import { OverlayReadout, ReadoutRow } from './PositionReadout';
import { ReviewPicture } from './ReviewPicture';
import { ReviewTools } from './ReviewTools';
import { SpeedButton, SpeedRow } from './SpeedControls';
import { Timeline } from './Timeline';
import { TransportControls } from './TransportControls';

const MIN_LONG_LABELS_WIDTH = 380;

interface ReviewWorkspaceProps {
  race: RecordedRace;
  layout: ReviewLayout;
  playback: PlaybackStore;
  review: ReviewStore;
  lineAdjustment: LineAdjustment;
  overlayHeader: ReactNode;
  onAddBookmark(position: FramePosition): void;
}

/** The picture keeps its position in the tree in every layout, so that a rotation does not remount the video. */
export function ReviewWorkspace(props: ReviewWorkspaceProps) {
  const { race, layout, playback, review, lineAdjustment, overlayHeader, onAddBookmark } = props;
  const { isSideBySide, hasHeader, hasSpeedRow, isCompact, controlsWidth } = layout;
  const isReady = useStore(playback, ({ status }) => status === 'ready');
  const position = usePlayheadPosition(playback);
  const actions = useMarkingActions(playback, review);
  const markers = useMemo(() => listMarkers(race), [race]);
  const { draftLine } = lineAdjustment;
  usePlaybackFocus(playback);

  const transport = <TransportControls playback={playback} markers={markers} isCompact={isCompact} />;
  const lanes = <LaneGrid race={race} playback={playback} layout={layout} actions={actions} />;

  return (
    <View aria-hidden={!isReady} style={[styles.workspace, isSideBySide && styles.sideBySide]}>
      <View style={styles.viewer}>
        <View style={[styles.stage, isSideBySide && styles.roundedStage]}>
          <ReviewPicture
            playback={playback}
            finishLine={race.finishLine}
            lineAdjustment={lineAdjustment}
            hasOverlayControls={!hasHeader}
          />
          {!draftLine && isReady && (
            <>
              <PictureBadge race={race} playback={playback} isBelowBackButton={!hasHeader} />
              {!hasHeader && <OverlayReadout race={race} playback={playback} />}
              {overlayHeader}
            </>
          )}
        </View>
        <View style={!isSideBySide && styles.inset}>
          {hasHeader && isReady && (
            <ReadoutRow race={race} playback={playback} isCompact={isCompact}>
              {!hasSpeedRow && <SpeedButton playback={playback} />}
            </ReadoutRow>
          )}
          <Timeline playback={playback} position={position} markers={markers} />
          <FrameScrubber playback={playback} position={position} markers={markers} />
        </View>
      </View>
      <View
        style={[
          styles.controls,
          isSideBySide ? styles.sideControls : styles.stackedControls,
          { width: controlsWidth },
        ]}
      >
        {draftLine ? (
          <LineAdjustmentPanel widthPx={draftLine.widthPx} lineAdjustment={lineAdjustment} />
        ) : (
          <>
            {isSideBySide ? lanes : transport}
            {hasSpeedRow && <SpeedRow playback={playback} />}
            {isSideBySide ? transport : lanes}
            <ReviewTools
              race={race}
              playback={playback}
              review={review}
              actions={actions}
              hasShortLabels={controlsWidth < MIN_LONG_LABELS_WIDTH}
              onAddBookmark={onAddBookmark}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1 },
  sideBySide: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.sm },
  viewer: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden', backgroundColor: VIDEO_COLORS.letterbox },
  roundedStage: { borderRadius: RADIUS.field },
  inset: { paddingHorizontal: SPACING.md },
  controls: { gap: SPACING.sm },
  sideControls: { justifyContent: 'flex-end' },
  stackedControls: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
});
