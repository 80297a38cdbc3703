import { createStore } from 'zustand/vanilla';

export type ToastKind = 'success' | 'info' | 'error';

const VISIBILITY_MS: Record<ToastKind, number> = { success: 2500, info: 5000, error: 5000 };

/** The current toast. It and its timeout are held outside the hosts, which come and go with sheets. */
export const toastStore = createStore<{ toast?: { kind: ToastKind; text: string } }>(() => ({}));
let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(hideTimer);
  toastStore.setState({ toast: undefined });
}

export function showToast(kind: ToastKind, text: string): void {
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideToast, VISIBILITY_MS[kind]);
  toastStore.setState({ toast: { kind, text } });
}
