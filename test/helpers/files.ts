import { FILE_FORMAT, FILE_VERSION } from '@/core/transfer/exportFile';

/** `content` is text or bytes. */
export const buildPickedFile = (content) => {
  const bytes = new Uint8Array(Buffer.from(content));
  return { fileName: 'timers.json', byteCount: bytes.length, readBytes: async () => bytes };
};

export const buildFileText = (fields) =>
  JSON.stringify({ format: FILE_FORMAT, version: FILE_VERSION, timers: [], ...fields }, null, 2);
