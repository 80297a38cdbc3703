import type { ShareSheet, TextFile } from '@/services/shareSheet';

export interface FakeShareSheet extends ShareSheet {
  sharedPdfs: { fileUri: string; fileName: string }[];
  sharedVideos: { fileUri: string; fileName: string | undefined }[];
  sharedTextFiles: TextFile[];
  sharedTexts: string[];
  shouldFail: boolean;
}

export function createFakeShareSheet(): FakeShareSheet {
  async function recordShare<Item>(sharedItems: Item[], item: Item): Promise<void> {
    if (shareSheet.shouldFail) throw new Error('Injected share failure');
    sharedItems.push(item);
  }

  const shareSheet: FakeShareSheet = {
    sharedPdfs: [],
    sharedVideos: [],
    sharedTextFiles: [],
    sharedTexts: [],
    shouldFail: false,
    sharePdf: (pdf) => recordShare(shareSheet.sharedPdfs, pdf),
    shareVideo: (video) => recordShare(shareSheet.sharedVideos, video),
    shareTextFile: (file) => recordShare(shareSheet.sharedTextFiles, file),
    shareText: (text) => recordShare(shareSheet.sharedTexts, text),
  };
  return shareSheet;
}
