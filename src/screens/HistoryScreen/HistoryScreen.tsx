import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SearchHeader } from '@/components/layout/SearchHeader';
import { usePageListProps } from '@/components/layout/usePageScrollProps';
import { CardSegment } from '@/components/ui/CardSegment';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { useTodayStartMs } from '@/hooks/useTodayStartMs';
import { formatDay } from '@/i18n/formatDate';

import { ClearHistoryButton } from './components/ClearHistoryButton';
import { EmptyHistory } from './components/EmptyHistory';
import { SessionRow } from './components/SessionRow';
import { WeekCard } from './components/WeekCard';
import { useSessionDays } from './hooks/useSessionDays';
import { styles } from './styles';

export const HistoryScreen = (): ReactNode => {
  const { t, i18n } = useTranslation();
  const pageListProps = usePageListProps();
  const todayStartMs = useTodayStartMs();
  const [query, setQuery] = useState<string | null>(null);
  const { sessions, days, status, loadMore, retryLoad } = useSessionDays(query ?? '');
  const isOverviewVisible = query === null && days.length > 0;

  const searchButton = (
    <IconButton
      icon="search"
      accessibilityLabel={t('history.search')}
      onPress={() => setQuery('')}
    />
  );

  return (
    <Screen
      header={
        query === null ? (
          <ScreenHeader
            navigationButton="menu"
            title={t('history.title')}
            action={isOverviewVisible && searchButton}
          />
        ) : (
          <SearchHeader
            label={t('history.search')}
            placeholder={t('history.searchPlaceholder')}
            query={query}
            onChangeQuery={setQuery}
          />
        )
      }
      hasOwnList
    >
      <SectionList
        sections={days.map((day) => ({ ...day, key: String(day.dayStartMs), data: day.sessions }))}
        renderSectionHeader={({ section }) => (
          <Typography variant="heading" role="heading" style={styles.dayTitle}>
            {formatDay(i18n, section.dayStartMs, todayStartMs)}
          </Typography>
        )}
        renderItem={({ item: session, index, section }) => (
          <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
            <SessionRow session={session} />
          </CardSegment>
        )}
        ListHeaderComponent={
          isOverviewVisible ? <WeekCard sessions={sessions} todayStartMs={todayStartMs} /> : null
        }
        ListEmptyComponent={
          <EmptyHistory status={status} isSearching={query !== null} onRetry={retryLoad} />
        }
        ListFooterComponent={isOverviewVisible && status === 'complete' ? ClearHistoryButton : null}
        ListFooterComponentStyle={styles.footer}
        stickySectionHeadersEnabled={false}
        onEndReached={loadMore}
        {...pageListProps}
      />
    </Screen>
  );
};
