import FileX from 'lucide-react-native/icons/file-x';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import type { ExportProblem } from '@/report/exportActions';
import { useServices } from '@/services/ServicesContext';

const ICONS = {
  pdfFailed: FileX,
  shareFailed: Share,
  saveFailed: Images,
  photosDenied: Images,
  videoMissing: VideoOff,
};

interface ExportProblemDialogProps {
  isOpen: boolean;
  problem: ExportProblem;
  onRetry(): void;
  onClose(): void;
}

export function ExportProblemDialog({ isOpen, problem, onRetry, onClose }: ExportProblemDialogProps) {
  const { t } = useTranslation();
  const { system } = useServices();
  const retryAction = { label: t('common.retry'), onConfirm: onRetry };
  const actionsByProblem = {
    pdfFailed: retryAction,
    shareFailed: retryAction,
    saveFailed: retryAction,
    photosDenied: { label: t('common.openSettings'), onConfirm: () => void system.openSettings() },
    videoMissing: undefined,
  };

  return (
    <Dialog
      isOpen={isOpen}
      icon={ICONS[problem]}
      title={t(`results.problem.${problem}.title`)}
      message={t(`results.problem.${problem}.message`)}
      action={actionsByProblem[problem]}
      closeLabel={t('common.close')}
      onClose={onClose}
    />
  );
}
