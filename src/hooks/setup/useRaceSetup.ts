import { router } from 'expo-router';
import { useState } from 'react';

import { getProjectPath, getRacePath, navigateBack } from '@/hooks/navigation';
import { useAppStores } from '@/hooks/useAppStores';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import {
  applyRaceForm,
  convertFormToDetails,
  createNewRaceForm,
  createRaceForm,
  findMarksAboveLane,
  isRaceFormValid,
  type RaceForm,
} from '@/logic/raceForm';
import type { RaceRecord } from '@/logic/types';
import { selectProjectRaces } from '@/store/libraryState';

type Destination = 'back' | 'camera';

/** The form of Race Setup and its saving. `race` is undefined for a race that does not exist yet. */
export function useRaceSetup(projectId: string, race: RaceRecord | undefined) {
  const { library } = useAppStores();
  const [initialForm] = useState(() =>
    race ? createRaceForm(race) : createNewRaceForm(selectProjectRaces(library.getState(), projectId)),
  );
  const [form, setForm] = useState(initialForm);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { runExclusive } = useExclusiveAction();
  const discardGuard = useDiscardGuard(JSON.stringify(form) !== JSON.stringify(initialForm));
  const removedMarks = race ? findMarksAboveLane(race, form.laneCount) : [];

  async function writeRace(): Promise<RaceRecord | undefined> {
    if (!race) return (await library.createDraftRaces(projectId, [convertFormToDetails(form)]))[0];
    const edit = await library.editRace(race.id, (latestRace) => ({
      ok: true,
      record: applyRaceForm(latestRace, form),
    }));
    return edit.ok ? edit.record : undefined;
  }

  function saveForm(destination: Destination): Promise<void> {
    return runExclusive(async () => {
      const savedRace = await writeRace();
      if (!savedRace) return;
      setIsSaved(true);
      discardGuard.allowLeaving();
      if (destination === 'camera') router.replace(getRacePath(savedRace.id, 'camera'));
      else navigateBack(getProjectPath(projectId));
    });
  }

  /** Returns false when the form has errors, which are then shown. */
  function submitForm(destination: Destination): boolean {
    setWasSubmitted(true);
    if (!isRaceFormValid(form)) return false;
    if (removedMarks.length > 0) setIsConfirmingRemoval(true);
    // The screen still takes taps while it slides away.
    else if (!isSaved) void saveForm(destination);
    return true;
  }

  return {
    form,
    updateForm: (changes: Partial<RaceForm>) => setForm((currentForm) => ({ ...currentForm, ...changes })),
    wasSubmitted,
    submitForm,
    discardDialogProps: discardGuard.dialogProps,
    markRemoval: {
      isOpen: isConfirmingRemoval,
      lanes: removedMarks.map(({ lane }) => lane).sort((first, second) => first - second),
      onConfirm: () => void saveForm('back'),
      onClose: () => setIsConfirmingRemoval(false),
    },
  };
}
