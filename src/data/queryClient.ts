import { QueryClient } from '@tanstack/react-query';

import { createRequiredContext } from '@/createRequiredContext';
import type { Repositories } from '@/storage/repositories';

/** Without `networkMode: 'always'`, reads and writes of local storage would pause while offline. */
export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });

export const [RepositoriesContext, useRepositories] =
  createRequiredContext<Repositories>('RepositoriesContext');
