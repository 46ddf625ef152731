import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { StateMessage } from '@/components/ui/StateMessage';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { useServices } from '@/services/services';

import { DescribeForm } from './components/DescribeForm';

export const DescribeScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { draftClient } = useServices();
  const { openBlankEditor } = useOpenEditor();
  if (draftClient) return <DescribeForm draftClient={draftClient} />;

  return (
    <Screen header={<ScreenHeader title={t('create.describe')} />}>
      <StateMessage
        icon="sparkles"
        title={t('describe.unavailableTitle')}
        message={t('describe.unavailableMessage')}
      >
        <CapsuleButton icon="construct" label={t('create.manual')} onPress={openBlankEditor} />
      </StateMessage>
    </Screen>
  );
};
