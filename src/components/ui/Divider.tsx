import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/theme/defineStyles';

export const Divider = (): ReactNode => <View style={useStyles().divider} />;

const useStyles = defineStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
