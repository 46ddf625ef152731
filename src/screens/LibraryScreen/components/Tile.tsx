import type { ReactNode } from 'react';

import { Grid } from '@/components/layout/Grid';
import { Column } from '@/components/layout/Stack';
import { useIsTextLarge } from '@/components/layout/useScaledWidth';
import { getCardStyle } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { defineStyles } from '@/theme/defineStyles';
import { SPACING } from '@/theme/metrics';

interface TileProps {
  title: string;
  detail: string;
  onPress: () => void;
  /** The illustration above the text. */
  children: ReactNode;
}

export const Tile = ({ title, detail, onPress, children }: TileProps): ReactNode => {
  const styles = useStyles();
  return (
    <Touchable aria-label={title} accessibilityHint={detail} onPress={onPress} style={styles.tile}>
      {children}
      <Column>
        <Typography variant="bodyStrong">{title}</Typography>
        <Typography variant="caption" tone="mutedText">
          {detail}
        </Typography>
      </Column>
    </Touchable>
  );
};

export const TileGrid = ({ children }: { children: ReactNode }): ReactNode => (
  <Grid columnCount={useIsTextLarge() ? 1 : 2} gap="md">
    {children}
  </Grid>
);

const useStyles = defineStyles((colors) => ({
  tile: {
    ...getCardStyle(colors),
    flexGrow: 1,
    gap: SPACING.md,
    padding: 15,
    paddingRight: SPACING.sm,
  },
}));
