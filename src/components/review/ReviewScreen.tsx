import { useState } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useBookmarkSheets } from '@/hooks/review/useBookmarkSheets';
import { useFrameParameter, useRequestedFrameIndex } from '@/hooks/review/useFrameParameter';
import { useLineAdjustment } from '@/hooks/review/useLineAdjustment';
import { useReviewLayout } from '@/hooks/review/useReviewLayout';
import { useReviewVideo } from '@/hooks/review/useReviewVideo';
import { useReviewVisit } from '@/hooks/review/useReviewVisit';
import type { RecordedRace } from '@/logic/types';
import { createThemedStyles } from '@/theme/ColorSchemeContext';

import { BookmarkSheets } from './BookmarkSheets';
import { OverlayHeader, ReviewHeader } from './ReviewHeader';
import { ReviewMenu } from './ReviewMenu';
import { ReviewWorkspace } from './ReviewWorkspace';
import { VideoFaultMessage, VideoLoading } from './VideoStates';

export function ReviewScreen({ race }: { race: RecordedRace }) {
  const styles = useStyles();
  const layout = useReviewLayout(race);
  const review = useReviewVisit(race.id);
  const { video, reloadVideo } = useReviewVideo(race.videoUri, useRequestedFrameIndex());
  const lineAdjustment = useLineAdjustment(race);
  const bookmarkSheets = useBookmarkSheets();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const readyPlayback = video.status === 'ready' ? video.playback : undefined;
  const hasHeader = layout.hasHeader || !readyPlayback;
  const isAdjustingLine = readyPlayback !== undefined && lineAdjustment.draftLine !== undefined;
  useFrameParameter(readyPlayback);

  function openMenu(): void {
    readyPlayback?.pauseOnFrame();
    setIsMenuOpen(true);
  }

  return (
    <SafeAreaView style={styles.screen}>
      {hasHeader && <ReviewHeader race={race} hasActions={!isAdjustingLine} onOpenMenu={openMenu} />}
      <View style={styles.body}>
        {video.playback && (
          <ReviewWorkspace
            race={race}
            layout={layout}
            playback={video.playback}
            review={review}
            lineAdjustment={lineAdjustment}
            overlayHeader={!hasHeader && <OverlayHeader race={race} onOpenMenu={openMenu} />}
            onAddBookmark={bookmarkSheets.openForm}
          />
        )}
        {video.status === 'loading' && <VideoLoading />}
        {(video.status === 'missing' || video.status === 'unreadable') && (
          <VideoFaultMessage race={race} fault={video.status} onRetry={reloadVideo} />
        )}
      </View>
      <ReviewMenu
        race={race}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onOpenBookmarks={bookmarkSheets.openList}
        onAdjustLine={readyPlayback && lineAdjustment.startAdjustment}
      />
      <BookmarkSheets race={race} review={review} playback={readyPlayback} sheets={bookmarkSheets} />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));
