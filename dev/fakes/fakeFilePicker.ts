import type { FilePicker } from '@/services/filePicker';

import type { PreviewContext } from '../previewContext';

function showFileChooser(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.csv,.tsv,.txt,text/*';
    input.hidden = true;
    const finishChoosing = () => {
      input.remove();
      resolve(input.files?.[0]);
    };
    input.addEventListener('change', finishChoosing);
    input.addEventListener('cancel', finishChoosing);
    document.body.append(input);
    input.click();
  });
}

/** Uses the browser's file chooser. `?fail=pickFile` makes it reject. */
export function createFakeFilePicker({ parameters }: PreviewContext): FilePicker {
  return {
    async pickTextFile() {
      if (parameters.failures.has('pickFile')) throw new Error('Injected pickFile failure');
      const file = await showFileChooser();
      if (!file) return null;
      return {
        name: file.name,
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        deleteCopy: () => undefined,
      };
    },
  };
}
