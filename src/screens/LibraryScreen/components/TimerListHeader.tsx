import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { IconButton } from '@/components/ui/IconButton';
import { useTimers } from '@/data/timerQueries';

import { styles } from '../styles';
import { QuickTimerTile } from './QuickTimerTile';
import { UnreadableDataNotice } from './UnreadableDataNotice';

export const TimerListHeader = ({ onSearch }: { onSearch: () => void }): ReactNode => {
  const { t } = useTranslation();
  const hasTimers = useTimers().length > 0;
  return (
    <>
      <UnreadableDataNotice />
      {hasTimers && (
        <Column gap="xl" style={styles.listItem}>
          <QuickTimerTile />
          <Section
            title={t('library.myTimers')}
            action={
              <IconButton
                icon="search"
                iconSize={22}
                tone="mutedText"
                accessibilityLabel={t('library.search')}
                onPress={onSearch}
                style={styles.searchButton}
              />
            }
          />
        </Column>
      )}
    </>
  );
};
