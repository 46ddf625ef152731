import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditContext } from '@/core/editor/itemEdits';
import { getPresetLabels } from '@/i18n/formatTimer';
import { useServices } from '@/services/services';

export const useEditContext = (): EditContext => {
  const { t } = useTranslation();
  const { createId } = useServices();
  return useMemo(() => ({ createId, presetLabels: getPresetLabels(t) }), [createId, t]);
};
