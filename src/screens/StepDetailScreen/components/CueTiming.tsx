import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { Row } from '@/components/layout/Stack';
import { NumberStepper } from '@/components/ui/NumberStepper';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Typography } from '@/components/ui/Typography';
import { ValueSlider } from '@/components/ui/ValueSlider';
import { formatDuration } from '@/core/duration';
import { clampNumber } from '@/core/math';
import { CUE_ANCHORS } from '@/core/timer/definitionSchema';
import type { Step } from '@/core/timer/timerSchema';

import { styles } from '../styles';
import type { CueSectionProps } from './CueSetting';

/** A finger cannot select more positions, and the slider allocates an array entry for each. */
const MAX_SLIDER_STEP_COUNT = 300;

export const CueTiming = ({
  cue,
  step,
  onChange,
  onFocus,
}: CueSectionProps & { step: Step }): ReactNode => {
  const { t } = useTranslation();
  const { durationSec } = step;

  // The slider is the step's timeline. This maps an offset to a time on it, and the reverse.
  const mirrorForAnchor = (seconds: number): number =>
    clampNumber(cue.anchor === 'start' ? seconds : durationSec - seconds, 0, durationSec);

  return (
    <Section title={t('cue.when')}>
      <SegmentedControl
        label={t('cue.when')}
        values={CUE_ANCHORS}
        selectedValue={cue.anchor}
        disabledValue={step.isManualAdvance ? 'beforeEnd' : undefined}
        formatValue={(anchor) => t(`cue.anchors.${anchor}`)}
        onChange={(anchor) => onChange({ anchor })}
      />
      <View>
        <NumberStepper
          label={t('cue.offset')}
          value={cue.offsetSec}
          minimum={0}
          maximum={durationSec}
          unit={t('units.secondsSymbol')}
          onFocus={onFocus}
          onChange={(offsetSec) => onChange({ offsetSec })}
        />
        <ValueSlider
          label={t('cue.when')}
          value={mirrorForAnchor(cue.offsetSec)}
          maximumValue={Math.max(durationSec, 1)}
          step={Math.ceil(Math.max(durationSec, 1) / MAX_SLIDER_STEP_COUNT)}
          trackColor={step.color}
          onValueChange={(timeSec) => {
            Keyboard.dismiss();
            onChange({ offsetSec: mirrorForAnchor(Math.round(timeSec)) });
          }}
        />
        <Row aria-hidden style={styles.sliderScale}>
          {[0, durationSec].map((timeSec, index) => (
            <Typography key={index} variant="caption" tone="mutedText">
              {formatDuration(timeSec)}
            </Typography>
          ))}
        </Row>
      </View>
    </Section>
  );
};
