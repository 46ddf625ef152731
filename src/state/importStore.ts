import { create } from 'zustand';

import type { PickedFile } from '@/services/fileTransfer';

export interface ImportRequest {
  /** Distinguishes two picks of files with the same name. */
  requestNumber: number;
  file: PickedFile;
}

/** Holds the file for the Import screen. It has a method, so it cannot be a route parameter. */
export const useImportRequest = create<ImportRequest | null>(() => null);

export const loadImportFile = (file: PickedFile): void => {
  useImportRequest.setState((request) => ({
    requestNumber: (request?.requestNumber ?? 0) + 1,
    file,
  }));
};
