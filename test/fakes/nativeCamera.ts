import { useEffect } from 'react';
import { Platform } from 'react-native';
import type {
  Constraint,
  FocusOptions,
  PermissionStatus,
  RecorderSettings,
  Size,
  VideoOutputOptions,
} from 'react-native-vision-camera';

import { createNativeRecorder, type NativeRecorder } from './nativeCameraRecorder';

// Stands in for the Swift and Kotlin halves of react-native-vision-camera 5.2.3, by `Platform.OS`, so that tests
// run the library's own TypeScript. It is passed to `jest.mock('react-native-nitro-modules')`.

type SessionEvent = 'started' | 'stopped' | 'error' | 'interruptionStarted' | 'interruptionEnded';

interface NativeOutput {
  options?: VideoOutputOptions;
  outputOrientation?: string;
  currentResolution?: Size;
}

interface Connection {
  outputs: { output: NativeOutput }[];
  constraints: Constraint[];
  onSessionConfigSelected(config: { selectedFPS: number }): void;
}

interface NativeCameraState {
  hasDevice: boolean;
  maxFps: number;
  /** What the video output reports once it is configured. */
  videoResolution: Size | undefined;
  permissions: { camera: PermissionStatus; microphone: PermissionStatus };
  /** Configuring a session waits for this. */
  configurationGate: Promise<void>;
  connection?: Connection;
  isOpen: boolean;
  zoom: number;
  orientationSource?: string;
  focusRequests: { point: unknown; options: FocusOptions }[];
  recorders: NativeRecorder[];
  listeners: Map<SessionEvent, (error: Error) => void>;
}

function createState(): NativeCameraState {
  return {
    hasDevice: true,
    maxFps: 240,
    videoResolution: { width: 1920, height: 1080 },
    permissions: { camera: 'authorized', microphone: 'authorized' },
    configurationGate: Promise.resolve(),
    connection: undefined,
    isOpen: false,
    zoom: 1,
    orientationSource: undefined,
    focusRequests: [],
    recorders: [],
    listeners: new Map(),
  };
}

export const nativeCamera = createState();

export function resetNativeCamera(): void {
  Object.assign(nativeCamera, createState());
}

export function emitSessionEvent(event: SessionEvent): void {
  if (event === 'started' || event === 'stopped') nativeCamera.isOpen = event === 'started';
  // CameraX resets the zoom when the camera closes.
  if (event === 'stopped' && Platform.OS === 'android') nativeCamera.zoom = 1;
  nativeCamera.listeners.get(event)?.(new Error(`Session event ${event}`));
}

const MAX_ZOOM = 4;
const INERT_SUBSCRIPTION = { remove: () => undefined };

function createController() {
  return {
    maxZoom: MAX_ZOOM,
    async setZoom(zoom: number) {
      if (zoom < 1 || zoom > MAX_ZOOM) throw new Error('`zoom` is out of range!');
      if (Platform.OS === 'android' && !nativeCamera.isOpen) throw new Error('Camera is not active.');
      nativeCamera.zoom = zoom;
    },
    async focusTo(point: unknown, options: FocusOptions) {
      nativeCamera.focusRequests.push({ point, options });
    },
    dispose: () => undefined,
  };
}

async function configureSession([connection]: Connection[]) {
  await nativeCamera.configurationGate;
  nativeCamera.connection = connection;
  if (!connection) return [];
  if (!nativeCamera.hasDevice) throw new Error('No default Camera found!');
  const [requestedFps = 30] = connection.constraints.flatMap((item) => ('fps' in item ? item.fps : []));
  connection.onSessionConfigSelected({ selectedFPS: Math.min(requestedFps, nativeCamera.maxFps) });
  // Android's preview use case defaults to 4:3, whatever the video's aspect ratio is.
  const previewResolution = { width: Platform.OS === 'android' ? 1440 : 1920, height: 1080 };
  for (const { output } of connection.outputs) {
    output.currentResolution = output.options ? nativeCamera.videoResolution : previewResolution;
  }
  return [createController()];
}

function createSubscriber(event: SessionEvent) {
  return (listener: (error: Error) => void) => {
    nativeCamera.listeners.set(event, listener);
    return { remove: () => nativeCamera.listeners.delete(event) };
  };
}

async function requestPermission(permission: 'camera' | 'microphone'): Promise<boolean> {
  nativeCamera.permissions[permission] = 'authorized';
  return true;
}

const cameraFactory = {
  get cameraPermissionStatus() {
    return nativeCamera.permissions.camera;
  },
  get microphonePermissionStatus() {
    return nativeCamera.permissions.microphone;
  },
  requestCameraPermission: () => requestPermission('camera'),
  requestMicrophonePermission: () => requestPermission('microphone'),
  createDeviceFactory: async () => ({
    cameraDevices: [],
    addOnCameraDevicesChangedListener: () => INERT_SUBSCRIPTION,
    getDefaultCamera: (position: string) =>
      nativeCamera.hasDevice && position === 'back'
        ? { supportsFPS: (fps: number) => fps <= nativeCamera.maxFps }
        : undefined,
  }),
  // The camera opens some time after `start` resolves, so tests emit `started` themselves.
  createCameraSession: async () => ({
    configure: configureSession,
    start: async () => undefined,
    stop: async () => {
      nativeCamera.isOpen = false;
    },
    dispose: () => undefined,
    addOnStartedListener: createSubscriber('started'),
    addOnStoppedListener: createSubscriber('stopped'),
    addOnErrorListener: createSubscriber('error'),
    addOnInterruptionStartedListener: createSubscriber('interruptionStarted'),
    addOnInterruptionEndedListener: createSubscriber('interruptionEnded'),
  }),
  createPreviewOutput: (): NativeOutput => ({}),
  createVideoOutput: (options: VideoOutputOptions) => ({
    options,
    async createRecorder(settings: RecorderSettings) {
      const recorder = createNativeRecorder(settings);
      nativeCamera.recorders.push(recorder);
      return recorder;
    },
  }),
  createOrientationManager(source: string) {
    nativeCamera.orientationSource = source;
    return {
      currentOrientation: 'up',
      startOrientationUpdates: () => undefined,
      stopOrientationUpdates: () => undefined,
    };
  },
};

function NativeView({ hybridRef }: { hybridRef: { f(view: unknown): void } }) {
  useEffect(() => hybridRef.f({ createMeteringPoint: (x: number, y: number) => ({ x, y }) }), [hybridRef]);
  return null;
}

export const nitroModulesMock = {
  NitroModules: { createHybridObject: (name: string) => (name === 'CameraFactory' ? cameraFactory : {}) },
  getHostComponent: () => NativeView,
  callback: (f: unknown) => ({ f }),
};
