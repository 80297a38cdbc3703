import Ban from 'lucide-react-native/icons/ban';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/ActionMenu';
import { useAppStores } from '@/hooks/useAppStores';
import { isolateBidiText } from '@/i18n/isolateBidiText';
import { LANE_STATUSES } from '@/logic/constants';
import { setLaneStatus } from '@/logic/resultEdits';
import { findLaneMark } from '@/logic/results';
import type { RecordedRace } from '@/logic/types';

const ICONS = { none: Timer, dns: TimerOff, dq: Ban, empty: CircleDashed };

interface LaneStatusMenuProps {
  isOpen: boolean;
  race: RecordedRace;
  lane: number;
  onClose(): void;
}

export function LaneStatusMenu({ isOpen, race, lane, onClose }: LaneStatusMenuProps) {
  const { t } = useTranslation();
  const { library } = useAppStores();
  const athlete = race.athletes.find((candidate) => candidate.lane === lane);
  const mark = findLaneMark(race, lane);
  const laneText = t('common.lane', { lane });

  const actions = [undefined, ...LANE_STATUSES].map((status) => {
    const name = status ?? 'none';
    return {
      label: t(`results.laneStatus.${name}`),
      description: mark
        ? t(`results.laneStatus.${name}Marked`, { frameIndex: mark.frameIndex })
        : t(`results.laneStatus.${name}Unmarked`),
      icon: ICONS[name],
      isSelected: athlete?.status === status,
      testID: `lane-status-${name}`,
      onSelect: () =>
        void library.editRecordedRace(race.id, (latestRace) => setLaneStatus(latestRace, lane, status)),
    };
  });

  return (
    <ActionMenu
      isOpen={isOpen}
      title={athlete?.name ? `${laneText} · ${isolateBidiText(athlete.name)}` : laneText}
      actions={actions}
      onClose={onClose}
    />
  );
}
