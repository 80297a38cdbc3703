import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useSetting } from '@/hooks/useSetting';
import { ColorSchemeContext } from '@/theme/ColorSchemeContext';

export function AppearanceProvider({ children }: { children: ReactNode }) {
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
