import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { ImportScreen } from '@/components/meet/ImportScreen';
import { useProject } from '@/hooks/useLibrary';

export default function ImportRoute() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useProject(projectId);
  return project ? <ImportScreen project={project} /> : <NotFoundScreen />;
}
