import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { RaceSetupScreen } from '@/components/setup/RaceSetupScreen';
import { useProject } from '@/hooks/useLibrary';

export default function NewRaceRoute() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useProject(projectId);
  return project ? <RaceSetupScreen project={project} /> : <NotFoundScreen />;
}
