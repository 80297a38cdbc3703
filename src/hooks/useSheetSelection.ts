import { useRef } from 'react';

/**
 * Closes a sheet, then runs the selected action once the sheet is gone. iOS cannot present a share sheet or
 * another modal while one is being dismissed.
 */
export function useSheetSelection(onClose: () => void): {
  selectAction(action: () => void): void;
  runSelectedAction(): void;
} {
  const selectedActionRef = useRef<(() => void) | undefined>(undefined);
  return {
    selectAction(action) {
      selectedActionRef.current = action;
      onClose();
    },
    runSelectedAction() {
      const action = selectedActionRef.current;
      selectedActionRef.current = undefined;
      action?.();
    },
  };
}
