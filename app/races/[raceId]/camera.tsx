import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { CameraScreen } from '@/components/camera/CameraScreen';
import { useRace } from '@/hooks/useLibrary';

export default function CameraRoute() {
  const { raceId, lineFrom } = useLocalSearchParams<{ raceId: string; lineFrom?: string }>();
  const race = useRace(raceId);
  return race ? <CameraScreen key={race.id} race={race} lineSourceRaceId={lineFrom} /> : <NotFoundScreen />;
}
