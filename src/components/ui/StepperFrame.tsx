import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { defineStyles } from '@/theme/defineStyles';
import { RADII } from '@/theme/metrics';

import { type StepDirection, StepperButton } from './StepperButton';
import { Row } from '../layout/Stack';

interface StepperFrameProps {
  valueName: string;
  onStep: (direction: StepDirection) => void;
  children: ReactNode;
}

/** A capsule with a minus button, a value and a plus button. */
export const StepperFrame = ({ valueName, onStep, children }: StepperFrameProps): ReactNode => {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <View style={styles.outline} />
      <StepperButton valueName={valueName} direction={-1} onStep={onStep} />
      {children}
      <StepperButton valueName={valueName} direction={1} onStep={onStep} />
    </Row>
  );
};

const useStyles = defineStyles((colors) => ({
  row: { justifyContent: 'space-between' },
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.capsule,
  },
}));
