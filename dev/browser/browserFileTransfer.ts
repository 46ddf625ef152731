import { captureRef } from 'react-native-view-shot';

import type { FileTransfer } from '@/services/fileTransfer';

const downloadUrl = (fileName: string, url: string): void => {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
};

const promptForFile = (): Promise<File | undefined> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });

/** Downloads what a phone would share. */
export const browserFileTransfer: FileTransfer = {
  pickFile: async () => {
    const file = await promptForFile();
    if (!file) return null;
    return {
      fileName: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
  shareJson: (fileName, text) => {
    downloadUrl(fileName, URL.createObjectURL(new Blob([text], { type: 'application/json' })));
    return Promise.resolve();
  },
  shareViewImage: async (fileName, viewRef) => {
    downloadUrl(fileName, await captureRef(viewRef, { format: 'png', result: 'data-uri' }));
  },
};
