import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';

import { useRunDisplay } from '../RunDisplayContext';
import { RunText } from './RunText';

export const PausedBadge = (): ReactNode => {
  const { t } = useTranslation();
  const { run, foreground, backgroundColor, isCompact } = useRunDisplay();
  if (run.state.status !== 'paused') return null;
  return (
    <View style={[styles.badge, { backgroundColor: foreground.text }]}>
      <RunText variant={isCompact ? 'captionStrong' : 'button'} color={backgroundColor}>
        {t('run.paused')}
      </RunText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 13, paddingVertical: SPACING.xs, borderRadius: RADII.capsule },
});
