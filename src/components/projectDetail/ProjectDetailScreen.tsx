import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { Button } from '@/components/Button';
import { IconMedallion } from '@/components/IconMedallion';
import { FloatingButton } from '@/components/projects/FloatingButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateMessage } from '@/components/StateMessage';
import { getProjectPath, navigateBack } from '@/hooks/navigation';
import { useFocusedLibrary } from '@/hooks/useFocusedLibrary';
import { useSetting } from '@/hooks/useSetting';
import { formatDate } from '@/i18n/dates';
import { countRaces } from '@/logic/projectSummary';
import { selectProjectRaces } from '@/store/libraryState';

import { ProjectMenu } from './ProjectMenu';
import { ProjectTotals } from './ProjectTotals';
import { RaceList } from './RaceList';

export function ProjectDetailScreen({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const language = useSetting('language');
  const libraryState = useFocusedLibrary();
  const races = useMemo(() => selectProjectRaces(libraryState, projectId), [libraryState, projectId]);
  const project = libraryState.projects.get(projectId);
  if (!project) return <NotFoundScreen />;

  const raceCounts = countRaces(races);
  const subtitle = [formatDate(project.date, language, 'short'), project.venue].filter(Boolean).join(' · ');
  const openNewRace = () => router.navigate(`${getProjectPath(projectId)}/new-race`);
  const openImport = () => router.navigate(`${getProjectPath(projectId)}/import`);

  return (
    <Screen>
      <ScreenHeader title={project.name} subtitle={subtitle} onBack={() => navigateBack('/')}>
        <ProjectMenu summary={{ project, raceCounts }} onImport={openImport} />
      </ScreenHeader>
      {races.length === 0 ? (
        <StateMessage
          illustration={<IconMedallion icon={Timer} />}
          title={t('projects.detail.empty.title')}
          message={t('projects.detail.empty.message')}
        >
          <Button label={t('projects.detail.addRace')} icon={Plus} onPress={openNewRace} testID="add-race" />
          <Button
            label={t('projects.detail.importStartList')}
            variant="secondary"
            icon={FileUp}
            onPress={openImport}
            testID="open-import"
          />
        </StateMessage>
      ) : (
        <>
          <RaceList
            projectId={projectId}
            races={races}
            header={<ProjectTotals races={races} raceCounts={raceCounts} />}
          />
          <FloatingButton label={t('projects.detail.addRace')} onPress={openNewRace} testID="add-race" />
        </>
      )}
    </Screen>
  );
}
