import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Column } from '@/components/layout/Stack';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { Notice } from '@/components/ui/Notice';
import { draftRequestSchema } from '@/core/draft/draftRequest';
import type { Draft } from '@/core/draft/repairDraft';
import { useDraftRequest } from '@/data/useDraftRequest';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { useTimerFactory } from '@/hooks/useTimerFactory';
import type { DraftClient } from '@/services/draftClient';

import { useIsOnline } from '../useIsOnline';
import { DescriptionField } from './DescriptionField';
import { ExampleList } from './ExampleList';

export const DescribeForm = ({ draftClient }: { draftClient: DraftClient }): ReactNode => {
  const { t } = useTranslation();
  const { openEditor, openBlankEditor } = useOpenEditor();
  const { createFromDefinition } = useTimerFactory();
  const isOnline = useIsOnline();
  const [description, setDescription] = useState('');
  const exampleTexts = Object.values(t('describe.examples', { returnObjects: true }));
  const hasOwnText = !['', ...exampleTexts].includes(description.trim());
  // Saving the draft removes this screen from below the Editor, which must not ask.
  useDiscardGuard(useIsFocused() && hasOwnText);

  const openDraft = ({ definition, wasAdjusted }: Draft): void => {
    const name = definition.name || t('create.title');
    const timer = createFromDefinition({ ...definition, name }, 'ai');
    openEditor(timer, wasAdjusted ? 'adjustedDraft' : 'draft');
  };
  const { isPending, failure, requestDraft, cancelRequest } = useDraftRequest(
    draftClient,
    openDraft,
  );

  const generateDraft = (): void => {
    Keyboard.dismiss();
    requestDraft(description.trim());
  };

  return (
    <Screen
      header={<ScreenHeader title={t('create.describe')} />}
      footer={
        <CapsuleButton
          icon="sparkles"
          label={t('describe.generate')}
          disabled={
            isPending || !isOnline || !draftRequestSchema.safeParse({ description }).success
          }
          onPress={generateDraft}
        />
      }
    >
      <Column gap="md">
        <DescriptionField
          description={description}
          isEditable={!isPending}
          onChange={setDescription}
        />
        {failure && (
          <Notice
            variant="error"
            title={t('describe.failed')}
            message={t(`describe.causes.${failure}`)}
          />
        )}
        {!isOnline && !isPending && (
          <Notice variant="neutral" icon="cloud-offline-outline" title={t('describe.offline')}>
            <CapsuleButton
              variant="secondary"
              icon="construct"
              label={t('create.manual')}
              onPress={openBlankEditor}
            />
          </Notice>
        )}
      </Column>
      {isPending ? (
        <Column>
          <LoadingIndicator label={t('describe.generating')} />
          <CapsuleButton variant="secondary" label={t('common.cancel')} onPress={cancelRequest} />
        </Column>
      ) : (
        <ExampleList hasOwnText={hasOwnText} onSelect={setDescription} />
      )}
    </Screen>
  );
};
