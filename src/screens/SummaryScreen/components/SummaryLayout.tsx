import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { usePageListProps } from '@/components/layout/usePageScrollProps';
import { RunControlSwitches } from '@/components/timers/RunControlSwitches';
import { TotalTimeCard } from '@/components/timers/TotalTimeCard';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CapsuleButton } from '@/components/ui/CapsuleButton';
import { CardSegment } from '@/components/ui/CardSegment';
import { useExclusiveAction } from '@/components/ui/useExclusiveAction';
import { listItemRows } from '@/core/timer/itemRows';
import type { RunControls, Timer } from '@/core/timer/timerSchema';
import { SPACING } from '@/theme/metrics';

import { GroupSummaryRow } from './GroupSummaryRow';
import { MuteSettingLink } from './MuteSettingLink';
import { StepSummaryRow } from './StepSummaryRow';

const INITIAL_ROW_COUNT = 5;

interface SummaryLayoutProps {
  timer: Timer;
  headerAction?: ReactNode;
  onChangeRunControls: (runControls: RunControls) => void;
  onEdit: () => void;
  onStart: () => Promise<void>;
}

export const SummaryLayout = ({
  timer,
  headerAction,
  onChangeRunControls,
  onEdit,
  onStart,
}: SummaryLayoutProps): ReactNode => {
  const { t } = useTranslation();
  const pageListProps = usePageListProps();
  const startOnce = useExclusiveAction(onStart);
  const rows = listItemRows(timer.items).filter(({ kind }) => kind !== 'groupFooter');

  return (
    <Screen
      header={<ScreenHeader title={timer.name} action={headerAction} />}
      footer={
        <ButtonRow>
          <CapsuleButton variant="secondary" label={t('common.edit')} onPress={onEdit} />
          <CapsuleButton icon="play" label={t('common.start')} onPress={startOnce} />
        </ButtonRow>
      }
      hasOwnList
    >
      <FlatList
        data={rows}
        renderItem={({ item: row, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            {row.kind === 'step' ? (
              <StepSummaryRow row={row} timer={timer} />
            ) : (
              <GroupSummaryRow group={row.group} />
            )}
          </CardSegment>
        )}
        ListHeaderComponent={
          <Column gap="xl" style={styles.overview}>
            <TotalTimeCard timer={timer} />
            <Section title={t('summary.runControls')}>
              <RunControlSwitches runControls={timer.runControls} onChange={onChangeRunControls} />
              <MuteSettingLink />
            </Section>
            <Section title={t('summary.stepsAndCues')} />
          </Column>
        }
        initialNumToRender={INITIAL_ROW_COUNT}
        {...pageListProps}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  overview: { marginBottom: SPACING.md },
});
