import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { ReviewScreen } from '@/components/review/ReviewScreen';
import { useRace } from '@/hooks/useLibrary';

export default function ReviewRoute() {
  const { raceId } = useLocalSearchParams<{ raceId: string }>();
  const race = useRace(raceId);
  if (!race || race.status === 'draft') return <NotFoundScreen />;
  return <ReviewScreen key={race.videoUri} race={race} />;
}
