import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { Dialog } from '@/components/Dialog';
import { getRacePath, useOpenRace } from '@/hooks/navigation';
import { useAppStores } from '@/hooks/useAppStores';
import { listRecordingUris } from '@/logic/projectSummary';
import type { RaceRecord } from '@/logic/types';

interface RaceMenuProps {
  isOpen: boolean;
  race: RaceRecord;
  onClose(): void;
}

export function RaceMenu({ isOpen, race, onClose }: RaceMenuProps) {
  const { t } = useTranslation();
  const openRace = useOpenRace();
  const { library } = useAppStores();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const isDraft = race.status === 'draft';
  const hasVideo = listRecordingUris(race).length > 0;

  const resultsAction: MenuAction = {
    label: t('projects.race.results'),
    icon: Trophy,
    testID: 'open-race-results',
    onSelect: () => router.navigate(getRacePath(race.id, 'results')),
  };
  const actions: MenuAction[] = [
    { label: t('projects.race.open'), icon: Play, testID: 'open-race', onSelect: () => openRace(race) },
    {
      label: t('projects.race.edit'),
      icon: Pencil,
      testID: 'edit-race',
      onSelect: () => router.navigate(getRacePath(race.id, 'setup')),
    },
    ...(isDraft ? [] : [resultsAction]),
    {
      label: t('projects.race.delete'),
      icon: Trash,
      isDestructive: true,
      testID: 'delete-race',
      onSelect: () => setIsDeleteDialogOpen(true),
    },
  ];

  return (
    <>
      <ActionMenu isOpen={isOpen} title={race.eventName} actions={actions} onClose={onClose} />
      <Dialog
        isOpen={isDeleteDialogOpen}
        icon={Trash}
        color="danger"
        title={t('projects.deletion.title', { name: race.eventName })}
        message={t(hasVideo ? 'projects.deletion.recordedRace' : 'projects.deletion.draftRace')}
        action={{ label: t('common.delete'), onConfirm: () => library.deleteRace(race.id) }}
        onClose={() => setIsDeleteDialogOpen(false)}
      />
    </>
  );
}
