import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/typography';

import { type DurationControlProps, useDurationFields } from './useDurationFields';
import { Row } from '../layout/Stack';
import { NumberInput } from '../ui/NumberInput';
import { StepperFrame } from '../ui/StepperFrame';
import { Typography } from '../ui/Typography';

/** A compact minutes and seconds control for a row. */
export const DurationStepper = (props: DurationControlProps): ReactNode => {
  const { minutesField, secondsField, stepDuration } = useDurationFields(props);
  return (
    <StepperFrame valueName={props.label} onStep={stepDuration}>
      <Row>
        <NumberInput {...minutesField} textStyle={TEXT_STYLES.time} style={styles.minutes} />
        <Typography variant="time" isCentered style={styles.colon} aria-hidden>
          :
        </Typography>
        <NumberInput {...secondsField} textStyle={TEXT_STYLES.time} style={styles.seconds} />
      </Row>
    </StepperFrame>
  );
};

const styles = StyleSheet.create({
  minutes: { width: 54, minHeight: SIZES.touchTarget, textAlign: 'right' },
  colon: { width: 10 },
  seconds: { width: 54, minHeight: SIZES.touchTarget, textAlign: 'left' },
});
