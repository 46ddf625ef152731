import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { layoutStyles } from '@/components/layout/layoutStyles';
import { Column } from '@/components/layout/Stack';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTouchFeedback } from '@/components/ui/useTouchFeedback';
import { RADII, SPACING } from '@/theme/metrics';

import { useRunDisplay } from '../RunDisplayContext';
import { RunText } from './RunText';

const UNLOCK_HOLD_MS = 800;

const UnlockButton = (): ReactNode => {
  const { t } = useTranslation();
  const { foreground, isCompact, setIsLocked } = useRunDisplay();
  const playTouchFeedback = useTouchFeedback();
  const holdProgress = useSharedValue(0);
  const fillScale = useAnimatedStyle(() => ({ transform: [{ scaleX: holdProgress.get() }] }));
  const colorStyle = { backgroundColor: foreground.control };

  const unlockScreen = (): void => {
    playTouchFeedback();
    setIsLocked(false);
  };

  return (
    <Touchable
      aria-label={t('run.unlock')}
      accessibilityActions={[{ name: 'activate', label: t('run.unlock') }]}
      onAccessibilityTap={unlockScreen}
      onAccessibilityAction={unlockScreen}
      delayLongPress={UNLOCK_HOLD_MS}
      onLongPress={unlockScreen}
      onPressIn={() => holdProgress.set(withTiming(1, { duration: UNLOCK_HOLD_MS }))}
      onPressOut={() => holdProgress.set(withTiming(0))}
      style={[styles.unlockButton, colorStyle]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, colorStyle, fillScale]} />
      <Icon name="lock-closed" color={foreground.text} />
      <RunText
        variant={isCompact ? 'button' : 'heading'}
        numberOfLines={2}
        style={layoutStyles.shrinkable}
      >
        {t('run.unlock')}
      </RunText>
    </Touchable>
  );
};

/** While the screen is locked, covers `children` with the unlock button. They keep their space. */
export const LockableControls = ({ children }: { children: ReactNode }): ReactNode => {
  const { isLocked, isCompact } = useRunDisplay();
  return (
    <View>
      <Column
        gap={isCompact ? 'xs' : 'sm'}
        aria-hidden={isLocked}
        style={isLocked && styles.hidden}
      >
        {children}
      </Column>
      {isLocked && (
        <View style={styles.overlay}>
          <UnlockButton />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
  unlockButton: {
    ...layoutStyles.centered,
    flexDirection: 'row',
    gap: SPACING.sm,
    height: 68,
    paddingHorizontal: SPACING.lg,
    overflow: 'hidden',
    borderRadius: RADII.capsule,
  },
});
