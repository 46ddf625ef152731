import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { defineStyles } from '@/theme/defineStyles';
import { RADII, SPACING } from '@/theme/metrics';

import { Divider } from './Divider';

interface CardSegmentProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card whose rows are separate cells of a virtualized list. */
export const CardSegment = ({ isFirst, isLast, style, children }: CardSegmentProps): ReactNode => {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
};

const useStyles = defineStyles((colors) => ({
  segment: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
