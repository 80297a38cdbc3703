import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/hooks/showToast';
import { useAppStores } from '@/hooks/useAppStores';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useSetting } from '@/hooks/useSetting';
import { type SheetTarget, useSheetTarget } from '@/hooks/useSheetTarget';
import type { Project, RecordedRace } from '@/logic/types';
import type { ExportAction, ExportNotice, ExportProblem, ExportProgress } from '@/report/exportActions';
import { useServices } from '@/services/ServicesContext';

interface ExportFailure {
  problem: ExportProblem;
  /** What Retry runs. */
  action: ExportAction;
}

export interface RaceExport {
  isRunning: boolean;
  progress: ExportProgress | undefined;
  failureDialog: SheetTarget<ExportFailure>;
  /** Ignored while another action is running. */
  runExport(action: ExportAction): Promise<void>;
  cancelExport(): void;
}

/** Runs one export at a time. Leaving the screen cancels it, so that no share sheet opens over the camera. */
export function useRaceExport(project: Project, race: RecordedRace): RaceExport {
  const { t } = useTranslation();
  const services = useServices();
  const { loadFrameTable } = useAppStores();
  const precision = useSetting('precision');
  const language = useSetting('language');
  const { isRunning, runExclusive } = useExclusiveAction();
  const [progress, setProgress] = useState<ExportProgress>();
  const failureDialog = useSheetTarget<ExportFailure>();
  const controllerRef = useRef<AbortController | undefined>(undefined);

  const cancelExport = useCallback(() => {
    controllerRef.current?.abort();
    setProgress(undefined);
  }, []);
  useFocusEffect(useCallback(() => cancelExport, [cancelExport]));

  function showNotice(notice: ExportNotice): void {
    if (notice.type === 'videoSaved') showToast('success', t('results.videoSaved'));
    else showToast('info', t('results.missingFrameImages', { count: notice.imageCount }));
  }

  async function runAction(action: ExportAction): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const problem = await action({
      report: { project, race, precision, language, t },
      services: { ...services, loadFrameTable },
      signal,
      onProgress: setProgress,
      onNotice: showNotice,
    });
    setProgress(undefined);
    if (!problem) return;
    // After the screen is left, a dialog would cover the next one, but a failed save must still be reported.
    if (signal.aborted) showToast('error', t(`results.problem.${problem}.title`));
    else failureDialog.open({ problem, action });
  }

  return {
    isRunning,
    progress,
    failureDialog,
    cancelExport,
    runExport: (action) => runExclusive(() => runAction(action)),
  };
}
