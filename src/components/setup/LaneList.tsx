import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView, TextInput } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { ActionMenu } from '@/components/ActionMenu';
import { AppText } from '@/components/AppText';
import { formatAthleteName } from '@/i18n/formatAthleteName';
import { getActiveEntries, getEntryStatus, type LaneEntry, moveEntry, type RaceForm } from '@/logic/raceForm';
import type { RaceRecord } from '@/logic/types';
import { SPACING } from '@/theme/metrics';

import { LaneRow } from './LaneRow';

interface LaneListProps {
  form: RaceForm;
  race?: RaceRecord;
  scrollViewRef: AnimatedRef<ScrollView>;
  onChange(entries: LaneEntry[]): void;
  onFocus(field: TextInput | null): void;
}

export function LaneList({ form, race, scrollViewRef, onChange, onFocus }: LaneListProps) {
  const { t } = useTranslation();
  const inputsByLaneRef = useRef(new Map<number, TextInput | null>());
  const [moveMenu, setMoveMenu] = useState({ isOpen: false, lane: 1 });
  const activeEntries = getActiveEntries(form);
  const movingName = formatAthleteName(
    { lane: moveMenu.lane, name: form.entries[moveMenu.lane - 1]?.name.trim() ?? '' },
    t,
  );

  function renderLaneRow({ item: entry, index }: { item: LaneEntry; index: number }) {
    const lane = index + 1;
    const isLastLane = lane === form.laneCount;
    return (
      <LaneRow
        lane={lane}
        initialName={entry.name}
        isEmpty={getEntryStatus(race, entry, lane) === 'empty'}
        isMovable={form.laneCount > 1}
        inputRef={(input) => void inputsByLaneRef.current.set(lane, input)}
        onChangeName={(name) =>
          onChange(
            form.entries.map((other) => (other.sourceLane === entry.sourceLane ? { ...other, name } : other)),
          )
        }
        onFocus={() => onFocus(inputsByLaneRef.current.get(lane) ?? null)}
        onNext={isLastLane ? undefined : () => inputsByLaneRef.current.get(lane + 1)?.focus()}
        onPressLane={() => setMoveMenu({ isOpen: true, lane })}
      />
    );
  }

  return (
    <>
      <Sortable.Grid
        data={activeEntries}
        keyExtractor={({ sourceLane }) => `entry-${sourceLane}`}
        renderItem={renderLaneRow}
        onDragEnd={({ fromIndex, toIndex }) => onChange(moveEntry(form.entries, fromIndex + 1, toIndex + 1))}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.03}
        enableActiveItemSnap={false}
        overDrag="vertical"
        rowGap={SPACING.sm}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollViewRef}
      />
      {race && race.status !== 'draft' && (
        <AppText variant="caption" color="textSecondary">
          {t('setup.marksStay')}
        </AppText>
      )}
      <ActionMenu
        isOpen={moveMenu.isOpen}
        title={t('setup.moveTitle', { name: movingName })}
        onClose={() => setMoveMenu({ ...moveMenu, isOpen: false })}
        actions={activeEntries.map(({ name }, index) => ({
          label: t('common.lane', { lane: index + 1 }),
          description: name.trim() || undefined,
          isSelected: index + 1 === moveMenu.lane,
          onSelect: () => onChange(moveEntry(form.entries, moveMenu.lane, index + 1)),
        }))}
      />
    </>
  );
}
