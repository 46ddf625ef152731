import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { useClearHistory } from '@/hooks/useClearHistory';

export const ClearHistoryButton = (): ReactNode => {
  const { t } = useTranslation();
  const clearHistory = useClearHistory();
  return (
    <CapsuleButton variant="secondaryDanger" label={t('history.clear')} onPress={clearHistory} />
  );
};
