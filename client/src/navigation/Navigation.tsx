import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { ChildContext, GuardianContext, useAppSelector } from '../store/hooks';
import { selectOpenProfile } from '../store/profiles';
import { colors } from '../theme';
import { ChildStack } from './ChildStack';
import { ParentStack } from './ParentStack';
import { WelcomeStack } from './WelcomeStack';

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.page,
    primary: colors.parent,
  },
};

/** Each profile gets a navigator of its own, so no screen outlives the profile that opened it. */
export function Navigation() {
  const profile = useAppSelector(selectOpenProfile);

  return (
    <NavigationContainer
      key={profile?.id}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <StatusBar barStyle="dark-content" />
      {!profile && <WelcomeStack />}
      {profile?.kind === 'guardian' && (
        <GuardianContext value={profile}>
          <ParentStack />
        </GuardianContext>
      )}
      {profile?.kind === 'child' && (
        <ChildContext value={profile}>
          <ChildStack />
        </ChildContext>
      )}
    </NavigationContainer>
  );
}
