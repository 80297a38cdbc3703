import { useTranslation } from 'react-i18next';

import { showToast } from '@/hooks/showToast';
import { clearLaneMark, setLaneMark, setRaceStart } from '@/logic/laneMarks';
import { useServices } from '@/services/ServicesContext';
import type { PlaybackStore } from '@/store/playbackState';
import type { ReviewStore } from '@/store/reviewStore';

export interface MarkingActions {
  markLane(lane: number): Promise<void>;
  clearLane(lane: number): Promise<void>;
  setStart(): Promise<void>;
  undoEdit(): Promise<void>;
}

/** Each action takes its frame at the tap, and confirms with a haptic only once the edit is stored. */
export function useMarkingActions(playback: PlaybackStore, review: ReviewStore): MarkingActions {
  const { t } = useTranslation();
  const { system } = useServices();

  function reportRejection(message: string): void {
    system.playHaptic('warning');
    showToast('error', message);
  }

  return {
    async markLane(lane) {
      const position = playback.pauseOnFrame();
      const result = await review.applyEdit({ kind: 'laneMark', lane }, (race) =>
        setLaneMark(race, { lane, position }),
      );
      if (result.ok) system.playHaptic('firm');
      else if (result.error === 'markBeforeStart') reportRejection(t('review.markBeforeStart'));
    },
    async clearLane(lane) {
      const result = await review.applyEdit({ kind: 'laneMark', lane }, (race) => clearLaneMark(race, lane));
      if (result.ok) system.playHaptic('firm');
    },
    async setStart() {
      const position = playback.pauseOnFrame();
      const result = await review.applyEdit({ kind: 'start' }, (race) => setRaceStart(race, position));
      if (result.ok) system.playHaptic('firm');
      else if (result.error === 'startAfterMark') {
        reportRejection(t('review.startAfterMark', { lane: result.lane }));
      }
    },
    async undoEdit() {
      const subject = await review.undoEdit();
      if (!subject) return;
      system.playHaptic('light');
      showToast(
        'success',
        subject.kind === 'laneMark'
          ? t('review.undone.laneMark', { lane: subject.lane })
          : t(`review.undone.${subject.kind}`),
      );
    },
  };
}
