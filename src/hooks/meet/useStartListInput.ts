import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { formatStartListRejection } from '@/i18n/formatStartListError';
import { parseStartList, readStartListFile } from '@/logic/startList/parseStartList';
import type { StartList, StartListResult } from '@/logic/startList/types';
import { useServices } from '@/services/ServicesContext';

export interface LoadedStartList {
  startList: StartList;
  /** Undefined for pasted text. */
  fileName?: string;
}

export interface StartListInput {
  pastedText: string;
  changePastedText(text: string): void;
  readPastedText(): void;
  pickFile(): Promise<void>;
  isPickingFile: boolean;
  /** Why the last list was refused. */
  failure?: { message: string; fileName?: string };
  loadedList?: LoadedStartList;
  clearLoadedList(): void;
}

/** Reads a start list from pasted text or a picked file. It stores nothing. */
export function useStartListInput(): StartListInput {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const { isRunning: isPickingFile, runExclusive } = useExclusiveAction();
  const [pastedText, setPastedText] = useState('');
  const [failure, setFailure] = useState<StartListInput['failure']>();
  const [loadedList, setLoadedList] = useState<LoadedStartList>();

  function showResult(result: StartListResult, fileName?: string): void {
    setFailure(result.ok ? undefined : { message: formatStartListRejection(result, t), fileName });
    setLoadedList(result.ok ? { startList: result, fileName } : undefined);
  }

  async function readPickedFile(): Promise<void> {
    const file = await filePicker.pickTextFile();
    if (!file) return;
    try {
      showResult(await readStartListFile(file, t('common.heat')), file.name);
    } finally {
      file.deleteCopy();
    }
  }

  return {
    pastedText,
    changePastedText(text) {
      setPastedText(text);
      setFailure(undefined);
    },
    readPastedText: () => showResult(parseStartList(pastedText, t('common.heat'))),
    pickFile: () =>
      runExclusive(readPickedFile).catch(() => setFailure({ message: t('meet.import.fileUnreadable') })),
    isPickingFile,
    failure,
    loadedList,
    clearLoadedList: () => setLoadedList(undefined),
  };
}
