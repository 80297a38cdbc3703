import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createDeviceServices } from '@/device/deviceServices';

import { createBundledClipCamera } from './bundledClipCamera';

const services = { ...createDeviceServices(), camera: createBundledClipCamera(process.env.EXPO_PUBLIC_CLIP) };

registerRootComponent(() => <App services={services} />);
