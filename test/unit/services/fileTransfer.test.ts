import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileTransfer } from '@/services/fileTransfer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'UE5H' }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => ({
    uri: segments.join('/'),
    size: 42,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));

const getLastFile = () => File.mock.results.at(-1).value;

it('shares JSON from a cache file', async () => {
  await fileTransfer.shareJson('rondo.json', '{}');

  expect(getLastFile().write).toHaveBeenCalledWith('{}', { encoding: 'utf8' });
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/rondo.json', {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

it('shares a captured view from a cache file', async () => {
  await fileTransfer.shareViewImage('rondo.png', { current: null });

  expect(getLastFile().write).toHaveBeenCalledWith('UE5H', { encoding: 'base64' });
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/rondo.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});

it('picks a file of any type and reports its size', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'backup', uri: 'file:///cache/1' }] });

  expect(await fileTransfer.pickFile()).toMatchObject({ fileName: 'backup', byteCount: 42 });
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: '*/*',
    copyToCacheDirectory: Platform.select({ ios: true, android: false }),
  });
});

it('resolves to null when the user cancels the picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await fileTransfer.pickFile()).toBeNull();
});
