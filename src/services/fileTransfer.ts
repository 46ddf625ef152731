import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { RefObject } from 'react';
import { Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ImportSource } from '@/core/transfer/parseImportFile';

export interface PickedFile extends ImportSource {
  fileName: string;
}

export interface FileTransfer {
  /** Resolves to `null` if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  shareJson: (fileName: string, text: string) => Promise<void>;
  shareViewImage: (fileName: string, viewRef: RefObject<View | null>) => Promise<void>;
}

// Android shares only `file:` URLs.
const writeCacheFile = (fileName: string, content: string, encoding: 'utf8' | 'base64'): string => {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  return file.uri;
};

export const fileTransfer: FileTransfer = {
  pickFile: async () => {
    const { assets } = await getDocumentAsync({
      // The picker filters by MIME type, which mail and chat apps often get wrong for JSON.
      type: '*/*',
      // Android reads the `content:` URI in place. Its copy would be outside Expo Go's sandbox.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      fileName: asset.name,
      byteCount: asset.size ?? file.size,
      readBytes: () => file.bytes(),
    };
  },
  shareJson: async (fileName, text) => {
    const uri = writeCacheFile(fileName, text, 'utf8');
    await shareAsync(uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  shareViewImage: async (fileName, viewRef) => {
    const base64Image = await captureRef(viewRef, { format: 'png', result: 'base64' });
    const uri = writeCacheFile(fileName, base64Image, 'base64');
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
