import { useTranslation } from 'react-i18next';

import { showToast } from '@/hooks/showToast';
import { useAppStores } from '@/hooks/useAppStores';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useSetting } from '@/hooks/useSetting';
import { createFileName } from '@/report/fileName';
import { buildProjectCsv } from '@/report/projectCsv';
import { useServices } from '@/services/ServicesContext';
import { selectProjectRaces } from '@/store/libraryState';

/** `exportCsv` opens the share sheet, or says in a toast why it could not. It never rejects. */
export function useProjectCsvExport(projectId: string): { exportCsv(): Promise<void> } {
  const { t } = useTranslation();
  const { library } = useAppStores();
  const { shareSheet, system } = useServices();
  const precision = useSetting('precision');
  const { runExclusive } = useExclusiveAction();

  async function shareCsv(): Promise<void> {
    const project = library.getState().projects.get(projectId);
    const races = selectProjectRaces(library.getState(), projectId);
    if (!project) return;
    const { languageCodes, regionCode } = system.getLocale();
    const localeTag = [languageCodes[0] ?? 'en', regionCode].filter(Boolean).join('-');
    try {
      await shareSheet.shareTextFile({
        fileName: createFileName([project.name, t('meet.csv.fileName'), project.date], 'csv'),
        mimeType: 'text/csv',
        content: buildProjectCsv(races, { precision, localeTag, t }),
      });
    } catch {
      showToast('error', t('meet.csv.failed'));
    }
  }

  return { exportCsv: () => runExclusive(shareCsv) };
}
