import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ChildCodeScreen } from '../screens/welcome/ChildCodeScreen';
import { ChildPinScreen } from '../screens/welcome/ChildPinScreen';
import { ParentSignInScreen } from '../screens/welcome/ParentSignInScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import type { WelcomeRoutes } from './routes';

const Stack = createNativeStackNavigator<WelcomeRoutes>();

export function WelcomeStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="ParentSignIn" component={ParentSignInScreen} />
      <Stack.Screen name="ChildCode" component={ChildCodeScreen} />
      <Stack.Screen name="ChildPin" component={ChildPinScreen} />
    </Stack.Navigator>
  );
}
