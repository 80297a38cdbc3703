import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Null while unknown. It is read again when the user returns to the app, perhaps after freeing space. */
export function useFreeBytes(): number | null {
  const { system, videoFiles } = useServices();
  const [freeBytes, setFreeBytes] = useState<number | null>(null);

  useEffect(() => {
    const readFreeBytes = () => void videoFiles.getFreeBytes().then(setFreeBytes, () => setFreeBytes(null));
    readFreeBytes();
    return system.subscribeToAppState((appState) => {
      if (appState === 'active') readFreeBytes();
    });
  }, [system, videoFiles]);

  return freeBytes;
}
