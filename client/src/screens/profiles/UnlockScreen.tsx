import { useEffect } from 'react';
import type { WelcomeProps } from '../../navigation/routes';
import { useAppSelector, useRuntime } from '../../store/hooks';
import { selectAskedProfile } from '../../store/profiles';
import { ChildUnlock } from './ChildUnlock';
import { GuardianUnlock } from './GuardianUnlock';

export function UnlockScreen({ navigation }: WelcomeProps<'Unlock'>) {
  const { switching } = useRuntime();
  const profile = useAppSelector(selectAskedProfile);

  useEffect(
    () => navigation.addListener('beforeRemove', () => switching.askFor(null)),
    [navigation, switching],
  );

  if (!profile) {
    return null;
  }
  return profile.kind === 'child' ? (
    <ChildUnlock
      key={profile.id}
      child={profile.child}
      onBack={navigation.goBack}
    />
  ) : (
    <GuardianUnlock
      key={profile.id}
      guardian={profile.guardian}
      onForgotPassword={() =>
        navigation.navigate('ForgotPassword', { email: profile.guardian.email })
      }
      onBack={navigation.goBack}
    />
  );
}
