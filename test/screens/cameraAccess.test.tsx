import { act, screen } from '@testing-library/react-native';

import { buildDraftRace } from '../builders';
import { readStoredRace } from '../renderApp';
import { createDraftServices, renderCamera } from '../renderCamera';
import { createSeededServices } from '../testServices';

const getRecordButton = () => screen.getByRole('button', { name: 'Record' });

describe('permissions', () => {
  async function createFirstUseServices() {
    const services = await createDraftServices();
    services.camera.permissions = { camera: 'requestable', microphone: 'requestable' };
    return services;
  }

  it('asks for the camera, then the microphone', async () => {
    const services = await createFirstUseServices();

    await renderCamera(services);

    expect(services.camera.promptedPermissions).toEqual(['camera', 'microphone']);
    expect(getRecordButton()).toBeEnabled();
  });

  it('explains the prompt while it is open', async () => {
    const services = await createFirstUseServices();
    services.camera.requestPermission = () => new Promise(() => undefined);

    await renderCamera(services);

    expect(screen.getByText('Allow the camera')).toBeOnTheScreen();
  });

  it('prompts no further after a refusal that Android would let it repeat', async () => {
    const services = await createFirstUseServices();
    services.camera.promptAnswers.camera = 'requestable';
    const { emitAppState } = await renderCamera(services);

    await emitAppState('active');

    expect(services.camera.promptedPermissions).toEqual(['camera']);
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  it.each(['camera', 'microphone'] as const)(
    'opens the system settings when the %s is denied',
    async (permission) => {
      const services = await createDraftServices();
      services.camera.permissions[permission] = 'denied';
      const { pressButton } = await renderCamera(services);

      await pressButton('Open settings');

      expect(services.system.openSettingsCount).toBe(1);
    },
  );

  it('starts the camera on return when the permission was granted in the system settings', async () => {
    const services = await createDraftServices();
    services.camera.permissions.camera = 'denied';
    const { emitAppState } = await renderCamera(services);

    services.camera.permissions.camera = 'granted';
    await emitAppState('active');

    expect(getRecordButton()).toBeEnabled();
  });
});

describe('audio', () => {
  async function continueWithoutMicrophone() {
    const services = await createDraftServices();
    services.camera.permissions.microphone = 'requestable';
    services.camera.promptAnswers.microphone = 'requestable';
    const app = await renderCamera(services);
    await app.pressButton('Record without audio');
    return { services, ...app };
  }

  it('records without audio when only the microphone is denied', async () => {
    const { services, pressButton, pressStop } = await continueWithoutMicrophone();

    await pressButton('Record');
    expect(services.camera.previewProps?.isAudioEnabled).toBe(false);
    await pressStop();

    expect(await readStoredRace(services)).toMatchObject({ status: 'recorded' });
  });

  it('neither prompts nor explains again for the next heat', async () => {
    const { services } = await continueWithoutMicrophone();
    screen.unmount();

    await renderCamera(services);

    expect(services.camera.promptedPermissions).toEqual(['microphone']);
    expect(getRecordButton()).toBeEnabled();
  });

  it('uses the microphone as soon as it is granted', async () => {
    const { services, emitAppState } = await continueWithoutMicrophone();

    services.camera.permissions.microphone = 'granted';
    await emitAppState('active');

    expect(services.camera.previewProps?.isAudioEnabled).toBe(true);
  });

  it('explains again when sound is turned on without the permission', async () => {
    const { pressButton } = await continueWithoutMicrophone();

    await pressButton('Turn sound on');

    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  });

  it('lets the race be recorded although the choice cannot be stored', async () => {
    const services = await createDraftServices();
    services.camera.permissions.microphone = 'denied';
    services.keyValueStore.shouldFailWrite = (key) => key === 'settings';
    const { pressButton } = await renderCamera(services);

    await pressButton('Record without audio');

    expect(getRecordButton()).toBeEnabled();
  });

  it('keeps sound off for the next heat', async () => {
    const services = await createDraftServices();
    const { pressButton } = await renderCamera(services);
    await pressButton('Turn sound off');
    screen.unmount();

    await renderCamera(services);

    expect(services.camera.previewProps?.isAudioEnabled).toBe(false);
  });
});

describe('the camera', () => {
  it('is reported as missing, without a prompt', async () => {
    const services = await createDraftServices();
    services.camera.supportedRates = [];
    services.camera.permissions.camera = 'requestable';

    await renderCamera(services);

    expect(screen.getByText('No camera found')).toBeOnTheScreen();
    expect(services.camera.promptedPermissions).toEqual([]);
  });

  it('can be restarted after a failure', async () => {
    const services = await createDraftServices();
    const { pressButton } = await renderCamera(services);
    act(() => services.camera.emitStatus({ kind: 'failed' }));

    await pressButton('Retry');

    expect(getRecordButton()).toBeEnabled();
  });

  it('cannot record while a call holds it', async () => {
    const services = await createDraftServices();
    await renderCamera(services);

    act(() => services.camera.emitStatus({ kind: 'interrupted' }));

    expect(screen.getByText(/A call or another app/)).toBeOnTheScreen();
    expect(getRecordButton()).toBeDisabled();
  });

  it('falls back to its highest rate, and says so', async () => {
    const services = await createSeededServices({ races: [buildDraftRace({ requestedFps: 240 })] });
    services.camera.supportedRates = [30, 60];

    await renderCamera(services);

    expect(services.camera.previewProps?.fps).toBe(60);
    expect(screen.getByText('This camera cannot record 240 fps. It will record 60 fps.')).toBeOnTheScreen();
  });
});

describe('storage', () => {
  async function renderWithFreeBytes(freeBytes: number | null) {
    const services = await createDraftServices();
    services.videoFiles.freeBytes = freeBytes;
    return { services, ...(await renderCamera(services)) };
  }

  it.each([
    [10.1e9, '60 fps · 40 min of space'],
    [200e6, '60 fps · <1 min of space'],
    [null, '60 fps'],
  ])('shows %s free bytes as "%s"', async (freeBytes, expected) => {
    await renderWithFreeBytes(freeBytes);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('warns under 500 MB, and still allows recording', async () => {
    await renderWithFreeBytes(499e6);

    expect(screen.getByText(/Storage is low: 499 MB left/)).toBeOnTheScreen();
    expect(getRecordButton()).toBeEnabled();
  });

  it('allows recording again once the user has freed a full disk', async () => {
    const { services, emitAppState } = await renderWithFreeBytes(50e6);
    expect(getRecordButton()).toBeDisabled();

    services.videoFiles.freeBytes = 2e9;
    await emitAppState('active');

    expect(getRecordButton()).toBeEnabled();
  });
});
