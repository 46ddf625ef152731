import type { ReactNode } from 'react';

import { defineStyles } from '@/theme/defineStyles';
import { RADII, SPACING } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';
import { layoutStyles } from '../layout/layoutStyles';
import { Row } from '../layout/Stack';

export interface CornerTabProps {
  icon: IconName;
  label: string;
}

export const CornerTab = ({ icon, label }: CornerTabProps): ReactNode => (
  <Row style={useStyles().tab}>
    <Icon name={icon} size={14} tone="textOnAccent" />
    <Typography
      variant="captionStrong"
      tone="textOnAccent"
      numberOfLines={1}
      style={layoutStyles.shrinkable}
    >
      {label}
    </Typography>
  </Row>
);

const useStyles = defineStyles((colors) => ({
  tab: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 5,
    minHeight: 26,
    paddingVertical: SPACING.xs,
    paddingHorizontal: 14,
    backgroundColor: colors.accent,
    borderTopLeftRadius: RADII.card - 1,
    borderBottomRightRadius: RADII.card,
  },
}));
