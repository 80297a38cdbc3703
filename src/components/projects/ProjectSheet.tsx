import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { hideToast } from '@/hooks/showToast';
import { useAppStores } from '@/hooks/useAppStores';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { convertTimestampToDate } from '@/i18n/dates';
import { formatTextError } from '@/i18n/formatTextError';
import { MAX_NAME_LENGTH, MAX_VENUE_LENGTH } from '@/logic/constants';
import {
  convertFormToDetails,
  createProjectForm,
  hasFormChanged,
  validateProjectForm,
} from '@/logic/projectForm';
import type { Project } from '@/logic/types';
import { useServices } from '@/services/ServicesContext';

import { DateField } from './DateField';

interface ProjectSheetProps {
  /** The project to edit. Without it, the sheet creates one. */
  project?: Project;
  onSaved?(project: Project): void;
  onDismissed(): void;
}

/** Opens when it is mounted. Unmount it in `onDismissed`. */
export function ProjectSheet({ project, onSaved, onDismissed }: ProjectSheetProps) {
  const { t } = useTranslation();
  const { library } = useAppStores();
  const { getTimestampMs } = useServices();
  const [today] = useState(() => convertTimestampToDate(getTimestampMs()));
  const initialDetails = project ?? { name: '', date: today };
  const [form, setForm] = useState(() => createProjectForm(initialDetails));
  const [isOpen, setIsOpen] = useState(true);
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const [isSaveAttempted, setIsSaveAttempted] = useState(false);
  const { isRunning: isSaving, runExclusive } = useExclusiveAction();
  const isSavedRef = useRef(false);
  const nameInputRef = useRef<TextInput>(null);
  const venueInputRef = useRef<TextInput>(null);

  const errors = validateProjectForm(form);
  const nameError = errors.name === 'required' && !isSaveAttempted ? undefined : errors.name;

  async function saveProject() {
    // The sheet still receives taps while it fades out.
    if (isSavedRef.current) return;
    setIsSaveAttempted(true);
    if (errors.name || errors.venue) {
      (errors.name ? nameInputRef : venueInputRef).current?.focus();
      return;
    }
    const details = convertFormToDetails(form);
    const savedProject = await (project
      ? library.updateProject(project.id, details)
      : library.createProject(details));
    if (!savedProject) return;
    // The error of an earlier attempt is no longer true.
    hideToast();
    isSavedRef.current = true;
    setIsOpen(false);
    onSaved?.(savedProject);
  }

  function requestClose() {
    if (isSaving || isSavedRef.current) return;
    if (hasFormChanged(form, initialDetails)) setIsDiscardDialogOpen(true);
    else setIsOpen(false);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t(project ? 'projects.edit' : 'projects.new')}
      onClose={requestClose}
      onDismissed={onDismissed}
      footer={
        <Button label={t('common.save')} onPress={() => runExclusive(saveProject)} testID="save-project" />
      }
    >
      <TextField
        ref={nameInputRef}
        label={t('projects.form.name')}
        placeholder={t('projects.form.namePlaceholder')}
        value={form.name}
        onChangeText={(name) => setForm((current) => ({ ...current, name }))}
        errorMessage={formatTextError(nameError, MAX_NAME_LENGTH, t)}
        autoFocus={!project}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => venueInputRef.current?.focus()}
        testID="project-name"
      />
      <TextField
        ref={venueInputRef}
        label={t('projects.form.venue')}
        placeholder={t('projects.form.venuePlaceholder')}
        value={form.venue}
        onChangeText={(venue) => setForm((current) => ({ ...current, venue }))}
        errorMessage={formatTextError(errors.venue, MAX_VENUE_LENGTH, t)}
        autoCapitalize="words"
        returnKeyType="done"
        testID="project-venue"
      />
      <DateField
        date={form.date}
        today={today}
        onChange={(date) => setForm((current) => ({ ...current, date }))}
      />
      <DiscardDialog
        isOpen={isDiscardDialogOpen}
        onDiscard={() => setIsOpen(false)}
        onClose={() => setIsDiscardDialogOpen(false)}
      />
    </Sheet>
  );
}
