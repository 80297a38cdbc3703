import type { CameraService } from './camera';
import type { FilePicker } from './filePicker';
import type { FrameImages } from './frameImages';
import type { KeyValueStore } from './keyValueStore';
import type { PdfPrinter } from './pdfPrinter';
import type { PhotoLibrary } from './photoLibrary';
import type { ShareSheet } from './shareSheet';
import type { SystemService } from './system';
import type { VideoFiles } from './videoFiles';
import type { VideoPlayerService } from './videoPlayer';

/** Everything that the phone provides. An entry point passes one implementation to `App`. */
export interface Services {
  camera: CameraService;
  videoPlayer: VideoPlayerService;
  frameImages: FrameImages;
  videoFiles: VideoFiles;
  keyValueStore: KeyValueStore;
  pdfPrinter: PdfPrinter;
  shareSheet: ShareSheet;
  photoLibrary: PhotoLibrary;
  filePicker: FilePicker;
  system: SystemService;
  /** Milliseconds since the Unix epoch. */
  getTimestampMs(): number;
  createId(): string;
}
