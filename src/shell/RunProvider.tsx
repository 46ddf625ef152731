import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useContext, useEffect, useState } from 'react';
import { I18nContext } from 'react-i18next';

import { getCachedSettings } from '@/data/settingsQueries';
import { useServices } from '@/services/services';
import { createRunRuntime, RunControllerContext } from '@/state/run/runRuntime';

export const RunProvider = ({ children }: { children: ReactNode }): ReactNode => {
  const services = useServices();
  const queryClient = useQueryClient();
  // useTranslation returns a copy whose `language` does not follow later changes.
  const { i18n } = useContext(I18nContext);
  const [runtime] = useState(() =>
    createRunRuntime({ services, i18n, getSettings: () => getCachedSettings(queryClient) }),
  );

  useEffect(() => runtime.connectRuntime(), [runtime]);

  return <RunControllerContext value={runtime.controller}>{children}</RunControllerContext>;
};
