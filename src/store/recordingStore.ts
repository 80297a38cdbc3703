import { createStore, type StoreApi } from 'zustand/vanilla';

import { getMaxRecordingBytes } from '@/logic/recordingStorage';
import type { PendingRecording, RecordedRace } from '@/logic/types';
import type { CameraSession, Recording, RecordingEnd } from '@/services/camera';
import type { Services } from '@/services/services';

import {
  discardRecording,
  findUnsavedRecording,
  type RecordingContext,
  saveRecording,
  storePendingRecording,
} from './recordingSave';

/** How long the recorder may take to start, and to close its file. */
const RECORDER_TIMEOUT_MS = 10_000;

export type RecordingFailure = 'storageFull' | 'startFailed' | 'lost';
export type StopCause = 'user' | 'interrupted' | 'sizeLimit' | 'startFailed';

/**
 *     idle → starting → recording → stopping → saving → saved
 *
 * `starting` can also go to `stopping`, and the recorder's own end takes any of the three to `saving`. That goes
 * back to `idle` when the file has no frames, and to `saveFailed` when a read or a write fails. `saveFailed` is
 * left only by a retry or a discard, so a new recording never replaces an unsaved one.
 */
export type RecordingState =
  | { phase: 'idle'; failure?: RecordingFailure }
  | { phase: 'starting'; pending: PendingRecording }
  | { phase: 'recording'; pending: PendingRecording; recorder: Recording }
  | { phase: 'stopping'; pending: PendingRecording; cause: StopCause }
  | { phase: 'saving' | 'saveFailed'; pending: PendingRecording; cause: StopCause }
  | { phase: 'saved'; race: RecordedRace; cause: StopCause };

/** An action that does not apply to the current phase does nothing. None rejects. */
export interface RecordingStore extends Omit<StoreApi<RecordingState>, 'setState'> {
  startRecording(
    session: CameraSession,
    framing: Pick<PendingRecording, 'finishLine' | 'zoom'>,
  ): Promise<void>;
  /** Stores the recorder's current duration as the race start, once. Returns whether it did. */
  markRaceStart(): boolean;
  stopRecording(cause: StopCause): void;
  retrySave(): Promise<void>;
  discardUnsavedRecording(): Promise<void>;
}

interface RecordingStoreContext extends RecordingContext {
  services: RecordingContext['services'] & Pick<Services, 'camera' | 'createId'>;
}

export function createRecordingStore(context: RecordingStoreContext): RecordingStore {
  const { camera, videoFiles, createId } = context.services;
  const unsavedRecording = findUnsavedRecording(context);
  const { setState, ...store } = createStore<RecordingState>(() =>
    unsavedRecording ? { phase: 'saveFailed', pending: unsavedRecording, cause: 'user' } : { phase: 'idle' },
  );
  /** Files whose recorder has ended, or never began. */
  const closedVideoUris = new Set<string>();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  /** `onTimeout` runs if the state is still current after `RECORDER_TIMEOUT_MS`. */
  function enterState(state: RecordingState, onTimeout?: () => void): void {
    clearTimeout(timeoutId);
    timeoutId = onTimeout && setTimeout(onTimeout, RECORDER_TIMEOUT_MS);
    setState(state, true);
  }

  async function savePendingRecording(pending: PendingRecording, cause: StopCause): Promise<void> {
    enterState({ phase: 'saving', pending, cause });
    const outcome = await saveRecording(context, pending, closedVideoUris.has(pending.videoUri));
    if (outcome.status === 'saved') enterState({ phase: 'saved', race: outcome.race, cause });
    else if (outcome.status === 'failed') enterState({ phase: 'saveFailed', pending, cause });
    else enterState({ phase: 'idle', failure: cause === 'startFailed' ? 'startFailed' : 'lost' });
  }

  function handleRecorderEnd(videoUri: string, end: RecordingEnd | 'startFailed'): void {
    closedVideoUris.add(videoUri);
    const state = store.getState();
    if (!('pending' in state) || state.pending.videoUri !== videoUri || state.phase === 'saving') return;
    const unrequestedCause = end === 'finished' || end === 'error' ? 'interrupted' : end;
    void savePendingRecording(state.pending, 'cause' in state ? state.cause : unrequestedCause);
  }

  /** The recorder rejects when it has ended already. `onEnd` or the timeout then starts the save. */
  function requestStop(recorder: Recording): void {
    void Promise.allSettled([recorder.stop()]);
  }

  function stopRecording(cause: StopCause): void {
    const state = store.getState();
    if (state.phase !== 'starting' && state.phase !== 'recording') return;
    enterState(
      { phase: 'stopping', pending: state.pending, cause },
      () => void savePendingRecording(state.pending, cause),
    );
    if (state.phase === 'recording') requestStop(state.recorder);
  }

  function isStarting(pending: PendingRecording): boolean {
    const state = store.getState();
    return state.phase === 'starting' && state.pending === pending;
  }

  async function startRecorder(session: CameraSession, pending: PendingRecording): Promise<void> {
    const [freeBytes] = await Promise.allSettled([videoFiles.getFreeBytes()]);
    const maxSizeBytes =
      freeBytes.status === 'fulfilled' && freeBytes.value !== null
        ? getMaxRecordingBytes(freeBytes.value)
        : undefined;
    if (maxSizeBytes === 0) return enterState({ phase: 'idle', failure: 'storageFull' });

    // A failed write must not prevent the recording, because a race cannot be repeated.
    await storePendingRecording(context, pending);
    if (!isStarting(pending)) return handleRecorderEnd(pending.videoUri, 'startFailed');
    const recorder = await session.startRecording({
      fileUri: videoFiles.resolveUri(pending.videoUri),
      maxSizeBytes,
      onEnd: (end) => handleRecorderEnd(pending.videoUri, end),
    });
    if (isStarting(pending)) enterState({ phase: 'recording', pending, recorder });
    else requestStop(recorder);
  }

  return {
    ...store,
    stopRecording,

    async startRecording(session, framing) {
      if (store.getState().phase !== 'idle') return;
      const pending = { ...framing, videoUri: `${createId()}.${camera.videoFileExtension}` };
      enterState({ phase: 'starting', pending }, () => stopRecording('startFailed'));
      await startRecorder(session, pending).catch(() => handleRecorderEnd(pending.videoUri, 'startFailed'));
    },

    markRaceStart() {
      const state = store.getState();
      if (state.phase !== 'recording' || state.pending.startOffsetMs !== undefined) return false;
      const startOffsetMs = state.recorder.getDurationMs();
      if (startOffsetMs <= 0) return false;
      const pending = { ...state.pending, startOffsetMs };
      enterState({ ...state, pending });
      void storePendingRecording(context, pending);
      return true;
    },

    async retrySave() {
      const state = store.getState();
      if (state.phase === 'saveFailed') await savePendingRecording(state.pending, state.cause);
    },

    async discardUnsavedRecording() {
      const state = store.getState();
      if (state.phase !== 'saveFailed') return;
      enterState({ ...state, phase: 'saving' });
      enterState((await discardRecording(context, state.pending)) ? { phase: 'idle' } : state);
    },
  };
}
