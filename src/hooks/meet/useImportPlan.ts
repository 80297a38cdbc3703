import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/hooks/showToast';
import { useAppStores } from '@/hooks/useAppStores';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useProjectRaces } from '@/hooks/useLibrary';
import { createNewRaceForm } from '@/logic/raceForm';
import { planImport, type PlannedRace, requiresWrite } from '@/logic/startList/planImport';
import type { StartList } from '@/logic/startList/types';
import { importStartList } from '@/store/importStartList';

/** What importing `startList` would do to the project, and the action that does it. */
export function useImportPlan(projectId: string, startList: StartList, onImported: () => void) {
  const { t } = useTranslation();
  const { library } = useAppStores();
  const projectRaces = useProjectRaces(projectId);
  const { runExclusive } = useExclusiveAction();
  const [requestedFps, setRequestedFps] = useState(() => createNewRaceForm(projectRaces).requestedFps);
  const [shortfall, setShortfall] = useState<{ savedCount: number; totalCount: number }>();
  // Stays set after a success, so that the preview neither changes nor takes a tap while it animates out.
  const [confirmedPlan, setConfirmedPlan] = useState<PlannedRace[]>();

  const plan = useMemo(
    () => confirmedPlan ?? planImport(startList.races, projectRaces),
    [confirmedPlan, startList, projectRaces],
  );
  const writeCount = plan.filter(requiresWrite).length;

  async function writePlan(): Promise<void> {
    setConfirmedPlan(plan);
    setShortfall(undefined);
    const savedCount = await importStartList(library, projectId, plan, requestedFps);
    if (savedCount < writeCount) {
      setShortfall({ savedCount, totalCount: writeCount });
      setConfirmedPlan(undefined);
      return;
    }
    showToast('success', t('meet.import.imported', { count: savedCount }));
    onImported();
  }

  return {
    plan,
    writeCount,
    requestedFps,
    setRequestedFps,
    shortfall,
    isSaving: confirmedPlan !== undefined,
    confirmImport: () => runExclusive(writePlan),
  };
}
