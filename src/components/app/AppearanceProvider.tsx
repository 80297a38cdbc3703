import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useSetting } from '@/hooks/useSetting';
import { useServices } from '@/services/ServicesContext';
import { ColorSchemeContext } from '@/theme/ColorSchemeContext';

export function AppearanceProvider({ children }: { children: ReactNode }) {
  const { system } = useServices();
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => system.setAppearance(appearance), [system, appearance]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
