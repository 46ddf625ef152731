import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { Typography } from './Typography';
import { layoutStyles } from '../layout/layoutStyles';
import { Column } from '../layout/Stack';

export const LoadingIndicator = ({ label }: { label: string }): ReactNode => {
  const { colors } = useTheme();
  return (
    <Column gap="md" role="progressbar" aria-label={label} accessible style={styles.container}>
      <ActivityIndicator size="large" color={colors.accentText} aria-hidden />
      <Typography tone="mutedText" isCentered>
        {label}
      </Typography>
    </Column>
  );
};

const styles = StyleSheet.create({
  container: { ...layoutStyles.centered, flexGrow: 1, padding: SPACING.xl },
});
