import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ReviewLayout, selectReviewLayout } from '@/logic/reviewLayout';
import type { RecordedRace } from '@/logic/types';

export function useReviewLayout({ videoWidthPx, videoHeightPx, laneCount }: RecordedRace): ReviewLayout {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return selectReviewLayout(
    { width: width - left - right, height: height - top - bottom },
    { width: videoWidthPx, height: videoHeightPx },
    laneCount,
  );
}
