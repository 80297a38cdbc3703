import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { RankingScreen } from '@/components/meet/RankingScreen';
import { useEventGroup } from '@/hooks/useEventGroup';
import { useProject } from '@/hooks/useLibrary';

export default function RankingRoute() {
  const { projectId, group: groupKey = '' } = useLocalSearchParams<{ projectId: string; group?: string }>();
  const project = useProject(projectId);
  const group = useEventGroup(projectId, groupKey);
  return project && group ? <RankingScreen project={project} group={group} /> : <NotFoundScreen />;
}
