import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/theme/metrics';
import { createDisplayStyle, fitTimeFontSize, TEXT_STYLES } from '@/theme/typography';

import { type DurationControlProps, useDurationFields } from './useDurationFields';
import { Row } from '../layout/Stack';
import { NumberInput } from '../ui/NumberInput';
import { StepperFrame } from '../ui/StepperFrame';
import { Typography } from '../ui/Typography';

/** A compact minutes and seconds control for a row. */
export const DurationStepper = (props: DurationControlProps): ReactNode => {
  const { minutesField, secondsField, stepDuration } = useDurationFields(props);
  const fontSize = fitTimeFontSize(
    minutesField.displayText,
    SIZES.touchTarget,
    TEXT_STYLES.time.fontSize,
  );
  const fontProps = { textStyle: createDisplayStyle(fontSize), maxFontSizeMultiplier: 1 };
  return (
    <StepperFrame valueName={props.label} onStep={stepDuration}>
      <Row>
        <NumberInput {...minutesField} {...fontProps} style={styles.minutes} />
        <Typography
          displaySize={fontSize}
          maxFontSizeMultiplier={1}
          isCentered
          style={styles.colon}
          aria-hidden
        >
          :
        </Typography>
        <NumberInput {...secondsField} {...fontProps} style={styles.seconds} />
      </Row>
    </StepperFrame>
  );
};

const styles = StyleSheet.create({
  minutes: { width: SIZES.touchTarget, minHeight: SIZES.touchTarget, textAlign: 'right' },
  colon: { width: 8 },
  seconds: { width: SIZES.touchTarget, minHeight: SIZES.touchTarget, textAlign: 'left' },
});
