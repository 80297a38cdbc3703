import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import SeparatorVertical from 'lucide-react-native/icons/separator-vertical';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { getRacePath } from '@/hooks/navigation';
import { useNextHeat } from '@/hooks/useNextHeat';
import type { RecordedRace } from '@/logic/types';

interface ReviewMenuProps {
  race: RecordedRace;
  isOpen: boolean;
  onClose(): void;
  onOpenBookmarks(): void;
  /** Undefined while there is no picture to adjust the line on. */
  onAdjustLine?(): void;
}

export function ReviewMenu({ race, isOpen, onClose, onOpenBookmarks, onAdjustLine }: ReviewMenuProps) {
  const { t } = useTranslation();
  const { openNextHeat, repeatHeat } = useNextHeat(race);

  const actions: MenuAction[] = [
    { label: t('review.bookmarks.title'), icon: Flag, testID: 'open-bookmarks', onSelect: onOpenBookmarks },
    {
      label: t('review.menu.adjustLine'),
      icon: SeparatorVertical,
      isDisabled: !onAdjustLine,
      testID: 'adjust-line',
      onSelect: () => onAdjustLine?.(),
    },
    {
      label: t('review.menu.editDetails'),
      icon: Pencil,
      testID: 'edit-details',
      onSelect: () => router.navigate(getRacePath(race.id, 'setup')),
    },
    {
      label: t('review.menu.nextHeat'),
      icon: ArrowRight,
      testID: 'review-next-heat',
      onSelect: openNextHeat,
    },
    {
      label: t('review.menu.repeatHeat'),
      description: t('review.menu.repeatHeatDescription'),
      icon: CopyPlus,
      testID: 'review-repeat-heat',
      onSelect: repeatHeat,
    },
    {
      label: t('review.menu.reRecord'),
      description: t('review.menu.reRecordDescription'),
      icon: Video,
      isDestructive: true,
      testID: 're-record',
      onSelect: () => router.replace(getRacePath(race.id, 'camera')),
    },
  ];

  return <ActionMenu isOpen={isOpen} title={race.eventName} actions={actions} onClose={onClose} />;
}
