import {
  CommonActions,
  type NavigationState,
  type NavigatorScreenParams,
  StackActions,
  type StackActionType,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Session } from '@/core/history/sessionSchema';
import type { TemplateId } from '@/core/templates/templateIds';

// React Navigation requires type aliases: an interface has no index signature.
export type DrawerParamList = {
  Library: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Home: NavigatorScreenParams<DrawerParamList> | undefined;
  Describe: undefined;
  QuickTimer: undefined;
  Editor: undefined;
  StepDetail: { stepId: string };
  GroupDetail: { groupId: string };
  Summary: { timerId: string } | { templateId: TemplateId };
  Run: undefined;
  Done: { session: Session };
  Session: { session: Session };
  /** Settings above a Summary, so that Back returns to it. */
  SettingsFromSummary: undefined;
  Import: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export const useStackNavigation = (): NativeStackNavigationProp<StackParamList> => useNavigation();

/** Not a constant: React Navigation applies each nested `params` object only once. */
export const returnToLibrary = (): StackActionType =>
  StackActions.popTo('Home', { screen: 'Library' });

/** Returns an action that replaces everything above Home with one screen. Home keeps its state. */
export const replaceStackWith =
  <Name extends keyof StackParamList>(name: Name, params: StackParamList[Name]) =>
  (state: NavigationState): CommonActions.Action =>
    CommonActions.reset({
      ...state,
      index: 1,
      routes: [...state.routes.slice(0, 1), { name, params }],
    });
