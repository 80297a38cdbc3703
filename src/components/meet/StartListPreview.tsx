import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SectionLabel } from '@/components/SectionLabel';
import { FrameRateField } from '@/components/setup/FrameRateField';
import { useImportPlan } from '@/hooks/meet/useImportPlan';
import { type PlannedRace, requiresWrite } from '@/logic/startList/planImport';
import type { RowError, StartList } from '@/logic/startList/types';
import { SPACING } from '@/theme/metrics';

import { Notice } from './Notice';
import { PlannedRaceCard } from './PlannedRaceCard';
import { RowErrorView } from './RowErrorView';
import { StartListSummary } from './StartListSummary';

type ListItem = { key: string } & (
  | { type: 'heading'; section: 'errors' | 'races' }
  | { type: 'rowError'; rowError: RowError; isFirst: boolean; isLast: boolean }
  | { type: 'frameRate' }
  | { type: 'race'; plannedRace: PlannedRace }
);

/** Errors come first and skipped races last, so that a long list hides nothing that the import changes. */
function createListItems(rowErrors: readonly RowError[], plan: readonly PlannedRace[]): ListItem[] {
  const items: ListItem[] = [];
  if (rowErrors.length > 0) items.push({ key: 'errors', type: 'heading', section: 'errors' });
  rowErrors.forEach((rowError, index) => {
    const position = { isFirst: index === 0, isLast: index === rowErrors.length - 1 };
    items.push({ key: `error:${index}`, type: 'rowError', rowError, ...position });
  });
  if (plan.some(({ action }) => action === 'create')) items.push({ key: 'frameRate', type: 'frameRate' });
  if (plan.length > 0) items.push({ key: 'races', type: 'heading', section: 'races' });
  const writesFirst = [...plan.filter(requiresWrite), ...plan.filter((race) => !requiresWrite(race))];
  writesFirst.forEach((plannedRace, index) =>
    items.push({ key: `race:${index}`, type: 'race', plannedRace }),
  );
  return items;
}

interface StartListPreviewProps {
  projectId: string;
  startList: StartList;
  onChangeList(): void;
  onImported(): void;
}

export function StartListPreview({ projectId, startList, onChangeList, onImported }: StartListPreviewProps) {
  const { t } = useTranslation();
  const { plan, writeCount, requestedFps, setRequestedFps, shortfall, isSaving, confirmImport } =
    useImportPlan(projectId, startList, onImported);
  const items = useMemo(() => createListItems(startList.rowErrors, plan), [startList, plan]);

  function renderItem({ item }: { item: ListItem }) {
    switch (item.type) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <SectionLabel>{t(`meet.import.${item.section}Heading`)}</SectionLabel>
            {item.section === 'errors' && (
              <AppText variant="caption" color="textSecondary">
                {t('meet.import.errorsAdvice')}
              </AppText>
            )}
          </View>
        );
      case 'rowError':
        return <RowErrorView rowError={item.rowError} isFirst={item.isFirst} isLast={item.isLast} />;
      case 'frameRate':
        return (
          <View style={styles.frameRate}>
            <FrameRateField requestedFps={requestedFps} onChange={setRequestedFps} />
          </View>
        );
      case 'race':
        return <PlannedRaceCard plannedRace={item.plannedRace} />;
    }
  }

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        ListHeaderComponent={
          <StartListSummary startList={startList} skippedCount={plan.length - writeCount} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <View style={styles.footer}>
        {shortfall && (
          <Notice
            icon={CircleAlert}
            color="danger"
            message={t('meet.import.partlySaved', shortfall)}
            testID="import-shortfall"
          />
        )}
        {writeCount > 0 ? (
          <Button
            label={t('meet.import.confirm', { count: writeCount })}
            icon={Check}
            isBusy={isSaving}
            disabled={isSaving}
            onPress={confirmImport}
            testID="confirm-import"
          />
        ) : (
          <>
            <Notice icon={Info} color="accentText" message={t('meet.import.nothingToImport')} />
            <Button
              label={t('meet.import.changeList')}
              variant="secondary"
              onPress={onChangeList}
              testID="change-start-list"
            />
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  heading: { gap: SPACING.xs, paddingTop: 20, paddingBottom: SPACING.sm },
  frameRate: { paddingTop: 20 },
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
