import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { defineStyles } from '@/theme/defineStyles';
import { DURATIONS_MS, RADII } from '@/theme/metrics';

import { ListRow } from './ListRow';
import { Touchable } from './Touchable';
import { useTouchFeedback } from './useTouchFeedback';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchRowProps {
  title: string;
  detail?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch's touch target. */
export const SwitchRow = ({
  title,
  detail,
  isOn,
  isDisabled,
  onChange,
}: SwitchRowProps): ReactNode => {
  const styles = useStyles();
  const playTouchFeedback = useTouchFeedback();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.overlay }) },
    ],
  }));

  const toggleSwitch = (): void => {
    playTouchFeedback();
    onChange(!isOn);
  };

  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={detail}
      disabled={isDisabled}
      onPress={toggleSwitch}
    >
      <ListRow
        title={title}
        titleVariant="body"
        detail={detail}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
          </View>
        }
      />
    </Touchable>
  );
};

const useStyles = defineStyles((colors) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADII.capsule,
    backgroundColor: colors.switchTrack,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.capsule,
    backgroundColor: colors.thumb,
  },
  thumbOn: { backgroundColor: colors.textOnAccent },
}));
