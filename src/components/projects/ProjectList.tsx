import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SectionLabel } from '@/components/SectionLabel';
import type { ProjectSummary } from '@/logic/projectSummary';
import type { Project } from '@/logic/types';
import { SPACING } from '@/theme/metrics';

import { FLOATING_BUTTON_INSET } from './FloatingButton';
import { ListCell } from './ListCell';
import { ProjectCard } from './ProjectCard';
import { SwipeToDelete } from './SwipeToDelete';

interface ProjectListProps {
  summaries: readonly ProjectSummary[];
  /** The list scrolls to it, because its date can sort it out of view. */
  savedProject: Project | undefined;
  onOpenMenu(summary: ProjectSummary): void;
  onDelete(summary: ProjectSummary): void;
}

export function ProjectList({ summaries, savedProject, onOpenMenu, onDelete }: ProjectListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ProjectSummary>>(null);

  const scrollToProject = useEffectEvent(({ id }: Project) => {
    // The first project mounts the list, which cannot scroll before its first layout.
    if (summaries.length === 1) return;
    const index = summaries.findIndex(({ project }) => project.id === id);
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => {
    if (savedProject) scrollToProject(savedProject);
  }, [savedProject]);

  return (
    <FlashList
      ref={listRef}
      data={summaries}
      keyExtractor={({ project }) => project.id}
      CellRendererComponent={ListCell}
      // By default the list keeps its first visible row at the same offset, which would hide a project inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<SectionLabel style={styles.label}>{t('projects.title')}</SectionLabel>}
      renderItem={({ item: summary }) => (
        <SwipeToDelete itemId={summary.project.id} onDelete={() => onDelete(summary)}>
          {(isSwiped) => (
            <ProjectCard summary={summary} isSwiped={isSwiped} onOpenMenu={() => onOpenMenu(summary)} />
          )}
        </SwipeToDelete>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_INSET },
  label: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
