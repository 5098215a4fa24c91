import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Child, Day, ListedGuardian, Locale, SkillKey } from '@unaga/core';
import type { LicenseNotice } from '../screens/parent/about/credits';

export type WelcomeRoutes = {
  Picker: undefined;
  Unlock: undefined;
  Welcome: undefined;
  ParentSignIn: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string; locale: Locale };
  Privacy: undefined;
  ChildCode: undefined;
  ChildPin: { code: string };
};

export type ParentTabRoutes = {
  Dashboard: undefined;
  Chat: undefined;
  Map: undefined;
  Settings: undefined;
};

export type ParentRoutes = {
  FamilySetup: undefined;
  Join: undefined;
  Guardians: undefined;
  Invite: undefined;
  TransferOwnership: { guardian: ListedGuardian };
  Devices: undefined;
  Account: undefined;
  ConfirmEmail: { email: string };
  ChangeEmail: undefined;
  ChangeName: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  DeleteFamily: undefined;
  Privacy: undefined;
  Tabs: NavigatorScreenParams<ParentTabRoutes> | undefined;
  AddChild: undefined;
  ChildDetail: { childId: string; skill?: SkillKey };
  EditChild: { childId: string };
  ResetPin: { childId: string };
  ChildSettings: { childId: string };
  WeeklyReport: { childId: string; weekStart: Day };
  AboutLevels: undefined;
  About: undefined;
  Libraries: undefined;
  License: LicenseNotice;
  ShareCode: { child: Pick<Child, 'id' | 'nickname' | 'avatar' | 'code'> };
};

export type ChildRoutes = {
  Home: undefined;
  Chat: undefined;
  PlacementTest: undefined;
  PlacementResult: undefined;
  Session: undefined;
  Sharing: undefined;
  Summary: undefined;
};

export type WelcomeProps<Name extends keyof WelcomeRoutes> =
  NativeStackScreenProps<WelcomeRoutes, Name>;
export type ParentProps<Name extends keyof ParentRoutes> =
  NativeStackScreenProps<ParentRoutes, Name>;
export type ParentTabProps<Name extends keyof ParentTabRoutes> =
  CompositeScreenProps<
    BottomTabScreenProps<ParentTabRoutes, Name>,
    NativeStackScreenProps<ParentRoutes>
  >;
export type ChildProps<Name extends keyof ChildRoutes> = NativeStackScreenProps<
  ChildRoutes,
  Name
>;

/** For a part of a parent's screen that leads to another screen. */
export const useParentNavigation = () =>
  useNavigation<NativeStackNavigationProp<ParentRoutes>>();
