import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PrivacyScreen } from '../screens/parent/account/PrivacyScreen';
import { PickerScreen } from '../screens/profiles/PickerScreen';
import { UnlockScreen } from '../screens/profiles/UnlockScreen';
import { ChildCodeScreen } from '../screens/welcome/ChildCodeScreen';
import { ChildPinScreen } from '../screens/welcome/ChildPinScreen';
import { ForgotPasswordScreen } from '../screens/welcome/ForgotPasswordScreen';
import { ParentSignInScreen } from '../screens/welcome/ParentSignInScreen';
import { ResetPasswordScreen } from '../screens/welcome/ResetPasswordScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { useAppSelector } from '../store/hooks';
import { selectAskedProfile, selectHeldProfiles } from '../store/profiles';
import type { WelcomeRoutes } from './routes';

const Stack = createNativeStackNavigator<WelcomeRoutes>();

export function WelcomeStack() {
  const held = useAppSelector(selectHeldProfiles);
  const asked = useAppSelector(selectAskedProfile);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {held.length > 0 && (
        <Stack.Screen name="Picker" component={PickerScreen} />
      )}
      {asked && <Stack.Screen name="Unlock" component={UnlockScreen} />}
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="ParentSignIn" component={ParentSignInScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="ChildCode" component={ChildCodeScreen} />
      <Stack.Screen name="ChildPin" component={ChildPinScreen} />
    </Stack.Navigator>
  );
}
