import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/ActionMenu';
import { IconButton } from '@/components/IconButton';
import { DeleteProjectDialog } from '@/components/projects/DeleteProjectDialog';
import { ProjectSheet } from '@/components/projects/ProjectSheet';
import { useProjectCsvExport } from '@/hooks/projects/useProjectCsvExport';
import { useAppStores } from '@/hooks/useAppStores';
import type { ProjectSummary } from '@/logic/projectSummary';

/** The header's menu button, and the sheets that it leads to. */
export function ProjectMenu({ summary, onImport }: { summary: ProjectSummary; onImport(): void }) {
  const { t } = useTranslation();
  const { library } = useAppStores();
  const { project, raceCounts } = summary;
  const { exportCsv } = useProjectCsvExport(project.id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'edit' | 'delete'>();
  const closeSheet = () => setOpenSheet(undefined);
  const hasResults = raceCounts.total > raceCounts.draft;

  function deleteProject() {
    // Leaving first keeps the not-found state off the screen.
    router.dismissTo('/');
    void library.deleteProject(project.id);
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
        testID="open-project-menu"
      />
      <ActionMenu
        isOpen={openSheet === 'menu'}
        title={project.name}
        onClose={closeSheet}
        actions={[
          {
            label: t('projects.edit'),
            icon: Pencil,
            testID: 'edit-project',
            onSelect: () => setOpenSheet('edit'),
          },
          {
            label: t('projects.detail.importStartList'),
            icon: FileUp,
            testID: 'menu-open-import',
            onSelect: onImport,
          },
          {
            label: t('projects.detail.exportCsv'),
            description: hasResults ? undefined : t('projects.detail.noResults'),
            icon: FileSpreadsheet,
            isDisabled: !hasResults,
            testID: 'export-csv',
            onSelect: exportCsv,
          },
          {
            label: t('projects.delete'),
            icon: Trash,
            isDestructive: true,
            testID: 'delete-project',
            onSelect: () => setOpenSheet('delete'),
          },
        ]}
      />
      <DeleteProjectDialog
        isOpen={openSheet === 'delete'}
        summary={summary}
        onConfirm={deleteProject}
        onClose={closeSheet}
      />
      {openSheet === 'edit' && <ProjectSheet project={project} onDismissed={closeSheet} />}
    </>
  );
}
