import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useAppStores } from '@/hooks/useAppStores';
import { setFinishLine } from '@/logic/laneMarks';
import type { FinishLine, RecordedRace } from '@/logic/types';

export interface LineAdjustment {
  /** The unsaved line. Undefined unless the line is being adjusted. */
  draftLine: FinishLine | undefined;
  startAdjustment(): void;
  updateDraft(changes: Partial<FinishLine>): void;
  /** A failed write keeps the draft. */
  saveDraft(): Promise<void>;
  discardDraft(): void;
}

/** While the line is being adjusted, Back ends the adjustment instead of leaving the screen. */
export function useLineAdjustment(race: RecordedRace): LineAdjustment {
  const { library } = useAppStores();
  const [draftLine, setDraftLine] = useState<FinishLine>();
  const discardDraft = () => setDraftLine(undefined);
  usePreventRemove(draftLine !== undefined, discardDraft);

  return {
    draftLine,
    startAdjustment: () => setDraftLine(race.finishLine),
    updateDraft: (changes) => setDraftLine((line) => line && { ...line, ...changes }),
    async saveDraft() {
      if (!draftLine) return;
      const result = await library.editRecordedRace(race.id, (latest) => setFinishLine(latest, draftLine));
      if (result.ok) discardDraft();
    },
    discardDraft,
  };
}
