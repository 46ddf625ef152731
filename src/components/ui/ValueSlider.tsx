import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

interface ValueSliderProps extends Pick<
  SliderProps,
  'value' | 'maximumValue' | 'step' | 'onValueChange' | 'onSlidingStart' | 'onSlidingComplete'
> {
  label: string;
  /** Colors the whole track, for a slider that selects a position rather than an amount. */
  trackColor?: string;
}

export const ValueSlider = ({ label, trackColor, ...sliderProps }: ValueSliderProps): ReactNode => {
  const { colors } = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      tapToSeek
      minimumTrackTintColor={trackColor ?? colors.accent}
      maximumTrackTintColor={trackColor ?? colors.switchTrack}
      thumbTintColor={colors.text}
      thumbSize={24}
      style={styles.slider}
      {...sliderProps}
    />
  );
};

const styles = StyleSheet.create({
  slider: { height: SIZES.touchTarget, minHeight: SIZES.touchTarget },
});
