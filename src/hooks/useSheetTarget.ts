import { useCallback, useState } from 'react';

export interface SheetTarget<Target> {
  /** Undefined until the first `open`. It outlives `close`, so the sheet keeps its content while it fades. */
  target: Target | undefined;
  isOpen: boolean;
  open(target: Target): void;
  close(): void;
}

/** The state of one menu or dialog that serves every row of a list. */
export function useSheetTarget<Target>(): SheetTarget<Target> {
  const [state, setState] = useState<{ target?: Target; isOpen: boolean }>({ isOpen: false });
  const open = useCallback((target: Target) => setState({ target, isOpen: true }), []);
  const close = useCallback(() => setState(({ target }) => ({ target, isOpen: false })), []);
  return { target: state.target, isOpen: state.isOpen, open, close };
}
