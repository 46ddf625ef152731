import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layoutStyles } from '@/components/layout/layoutStyles';
import { Column, Row } from '@/components/layout/Stack';
import { getCurrentStep } from '@/core/run/runPosition';
import { formatStepName } from '@/i18n/formatTimer';

import { useRunDisplay } from '../RunDisplayContext';
import { styles } from '../styles';
import { AdjustmentButtons } from './AdjustmentButtons';
import { LockButton, MuteButton } from './HeaderButtons';
import { LockableControls } from './LockableControls';
import { MeasuredArea } from './MeasuredArea';
import { NextStepPanel } from './NextStepPanel';
import { PausedBadge } from './PausedBadge';
import { ProgressBar } from './ProgressBar';
import { ProgressText, TotalRemaining } from './ProgressFigures';
import { RunText } from './RunText';
import { StepTime } from './StepTime';
import { BackButton, PauseButton, RestartButton, SkipButton, StopButton } from './TransportButtons';

/** Digits are 70% as tall as their font size, so the font can exceed the area's height. */
const FONT_SIZE_PER_HEIGHT = 1.12;

export const LandscapeLayout = (): ReactNode => {
  const { t } = useTranslation();
  const { run, isCompact } = useRunDisplay();
  return (
    <View style={styles.landscape}>
      <Column isFlexible>
        <Row gap="md" style={styles.baselineRow}>
          <RunText displaySize={isCompact ? 36 : 52} role="heading" style={layoutStyles.flexible}>
            {formatStepName(t, getCurrentStep(run))}
          </RunText>
          <ProgressText />
        </Row>
        <MeasuredArea
          renderContent={({ width, height }) => (
            <StepTime width={width} maxFontSize={height * FONT_SIZE_PER_HEIGHT} />
          )}
        />
        <Row gap="md" style={styles.landscapeFooter}>
          <Column isFlexible>
            <ProgressBar />
          </Column>
          <PausedBadge />
          <AdjustmentButtons />
        </Row>
      </Column>
      <View style={[styles.sidePanel, isCompact && styles.compactSidePanel]}>
        <Row>
          <Column isFlexible>
            <TotalRemaining />
          </Column>
          <LockButton />
          <MuteButton />
        </Row>
        <NextStepPanel isNarrow />
        <LockableControls>
          <Row style={styles.transportRow}>
            <BackButton />
            <PauseButton />
            <SkipButton />
          </Row>
          <Row style={styles.transportRow}>
            <StopButton />
            <RestartButton />
          </Row>
        </LockableControls>
      </View>
    </View>
  );
};
