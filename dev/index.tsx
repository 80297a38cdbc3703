import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { App } from '@/App';

import { parsePreviewParameters } from './previewParameters';
import { createPreviewServices } from './previewServices';

const servicesPromise = createPreviewServices(parsePreviewParameters(window.location.search));

function PreviewApp() {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <PreviewApp />
  </Suspense>
));
