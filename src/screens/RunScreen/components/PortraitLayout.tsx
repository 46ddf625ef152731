import type { ReactNode } from 'react';

import { layoutStyles } from '@/components/layout/layoutStyles';
import { Column, Row } from '@/components/layout/Stack';

import { useRunDisplay } from '../RunDisplayContext';
import { styles } from '../styles';
import { LockButton, MuteButton } from './HeaderButtons';
import { LockableControls } from './LockableControls';
import { MeasuredArea } from './MeasuredArea';
import { NextStepPanel } from './NextStepPanel';
import { ProgressBar } from './ProgressBar';
import { ProgressText, TotalRemaining } from './ProgressFigures';
import { RunText } from './RunText';
import { StepDial } from './StepDial';
import { BackButton, PauseButton, RestartButton, SkipButton, StopButton } from './TransportButtons';

export const PortraitLayout = (): ReactNode => {
  const { run, isCompact } = useRunDisplay();
  return (
    <Column isFlexible gap={isCompact ? 'sm' : 'xxl'}>
      <Column gap={isCompact ? 'xs' : 'sm'}>
        <Row gap="sm" style={styles.portraitHeader}>
          <LockButton />
          <RunText variant="bodyStrong" isCentered style={layoutStyles.flexible}>
            {run.timer.name}
          </RunText>
          <MuteButton />
        </Row>
        <Row gap="sm" style={styles.baselineRow}>
          <ProgressText />
          <TotalRemaining />
        </Row>
        <ProgressBar />
      </Column>
      <MeasuredArea
        renderContent={({ width, height }) => <StepDial width={width} height={height} />}
      />
      <NextStepPanel />
      <LockableControls>
        <Row style={styles.transportRow}>
          <StopButton />
          <BackButton />
          <PauseButton />
          <SkipButton />
          <RestartButton />
        </Row>
      </LockableControls>
    </Column>
  );
};
