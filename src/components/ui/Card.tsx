import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import type { ThemeColors } from '@/theme/colors';
import { defineStyles } from '@/theme/defineStyles';
import { RADII, SPACING } from '@/theme/metrics';

import { CornerTab, type CornerTabProps } from './CornerTab';

interface CardProps extends ViewProps {
  tab?: CornerTabProps;
}

export const getCardStyle = (colors: ThemeColors): ViewStyle => ({
  backgroundColor: colors.card,
  borderColor: colors.border,
  borderWidth: 1,
  borderRadius: RADII.card,
});

export const Card = ({ tab, style, children, ...viewProps }: CardProps): ReactNode => {
  const styles = useStyles();
  return (
    <View style={styles.card} {...viewProps}>
      {tab && <CornerTab {...tab} />}
      <View style={[styles.content, tab && styles.contentBelowTab, style]}>{children}</View>
    </View>
  );
};

const useStyles = defineStyles((colors) => ({
  card: getCardStyle(colors),
  content: { padding: SPACING.lg, gap: SPACING.md },
  contentBelowTab: { paddingTop: SPACING.md },
}));
