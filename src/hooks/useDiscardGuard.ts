import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

interface DiscardGuard {
  /** Spread onto `DiscardDialog`. */
  dialogProps: { isOpen: boolean; onDiscard(): void; onClose(): void };
  /** Call it once the changes are saved, before navigating away. */
  allowLeaving(): void;
}

/** Asks before Back, the back swipe or a link leaves a screen that has unsaved changes. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const blockedActionRef = useRef<NavigationAction | undefined>(undefined);
  const [isOpen, setIsOpen] = useState(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(action);
      return;
    }
    blockedActionRef.current = action;
    setIsOpen(true);
  });

  return {
    dialogProps: {
      isOpen,
      onDiscard: () => blockedActionRef.current && navigation.dispatch(blockedActionRef.current),
      onClose: () => setIsOpen(false),
    },
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
