import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@/components/layout/layoutStyles';
import { Icon } from '@/components/ui/Icon';
import { LogoMark } from '@/components/ui/LogoMark';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { Wordmark } from '@/components/ui/Wordmark';
import { defineStyles } from '@/theme/defineStyles';
import { RADII, SIZES, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

const DESTINATIONS = [
  { routeName: 'Library', icon: 'albums', labelKey: 'library.title' },
  { routeName: 'History', icon: 'time', labelKey: 'history.title' },
  { routeName: 'Settings', icon: 'settings', labelKey: 'settings.title' },
] as const;

export const DrawerMenu = ({ state, navigation }: DrawerContentComponentProps): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isClosed = useDrawerStatus() === 'closed';

  return (
    <View aria-hidden={isClosed} style={[styles.menu, { paddingTop: insets.top }]}>
      <LogoMark size={320} color={colors.card} style={styles.backgroundMark} />
      <View style={styles.brand}>
        <Wordmark hasTagline />
      </View>
      {DESTINATIONS.map(({ routeName, icon, labelKey }) => {
        const isSelected = state.routeNames[state.index] === routeName;
        const tone = isSelected ? 'textOnAccent' : 'text';
        return (
          <Touchable
            key={routeName}
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.destination, isSelected && styles.selectedDestination]}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={22} tone={tone} />
            <Typography variant="button" tone={tone} style={layoutStyles.flexible}>
              {t(labelKey)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = defineStyles((colors) => ({
  menu: {
    flex: 1,
    gap: 6,
    paddingHorizontal: 14,
    overflow: 'hidden',
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  backgroundMark: { position: 'absolute', left: -90, bottom: -100 },
  brand: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xl },
  destination: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: SIZES.control,
    paddingHorizontal: 18,
    borderRadius: RADII.capsule,
  },
  selectedDestination: { backgroundColor: colors.accent },
}));
