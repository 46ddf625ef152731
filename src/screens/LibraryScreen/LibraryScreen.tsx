import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { SearchHeader } from '@/components/layout/SearchHeader';
import { usePageListProps } from '@/components/layout/usePageScrollProps';
import { useExclusiveAction } from '@/components/ui/useExclusiveAction';
import { searchTimers, sortTimers } from '@/core/timer/timerList';
import type { Timer } from '@/core/timer/timerSchema';
import { useTimers, useTimersQuery } from '@/data/timerQueries';
import { useRunLauncher } from '@/hooks/useRunLauncher';
import { useStackNavigation } from '@/navigation/routes';

import { EmptyLibrary } from './components/EmptyLibrary';
import { InterruptedRunDialog } from './components/InterruptedRunDialog';
import { LibraryHeader } from './components/LibraryHeader';
import { SelectionFooter } from './components/SelectionFooter';
import { SelectionHeader } from './components/SelectionHeader';
import { TemplateGrid } from './components/TemplateGrid';
import { TimerCard } from './components/TimerCard';
import { TimerListHeader } from './components/TimerListHeader';
import { TimerMenu } from './components/TimerMenu';
import { useTimerSelection } from './hooks/useTimerSelection';
import { styles } from './styles';

/** The number of cards that fill a tall phone. */
const INITIAL_CARD_COUNT = 6;

export const LibraryScreen = (): ReactNode => {
  const { t } = useTranslation();
  const pageListProps = usePageListProps();
  const navigation = useStackNavigation();
  const timers = useTimers();
  const { isPending } = useTimersQuery();
  const startTimer = useExclusiveAction(useRunLauncher().startTimer);
  const [query, setQuery] = useState<string | null>(null);
  const [menuTimer, setMenuTimer] = useState<Timer | null>(null);

  const visibleTimers = useMemo(
    () => sortTimers(searchTimers(timers, query ?? '')),
    [timers, query],
  );
  const selection = useTimerSelection(visibleTimers);
  const isBrowsing = query === null && !selection.isActive;
  // Below a long list, the templates render only once the user scrolls near them.
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const isEndNear = hasReachedEnd || timers.length <= INITIAL_CARD_COUNT;
  const areTemplatesVisible = isBrowsing && isEndNear && !isPending;

  const openSummary = useCallback(
    (timer: Timer) => navigation.navigate('Summary', { timerId: timer.id }),
    [navigation],
  );

  const renderHeader = (): ReactNode => {
    if (selection.isActive) return <SelectionHeader selection={selection} />;
    if (query === null) return <LibraryHeader />;
    return (
      <SearchHeader
        label={t('library.search')}
        placeholder={t('library.searchPlaceholder')}
        query={query}
        onChangeQuery={setQuery}
      />
    );
  };

  return (
    <Screen
      header={renderHeader()}
      footer={selection.isActive && <SelectionFooter selection={selection} />}
      hasOwnList
    >
      <FlatList
        data={visibleTimers}
        renderItem={({ item: timer }) => (
          <TimerCard
            timer={timer}
            isSelected={selection.isActive ? selection.timers.includes(timer) : undefined}
            onPress={selection.isActive ? selection.toggleTimer : openSummary}
            onLongPress={selection.isActive ? selection.toggleTimer : setMenuTimer}
            onStart={startTimer}
          />
        )}
        ListHeaderComponent={isBrowsing ? <TimerListHeader onSearch={() => setQuery('')} /> : null}
        ListEmptyComponent={<EmptyLibrary isSearching={query !== null} />}
        onEndReached={() => setHasReachedEnd(timers.length > 0)}
        onEndReachedThreshold={1}
        ListFooterComponent={areTemplatesVisible ? TemplateGrid : null}
        ListFooterComponentStyle={styles.templates}
        initialNumToRender={INITIAL_CARD_COUNT}
        {...pageListProps}
      />
      <TimerMenu
        timer={menuTimer}
        onSelect={selection.toggleTimer}
        onClose={() => setMenuTimer(null)}
      />
      <InterruptedRunDialog />
    </Screen>
  );
};
