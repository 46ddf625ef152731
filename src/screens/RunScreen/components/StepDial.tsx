import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/components/layout/layoutStyles';
import { clampNumber } from '@/core/math';
import { getCurrentStep } from '@/core/run/runPosition';
import { formatStepName } from '@/i18n/formatTimer';

import { useRunDisplay } from '../RunDisplayContext';
import { AdjustmentButtons } from './AdjustmentButtons';
import { Gauge } from './Gauge';
import { PausedBadge } from './PausedBadge';
import { RunText } from './RunText';
import { StepTime } from './StepTime';

// Proportions of the gauge's diameter.
const DIAL_HEIGHT_RATIO = 0.87;
const TIME_WIDTH_RATIO = 0.77;
const TIME_FONT_RATIO = 0.44;
const BADGE_TOP_RATIO = 0.15;

const MIN_DIAMETER = 120;
const AVERAGE_LETTER_WIDTH_EM = 0.45;

/** The step's name above the gauge, which holds the time. Scales to `width` and `height`. */
export const StepDial = ({ width, height }: { width: number; height: number }): ReactNode => {
  const { t } = useTranslation();
  const { run, isCompact } = useRunDisplay();
  const name = formatStepName(t, getCurrentStep(run));

  // A long name shrinks to half the size, then wraps. The gauge stays where it is.
  const maxNameSize = isCompact ? 42 : 56;
  const fittedNameSize = Math.floor(width / (name.length * AVERAGE_LETTER_WIDTH_EM));
  const nameHeight = maxNameSize * (isCompact ? 1.4 : 1.6);
  const fittedDiameter = Math.min(width * 0.94, (height - nameHeight) / DIAL_HEIGHT_RATIO);
  const diameter = Math.max(fittedDiameter, MIN_DIAMETER);
  const dialHeight = diameter * DIAL_HEIGHT_RATIO;

  return (
    <>
      <View style={[styles.name, { width, height: nameHeight }]}>
        <RunText
          displaySize={clampNumber(fittedNameSize, maxNameSize / 2, maxNameSize)}
          role="heading"
          numberOfLines={2}
          isCentered
        >
          {name}
        </RunText>
      </View>
      <View style={{ width: diameter, height: dialHeight }}>
        <Gauge diameter={diameter} height={dialHeight} />
        <View style={[styles.layer, { top: diameter - dialHeight, bottom: diameter * 0.07 }]}>
          <StepTime width={diameter * TIME_WIDTH_RATIO} maxFontSize={diameter * TIME_FONT_RATIO} />
        </View>
        <View style={[styles.layer, { top: diameter * BADGE_TOP_RATIO }]}>
          <PausedBadge />
        </View>
        <View style={[styles.layer, styles.bottomLayer]}>
          <AdjustmentButtons />
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  name: { justifyContent: 'center', paddingBottom: 8 },
  layer: { ...layoutStyles.centered, position: 'absolute', left: 0, right: 0 },
  bottomLayer: { bottom: 0 },
});
