import { useRef, useState } from 'react';

/** `runExclusive` ignores calls while an earlier action is running, so that a double tap acts once. */
export function useExclusiveAction(): {
  isRunning: boolean;
  runExclusive(action: () => Promise<unknown>): Promise<void>;
} {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runExclusive(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runExclusive };
}
