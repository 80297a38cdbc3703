import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { RaceSetupScreen } from '@/components/setup/RaceSetupScreen';
import { useProject, useRace } from '@/hooks/useLibrary';

export default function RaceSetupRoute() {
  const { raceId } = useLocalSearchParams<{ raceId: string }>();
  const race = useRace(raceId);
  const project = useProject(race?.projectId);
  return race && project ? (
    <RaceSetupScreen key={race.id} project={project} race={race} />
  ) : (
    <NotFoundScreen />
  );
}
