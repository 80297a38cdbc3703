import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '@/theme/ColorSchemeContext';

export { UnexpectedErrorScreen as ErrorBoundary } from '@/components/app/UnexpectedErrorScreen';

export default function RootLayout() {
  const { background } = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: background },
        animation: isMotionReduced ? 'none' : 'default',
      }}
    >
      <Stack.Screen name="index" />
      {/* The iOS back swipe would compete with dragging the finish line and the scrubbers. */}
      <Stack.Screen name="races/[raceId]/camera" options={{ gestureEnabled: false }} />
      <Stack.Screen name="races/[raceId]/review" options={{ gestureEnabled: false }} />
    </Stack>
  );
}
