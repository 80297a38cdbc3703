import type { FilePicker } from '@/services/filePicker';

export interface FakeFilePicker extends FilePicker {
  /** What the user picks next. Null cancels. */
  file: { name: string; bytes: Uint8Array } | null;
  shouldFailRead: boolean;
  /** Copies that were made and not deleted. */
  copyCount: number;
}

export function createFakeFilePicker(): FakeFilePicker {
  const picker: FakeFilePicker = {
    file: null,
    shouldFailRead: false,
    copyCount: 0,
    async pickTextFile() {
      if (!picker.file) return null;
      const { name, bytes } = picker.file;
      picker.copyCount += 1;
      return {
        name,
        sizeBytes: bytes.length,
        async readBytes() {
          if (picker.shouldFailRead) throw new Error(`Injected read failure for file ${name}`);
          return bytes;
        },
        deleteCopy() {
          picker.copyCount -= 1;
        },
      };
    },
  };
  return picker;
}
