import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { StateMessage } from '@/components/ui/StateMessage';

export const CrashScreen = ({ resetErrorBoundary }: FallbackProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateMessage title={t('crash.title')} message={t('crash.message')}>
        <CapsuleButton label={t('common.backToLibrary')} onPress={resetErrorBoundary} />
      </StateMessage>
    </Screen>
  );
};
