import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Child } from '@unaga/core';

export type WelcomeRoutes = {
  Welcome: undefined;
  ParentSignIn: undefined;
  ChildCode: undefined;
  ChildPin: { code: string };
};

export type ParentRoutes = {
  FamilySetup: undefined;
  Dashboard: undefined;
  AddChild: undefined;
  ShareCode: { child: Pick<Child, 'nickname' | 'avatar' | 'code'> };
};

export type ChildRoutes = {
  Home: undefined;
  PlacementTest: undefined;
  PlacementResult: undefined;
  Session: undefined;
  Summary: undefined;
};

export type WelcomeProps<Name extends keyof WelcomeRoutes> =
  NativeStackScreenProps<WelcomeRoutes, Name>;
export type ParentProps<Name extends keyof ParentRoutes> =
  NativeStackScreenProps<ParentRoutes, Name>;
export type ChildProps<Name extends keyof ChildRoutes> = NativeStackScreenProps<
  ChildRoutes,
  Name
>;
