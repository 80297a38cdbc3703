import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { RankingScreen } from '@/components/meet/RankingScreen';
import { ReturnToProject } from '@/components/meet/ReturnToProject';
import { useEventGroup } from '@/hooks/useEventGroup';
import { useProject } from '@/hooks/useLibrary';

export default function RankingRoute() {
  const { projectId, group: groupKey = '' } = useLocalSearchParams<{ projectId: string; group?: string }>();
  const project = useProject(projectId);
  const group = useEventGroup(projectId, groupKey);
  if (!project) return <NotFoundScreen />;
  // Renaming a group's only race, on a screen above this one, removes the group.
  return group ? (
    <RankingScreen project={project} group={group} />
  ) : (
    <ReturnToProject projectId={projectId} />
  );
}
