import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { HistoryScreen } from '@/screens/HistoryScreen/HistoryScreen';
import { LibraryScreen } from '@/screens/LibraryScreen/LibraryScreen';
import { SettingsScreen } from '@/screens/SettingsScreen/SettingsScreen';
import { SIZES } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { DrawerMenu } from './DrawerMenu';
import type { DrawerParamList } from './routes';

const MAX_DRAWER_WIDTH = 300;

const Drawer = createDrawerNavigator<DrawerParamList>();

export const HomeDrawer = (): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayAccessibilityLabel: t('common.closeMenu'),
        overlayStyle: { backgroundColor: colors.backdrop },
        drawerStyle: {
          width: Math.min(MAX_DRAWER_WIDTH, width - SIZES.control),
          borderTopRightRadius: 0,
          borderBottomRightRadius: 0,
          backgroundColor: colors.sheet,
        },
      }}
    >
      <Drawer.Screen name="Library" component={LibraryScreen} />
      <Drawer.Screen name="History" component={HistoryScreen} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
};
