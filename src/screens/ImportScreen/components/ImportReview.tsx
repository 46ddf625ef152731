import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Column } from '@/components/layout/Stack';
import { useToast } from '@/components/modals/ToastProvider';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { ListCard } from '@/components/ui/ListCard';
import { SaveFailureNotice } from '@/components/ui/SaveFailureNotice';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Typography } from '@/components/ui/Typography';
import { useApplyImport } from '@/data/transferQueries';
import { returnToLibrary, useStackNavigation } from '@/navigation/routes';
import type { ImportPreview } from '@/storage/transferRepository';

import { InvalidEntryList } from './InvalidEntryList';
import { NewTimerList } from './NewTimerList';

interface ImportReviewProps {
  fileName: string;
  preview: ImportPreview;
}

/** Shows what a valid file would add. Nothing is written until the user taps Import. */
export const ImportReview = ({ fileName, preview }: ImportReviewProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { mutate: applyImport, error, isPending } = useApplyImport();
  const [shouldApplySettings, setShouldApplySettings] = useState(false);

  const { content, newTimers, newSessionCount } = preview;
  const newEntryCount = newTimers.length + newSessionCount;
  const storedEntryCount = content.timers.length + content.sessions.length - newEntryCount;

  const importContent = (): void => {
    const onSuccess = (): void => {
      showToast({ title: t('transfer.imported') });
      navigation.dispatch(returnToLibrary());
    };
    applyImport(
      { ...content, settings: shouldApplySettings ? content.settings : null },
      { onSuccess },
    );
  };

  return (
    <Screen
      header={<ScreenHeader title={t('transfer.title')} />}
      footer={
        <>
          <SaveFailureNotice error={error} />
          <CapsuleButton
            icon="download-outline"
            label={t('transfer.import')}
            disabled={isPending || (newEntryCount === 0 && !shouldApplySettings)}
            onPress={importContent}
          />
        </>
      }
    >
      <Column gap="md">
        <Card tab={{ icon: 'document-outline', label: t('transfer.found') }}>
          <Typography variant="heading">{fileName}</Typography>
          <StatisticRow
            statistics={[
              { label: t('transfer.newTimers'), value: String(newTimers.length) },
              { label: t('transfer.newSessions'), value: String(newSessionCount) },
              { label: t('transfer.alreadyHere'), value: String(storedEntryCount) },
            ]}
          />
        </Card>
        <Footnote
          icon="shield-checkmark-outline"
          text={t(newEntryCount > 0 ? 'transfer.neverReplaces' : 'transfer.nothingNew')}
        />
      </Column>
      {content.settings && (
        <ListCard>
          <SwitchRow
            title={t('transfer.applySettings')}
            detail={t('transfer.applySettingsHint')}
            isOn={shouldApplySettings}
            onChange={setShouldApplySettings}
          />
        </ListCard>
      )}
      <InvalidEntryList content={content} />
      <NewTimerList timers={newTimers} />
    </Screen>
  );
};
