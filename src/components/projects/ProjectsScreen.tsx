import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SettingsIcon from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionMenu } from '@/components/ActionMenu';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { StateMessage } from '@/components/StateMessage';
import { useAppStores } from '@/hooks/useAppStores';
import { useFocusedLibrary } from '@/hooks/useFocusedLibrary';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { type ProjectSummary, summarizeProjects } from '@/logic/projectSummary';
import type { Project } from '@/logic/types';
import { SPACING } from '@/theme/metrics';

import { DeleteProjectDialog } from './DeleteProjectDialog';
import { FloatingButton } from './FloatingButton';
import { ProjectList } from './ProjectList';
import { ProjectSheet } from './ProjectSheet';
import { TrackIllustration } from './TrackIllustration';

export function ProjectsScreen() {
  const { t } = useTranslation();
  const { library } = useAppStores();
  const { projects, races } = useFocusedLibrary();
  const summaries = useMemo(() => summarizeProjects(projects.values(), races.values()), [projects, races]);
  const [sheetProps, setSheetProps] = useState<{ project?: Project }>();
  const [savedProject, setSavedProject] = useState<Project>();
  const menu = useSheetTarget<ProjectSummary>();
  const deletion = useSheetTarget<ProjectSummary>();
  const menuSummary = menu.target;
  const openNewProjectSheet = () => setSheetProps({});

  return (
    <Screen>
      <AppHeader />
      {summaries.length === 0 ? (
        <StateMessage
          illustration={<TrackIllustration />}
          title={t('projects.empty.title')}
          message={t('projects.empty.message')}
        >
          <Button
            label={t('projects.create')}
            icon={Plus}
            onPress={openNewProjectSheet}
            testID="create-project"
          />
        </StateMessage>
      ) : (
        <>
          <ProjectList
            summaries={summaries}
            savedProject={savedProject}
            onOpenMenu={menu.open}
            onDelete={deletion.open}
          />
          <FloatingButton label={t('projects.new')} onPress={openNewProjectSheet} testID="create-project" />
        </>
      )}
      {menuSummary && (
        <ActionMenu
          isOpen={menu.isOpen}
          title={menuSummary.project.name}
          onClose={menu.close}
          actions={[
            {
              label: t('projects.edit'),
              icon: Pencil,
              testID: 'edit-project',
              onSelect: () => setSheetProps({ project: menuSummary.project }),
            },
            {
              label: t('projects.delete'),
              icon: Trash,
              isDestructive: true,
              testID: 'delete-project',
              onSelect: () => deletion.open(menuSummary),
            },
          ]}
        />
      )}
      {deletion.target && (
        <DeleteProjectDialog
          isOpen={deletion.isOpen}
          summary={deletion.target}
          onConfirm={library.deleteProject}
          onClose={deletion.close}
        />
      )}
      {sheetProps && (
        <ProjectSheet
          {...sheetProps}
          onSaved={setSavedProject}
          onDismissed={() => setSheetProps(undefined)}
        />
      )}
    </Screen>
  );
}

function AppHeader() {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Logo size={36} />
      <AppText
        variant="title"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {t('common.appName')}
      </AppText>
      <IconButton
        icon={SettingsIcon}
        label={t('settings.title')}
        onPress={() => router.navigate('/settings')}
        testID="open-settings"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
});
