import { createStore } from 'zustand/vanilla';

export type ToastKind = 'success' | 'info' | 'error';

export interface ToastMessage {
  kind: ToastKind;
  text: string;
}

/** The current toast. It is held outside the hosts, so that it survives a sheet opening or closing. */
export const toastStore = createStore<{ toast?: ToastMessage }>(() => ({}));

export function showToast(kind: ToastKind, text: string): void {
  toastStore.setState({ toast: { kind, text } });
}
