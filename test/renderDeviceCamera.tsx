import { act, render } from '@testing-library/react-native';

import { createDeviceCamera } from '@/device/camera';
import type { CameraPreviewProps, CameraSession, CameraStatus } from '@/services/camera';

import { emitSessionEvent } from './fakes/nativeCamera';

/** Mounts the device camera's preview and lets its session be configured. The camera is not open yet. */
export async function renderDeviceCamera(initialProps: Partial<CameraPreviewProps> = {}) {
  const { Preview } = createDeviceCamera();
  const statuses: CameraStatus[] = [];
  const props = { fps: 60, isAudioEnabled: true, zoom: 1, ...initialProps } as const;
  const onStatusChange = (status: CameraStatus) => void statuses.push(status);
  const { rerender, unmount } = render(<Preview {...props} onStatusChange={onStatusChange} />);
  await act(async () => undefined);

  return {
    unmount,
    updateProps: (changes: Partial<CameraPreviewProps>) =>
      act(async () => rerender(<Preview {...props} {...changes} onStatusChange={onStatusChange} />)),
    emitEvent: (event: Parameters<typeof emitSessionEvent>[0]) => act(async () => emitSessionEvent(event)),
    getStatusKind: () => statuses.at(-1)?.kind,
    getSession(): CameraSession {
      const status = statuses.at(-1);
      if (status?.kind !== 'ready') throw new Error(`The camera status is ${status?.kind}, not ready`);
      return status.session;
    },
  };
}

export async function renderOpenDeviceCamera(initialProps?: Partial<CameraPreviewProps>) {
  const preview = await renderDeviceCamera(initialProps);
  await preview.emitEvent('started');
  return preview;
}
