import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { FLOATING_BUTTON_INSET } from '@/components/projects/FloatingButton';
import { ListCell } from '@/components/projects/ListCell';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { type EventGroup, groupRacesByEvent } from '@/logic/eventGroups';
import type { RaceRecord } from '@/logic/types';
import { SPACING } from '@/theme/metrics';

import { EventGroupHeader } from './EventGroupHeader';
import { RaceMenu } from './RaceMenu';
import { RaceRow } from './RaceRow';

type ListItem =
  | { type: 'group'; group: EventGroup }
  | { type: 'race'; race: RaceRecord; isFirst: boolean; isLast: boolean };

function createGroupItems(group: EventGroup): ListItem[] {
  const lastIndex = group.races.length - 1;
  const raceItems = group.races.map((race, index): ListItem => ({
    type: 'race',
    race,
    isFirst: index === 0,
    isLast: index === lastIndex,
  }));
  return [{ type: 'group', group }, ...raceItems];
}

function getItemKey(item: ListItem): string {
  return item.type === 'group' ? `group:${item.group.key}` : `race:${item.race.id}`;
}

interface RaceListProps {
  projectId: string;
  races: readonly RaceRecord[];
  header: ReactElement;
}

export function RaceList({ projectId, races, header }: RaceListProps) {
  const items = useMemo(() => groupRacesByEvent(races).flatMap(createGroupItems), [races]);
  const menu = useSheetTarget<RaceRecord>();
  return (
    <>
      <FlashList
        data={items}
        keyExtractor={getItemKey}
        getItemType={({ type }) => type}
        CellRendererComponent={ListCell}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        renderItem={({ item }) =>
          item.type === 'group' ? (
            <EventGroupHeader projectId={projectId} group={item.group} />
          ) : (
            <RaceRow race={item.race} isFirst={item.isFirst} isLast={item.isLast} onOpenMenu={menu.open} />
          )
        }
      />
      {menu.target && <RaceMenu isOpen={menu.isOpen} race={menu.target} onClose={menu.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: FLOATING_BUTTON_INSET },
});
