import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ForegroundColors } from '@/theme/contrast';
import { RADII } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { IconButton } from './IconButton';
import { useTouchFeedback } from './useTouchFeedback';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 90;

export type StepDirection = 1 | -1;

interface StepperButtonProps {
  /** The name of the value that the button changes. */
  valueName: string;
  direction: StepDirection;
  /** Replaces the theme's colors, for a button on a step color. */
  foreground?: ForegroundColors;
  onStep: (direction: StepDirection) => void;
}

/** A plus or minus button that repeats while it is held. */
export const StepperButton = ({
  valueName,
  direction,
  foreground,
  onStep,
}: StepperButtonProps): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { text, control } = foreground ?? colors;
  const playTouchFeedback = useTouchFeedback();
  const [isHeld, setIsHeld] = useState(false);

  const stepValue = (): void => {
    // Blurs a field that is being typed in, so that it shows the stepped value.
    Keyboard.dismiss();
    playTouchFeedback();
    onStep(direction);
  };

  const repeatStep = useEffectEvent(stepValue);
  useEffect(() => {
    if (!isHeld) return undefined;
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return (
    <IconButton
      icon={direction > 0 ? 'add' : 'remove'}
      iconSize={20}
      accessibilityLabel={t(direction > 0 ? 'common.increase' : 'common.decrease', {
        name: valueName,
      })}
      color={text}
      style={{ backgroundColor: control, borderRadius: RADII.capsule }}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={stepValue}
      onLongPress={() => {
        stepValue();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
    />
  );
};
