import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layoutStyles } from '@/components/layout/layoutStyles';
import { Column, Row } from '@/components/layout/Stack';
import { ColorStrip } from '@/components/timers/ColorStrip';
import { getCardStyle } from '@/components/ui/Card';
import { CornerTab } from '@/components/ui/CornerTab';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useTouchFeedback } from '@/components/ui/useTouchFeedback';
import { formatDuration } from '@/core/duration';
import { listColorSegments } from '@/core/timer/colorSegments';
import type { Timer } from '@/core/timer/timerSchema';
import { getTimerTotals } from '@/core/timer/timerTotals';
import { useTodayStartMs } from '@/hooks/useTodayStartMs';
import { formatLastUsed } from '@/i18n/formatDate';
import { formatTimerSize, joinDetails } from '@/i18n/formatTimer';
import { defineStyles } from '@/theme/defineStyles';
import { RADII, SPACING } from '@/theme/metrics';

const ACTION_SIZE = 48;

interface TimerCardProps {
  timer: Timer;
  /** `undefined` outside selection mode. */
  isSelected: boolean | undefined;
  onPress: (timer: Timer) => void;
  onLongPress: (timer: Timer) => void;
  onStart: (timer: Timer) => void;
}

export const TimerCard = memo(function TimerCard({
  timer,
  isSelected,
  onPress,
  onLongPress,
  onStart,
}: TimerCardProps): ReactNode {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const playTouchFeedback = useTouchFeedback();
  const todayStartMs = useTodayStartMs();
  const isSelecting = isSelected !== undefined;
  const totals = getTimerTotals(timer);
  const duration = formatDuration(totals.durationSec);
  const lastUsed = formatLastUsed(i18n, timer.lastRunAt, todayStartMs);
  const detail = joinDetails([formatTimerSize(t, totals), lastUsed]);

  const handleLongPress = (): void => {
    playTouchFeedback();
    onLongPress(timer);
  };

  // The start button is a sibling of the card: a screen reader cannot reach a nested control.
  return (
    <View style={styles.container}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-label={timer.name}
        aria-checked={isSelected}
        accessibilityHint={joinDetails([
          timer.isFavorite && t('library.favorite'),
          duration,
          detail,
        ])}
        accessibilityActions={[
          { name: 'longpress', label: t('common.optionsFor', { name: timer.name }) },
        ]}
        onAccessibilityAction={handleLongPress}
        onPress={() => onPress(timer)}
        onLongPress={handleLongPress}
        style={[styles.card, isSelected && styles.selectedCard]}
      >
        <CornerTab icon="timer-outline" label={duration} />
        <Column gap="md" style={styles.content}>
          <Column style={styles.text}>
            <Row gap="xs">
              <Typography variant="heading" numberOfLines={3} style={layoutStyles.shrinkable}>
                {timer.name}
              </Typography>
              {timer.isFavorite && <Icon name="star" size={16} tone="accentText" />}
            </Row>
            <Typography variant="caption" tone="mutedText">
              {detail}
            </Typography>
          </Column>
          <ColorStrip segments={listColorSegments(timer)} />
        </Column>
        {isSelecting && (
          <View style={styles.action}>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={32}
              tone={isSelected ? 'accentText' : 'mutedText'}
            />
          </View>
        )}
      </Touchable>
      {!isSelecting && (
        <IconButton
          icon="play"
          iconSize={20}
          accessibilityLabel={t('library.startTimer', { name: timer.name })}
          onPress={() => onStart(timer)}
          style={[styles.action, styles.startButton]}
        />
      )}
    </View>
  );
});

const useStyles = defineStyles((colors) => ({
  container: { marginBottom: SPACING.md },
  card: getCardStyle(colors),
  selectedCard: { borderColor: colors.accentText },
  content: { padding: SPACING.lg, paddingTop: 9 },
  text: { paddingRight: ACTION_SIZE + SPACING.sm },
  action: {
    ...layoutStyles.centered,
    position: 'absolute',
    top: SPACING.xxl,
    right: SPACING.lg,
    width: ACTION_SIZE,
    height: ACTION_SIZE,
  },
  startButton: { paddingLeft: 2, borderRadius: RADII.capsule, backgroundColor: colors.control },
}));
