import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/theme/defineStyles';
import { RADII } from '@/theme/metrics';

import { Typography } from './Typography';

export const Badge = ({ label }: { label: string }): ReactNode => (
  <View style={useStyles().badge}>
    <Typography variant="captionStrong" tone="accentText">
      {label}
    </Typography>
  </View>
);

const useStyles = defineStyles((colors) => ({
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.accentText,
    borderRadius: RADII.capsule,
  },
}));
