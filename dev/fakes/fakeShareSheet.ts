import type { ShareSheet } from '@/services/shareSheet';

import type { PreviewContext } from '../previewContext';

import { createElement, showShareDialog } from './shareDialog';

function createDownloadLink(href: string, fileName: string): HTMLElement {
  return createElement('a', { textContent: 'Download', href, download: fileName }, 'download-shared-file');
}

/** Shows what a phone would pass to its share sheet. `?fail=share` fails every share. */
export function createFakeShareSheet({ parameters }: PreviewContext): ShareSheet {
  async function showSharedItem(title: string, content: HTMLElement, action?: HTMLElement): Promise<void> {
    if (parameters.failures.has('share')) throw new Error(`Injected share failure for ${title}`);
    await showShareDialog(title, content, action);
  }

  return {
    sharePdf({ fileUri, fileName }) {
      const frame = createElement('iframe', { src: fileUri, title: fileName });
      const printButton = createElement('button', {
        textContent: 'Print',
        onclick: () => frame.contentWindow?.print(),
      });
      return showSharedItem(fileName, frame, printButton).finally(() => URL.revokeObjectURL(fileUri));
    },

    shareVideo({ fileUri, fileName = 'video.mp4' }) {
      const video = createElement('video', { src: fileUri, controls: true });
      return showSharedItem(fileName, video, createDownloadLink(fileUri, fileName));
    },

    shareTextFile({ fileName, mimeType, content }) {
      const fileUrl = URL.createObjectURL(new Blob([content], { type: mimeType }));
      const text = createElement('pre', { textContent: content });
      return showSharedItem(fileName, text, createDownloadLink(fileUrl, fileName)).finally(() =>
        URL.revokeObjectURL(fileUrl),
      );
    },

    shareText: (text) => showSharedItem('Plain text', createElement('pre', { textContent: text })),
  };
}
