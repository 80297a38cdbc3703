import type { ShareSheet } from '@/services/shareSheet';

export function createDeviceShareSheet(): ShareSheet {
  return {};
}
