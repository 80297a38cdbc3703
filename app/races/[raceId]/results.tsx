import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { ResultsScreen } from '@/components/results/ResultsScreen';
import { useProject, useRace } from '@/hooks/useLibrary';

export default function ResultsRoute() {
  const { raceId } = useLocalSearchParams<{ raceId: string }>();
  const race = useRace(raceId);
  const project = useProject(race?.projectId);
  if (!race || !project || race.status === 'draft') return <NotFoundScreen />;
  return <ResultsScreen project={project} race={race} />;
}
