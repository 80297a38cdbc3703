import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

interface DiscardDialogProps {
  isOpen: boolean;
  onDiscard(): void;
  onClose(): void;
}

/** Asks before typed text is lost. For a form in a sheet, render it inside that sheet. */
export function DiscardDialog({ isOpen, onDiscard, onClose }: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      isOpen={isOpen}
      icon={PencilOff}
      color="danger"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      action={{ label: t('common.discard.confirm'), onConfirm: onDiscard }}
      closeLabel={t('common.discard.cancel')}
      onClose={onClose}
    />
  );
}
