import type { FakeVideoFiles } from './fakes/fakeVideoFiles';
import type { PreviewParameters } from './previewParameters';

/** What the preview's fakes share. */
export interface PreviewContext {
  parameters: PreviewParameters;
  videoFiles: FakeVideoFiles;
}
