import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { DescribeScreen } from '@/screens/DescribeScreen/DescribeScreen';
import { DoneScreen } from '@/screens/DoneScreen/DoneScreen';
import { EditorScreen } from '@/screens/EditorScreen/EditorScreen';
import { GroupDetailScreen } from '@/screens/GroupDetailScreen/GroupDetailScreen';
import { ImportScreen } from '@/screens/ImportScreen/ImportScreen';
import { QuickTimerScreen } from '@/screens/QuickTimerScreen/QuickTimerScreen';
import { RunScreen } from '@/screens/RunScreen/RunScreen';
import { SessionScreen } from '@/screens/SessionScreen/SessionScreen';
import { SettingsScreen } from '@/screens/SettingsScreen/SettingsScreen';
import { StepDetailScreen } from '@/screens/StepDetailScreen/StepDetailScreen';
import { SummaryScreen } from '@/screens/SummaryScreen/SummaryScreen';
import { useTheme } from '@/theme/theme';

import { DoubleTapGuard } from './DoubleTapGuard';
import { HomeDrawer } from './HomeDrawer';
import type { StackParamList } from './routes';

const Stack = createNativeStackNavigator<StackParamList>();

export const RootNavigator = (): ReactNode => {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }}
    >
      <Stack.Navigator
        screenLayout={({ children }) => <DoubleTapGuard>{children}</DoubleTapGuard>}
        screenOptions={{
          headerShown: false,
          orientation: 'portrait_up',
          animation: isMotionReduced ? 'fade' : 'default',
          // From iOS 26, the back swipe would otherwise start anywhere, on sliders too.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Home" component={HomeDrawer} />
        <Stack.Screen name="Describe" component={DescribeScreen} />
        <Stack.Screen name="QuickTimer" component={QuickTimerScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="StepDetail" component={StepDetailScreen} />
        <Stack.Screen name="GroupDetail" component={GroupDetailScreen} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen
          name="Run"
          component={RunScreen}
          // Unlike `all`, `default` respects Android's rotation lock.
          options={{ orientation: 'default', gestureEnabled: false, animation: 'fade' }}
        />
        <Stack.Screen name="Done" component={DoneScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="Session" component={SessionScreen} />
        <Stack.Screen name="SettingsFromSummary" component={SettingsScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
