import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { getProjectPath, getRacePath, navigateBack } from '@/hooks/navigation';
import { showToast } from '@/hooks/showToast';
import { isFrameRateLow } from '@/logic/recording';
import type { RaceRecord, RecordedRace } from '@/logic/types';
import type { RecordingStore, StopCause } from '@/store/recordingStore';

/**
 * Opens Review once the recording is saved, and makes Back stop a recording instead of leaving. Returns the
 * action of the close button.
 */
export function useCameraExit(race: RaceRecord, recordingStore: RecordingStore): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openReview = () => router.replace(getRacePath(race.id, 'review'));

  const handleSaved = useEffectEvent(({ fps, requestedFps }: RecordedRace, cause: StopCause) => {
    const messages: string[] = [];
    if (cause !== 'user') messages.push(t(`camera.saved.${cause === 'sizeLimit' ? cause : 'interrupted'}`));
    if (isFrameRateLow(fps, requestedFps))
      messages.push(t('camera.saved.lowFrameRate', { fps, requestedFps }));
    openReview();
    if (messages.length > 0) showToast('info', messages.join(' '));
  });

  useEffect(
    () =>
      recordingStore.subscribe((state) => {
        if (state.phase === 'saved') handleSaved(state.race, state.cause);
      }),
    [recordingStore],
  );

  /** Camera replaced Review for a re-recording, so leaving without a new video goes back there. */
  const shouldReturnToReview = () => race.status !== 'draft' && recordingStore.getState().phase === 'idle';

  const handleBack = useEffectEvent((preventLeaving: () => void) => {
    const { phase } = recordingStore.getState();
    if (shouldReturnToReview()) {
      preventLeaving();
      openReview();
    } else if (phase !== 'idle' && phase !== 'saveFailed') {
      preventLeaving();
      recordingStore.stopRecording('user');
    }
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.type === 'GO_BACK') handleBack(event.preventDefault);
      }),
    [navigation],
  );

  return () => (shouldReturnToReview() ? openReview() : navigateBack(getProjectPath(race.projectId)));
}
