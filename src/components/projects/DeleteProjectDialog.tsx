import type { TFunction } from 'i18next';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import type { ProjectSummary, RaceCounts } from '@/logic/projectSummary';

interface DeleteProjectDialogProps {
  isOpen: boolean;
  summary: ProjectSummary;
  onConfirm(projectId: string): void;
  onClose(): void;
}

function formatMessage(raceCounts: RaceCounts, t: TFunction): string {
  if (raceCounts.total === 0) return t('projects.deletion.noRaces');
  const races = t('projects.raceCount', { count: raceCounts.total });
  if (raceCounts.videos === 0) return t('projects.deletion.races', { races });
  const videos = t('projects.videoCount', { count: raceCounts.videos });
  return t('projects.deletion.racesAndVideos', { races, videos });
}

export function DeleteProjectDialog({ isOpen, summary, onConfirm, onClose }: DeleteProjectDialogProps) {
  const { t } = useTranslation();
  const { project, raceCounts } = summary;
  return (
    <Dialog
      isOpen={isOpen}
      icon={Trash}
      color="danger"
      title={t('projects.deletion.title', { name: project.name })}
      message={formatMessage(raceCounts, t)}
      action={{ label: t('common.delete'), onConfirm: () => onConfirm(project.id) }}
      onClose={onClose}
    />
  );
}
