import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { LinkRow } from '@/components/ui/LinkRow';
import { ListCard } from '@/components/ui/ListCard';
import { useClearHistory } from '@/hooks/useClearHistory';
import { useFileTransfers } from '@/hooks/useFileTransfers';

export const DataSection = (): ReactNode => {
  const { t } = useTranslation();
  const { shareBackup, pickImportFile } = useFileTransfers();
  const clearHistory = useClearHistory();
  return (
    <Section title={t('settings.dataSection')}>
      <ListCard>
        <LinkRow
          icon="share-outline"
          title={t('settings.backUp')}
          detail={t('settings.backUpHint')}
          onPress={shareBackup}
        />
        <LinkRow
          icon="download-outline"
          title={t('settings.restore')}
          detail={t('settings.restoreHint')}
          onPress={pickImportFile}
        />
        <LinkRow
          icon="trash-outline"
          title={t('history.clear')}
          titleTone="errorText"
          onPress={clearHistory}
        />
      </ListCard>
    </Section>
  );
};
