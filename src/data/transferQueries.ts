import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { createSuccess, type Result } from '@/core/result';
import {
  type ImportContent,
  type ImportFailure,
  parseImportFile,
} from '@/core/transfer/parseImportFile';
import type { ImportRequest } from '@/state/importStore';
import type { ImportPreview } from '@/storage/transferRepository';

import { useRepositories } from './queryClient';
import { type StorageMutation, useStorageMutation } from './useStorageMutation';

/** The empty prefix matches every query. */
const ALL_QUERIES_KEY: string[] = [];

export const useImportPreviewQuery = ({
  requestNumber,
  file,
}: ImportRequest): UseQueryResult<Result<ImportPreview, ImportFailure>> => {
  const { transferRepository } = useRepositories();
  return useQuery({
    queryKey: ['importPreview', requestNumber],
    queryFn: async () => {
      const content = await parseImportFile(file);
      if (!content.isOk) return content;
      return createSuccess(await transferRepository.previewImport(content.value));
    },
    staleTime: 'static',
    gcTime: 0,
  });
};

export const useApplyImport = (): StorageMutation<ImportContent> =>
  useStorageMutation({
    queryKey: ALL_QUERIES_KEY,
    writeValue: useRepositories().transferRepository.applyImport,
    shouldReportFailure: false,
  });
