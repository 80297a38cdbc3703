import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/ActionMenu';
import { type ExportAction, sharePdf, shareText, shareVideo } from '@/report/exportActions';

const SHARE_FORMATS = [
  { name: 'pdf', icon: FileText, action: sharePdf },
  { name: 'video', icon: Video, action: shareVideo },
  { name: 'text', icon: MessageSquareText, action: shareText },
] as const;

interface ShareMenuProps {
  isOpen: boolean;
  onSelect(action: ExportAction): void;
  onClose(): void;
}

export function ShareMenu({ isOpen, onSelect, onClose }: ShareMenuProps) {
  const { t } = useTranslation();
  const actions = SHARE_FORMATS.map(({ name, icon, action }) => ({
    label: t(`results.share.${name}`),
    description: t(`results.share.${name}Description`),
    icon,
    testID: `share-${name}`,
    onSelect: () => onSelect(action),
  }));
  return (
    <ActionMenu isOpen={isOpen} title={t('results.actions.share')} actions={actions} onClose={onClose} />
  );
}
