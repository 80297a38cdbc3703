import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAppStores } from '@/hooks/useAppStores';
import { useServices } from '@/services/ServicesContext';
import { createRecordingStore, type RecordingState, type RecordingStore } from '@/store/recordingStore';

/** The recording state machine for one visit to Camera, connected to the app's life cycle. */
export function useRecording(raceId: string): { recording: RecordingState; recordingStore: RecordingStore } {
  const stores = useAppStores();
  const services = useServices();
  const { system } = services;
  const [recordingStore] = useState(() => createRecordingStore({ raceId, stores, services }));
  const recording = useStore(recordingStore);
  const isCapturing = ['starting', 'recording', 'stopping'].includes(recording.phase);

  // An earlier visit or run may have left a recording unsaved.
  useEffect(() => void recordingStore.retrySave(), [recordingStore]);

  useEffect(() => {
    const unsubscribe = system.subscribeToAppState((appState) => {
      if (appState === 'background') recordingStore.stopRecording('interrupted');
    });
    return () => {
      unsubscribe();
      // The store finishes the save without the screen.
      recordingStore.stopRecording('interrupted');
    };
  }, [system, recordingStore]);

  // A rejected keep-awake or orientation request must not fail the recording.
  useEffect(() => {
    void Promise.allSettled([system.setKeepAwake(true)]);
    return () => void Promise.allSettled([system.setKeepAwake(false)]);
  }, [system]);

  useEffect(() => {
    if (!isCapturing) return;
    const locking = Promise.allSettled([system.lockOrientation()]);
    return () => void locking.then(() => Promise.allSettled([system.unlockOrientation()]));
  }, [system, isCapturing]);

  return { recording, recordingStore };
}
