import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AddChildScreen } from '../screens/parent/AddChildScreen';
import { FamilySetupScreen } from '../screens/parent/FamilySetupScreen';
import { ShareCodeScreen } from '../screens/parent/ShareCodeScreen';
import { useGuardianProfile } from '../store/hooks';
import { ParentTabs } from './ParentTabs';
import type { ParentRoutes } from './routes';

const Stack = createNativeStackNavigator<ParentRoutes>();

export function ParentStack() {
  const { family } = useGuardianProfile();

  return (
    <Stack.Navigator
      initialRouteName={family ? 'Tabs' : 'FamilySetup'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="FamilySetup" component={FamilySetupScreen} />
      <Stack.Screen name="Tabs" component={ParentTabs} />
      <Stack.Screen name="AddChild" component={AddChildScreen} />
      <Stack.Screen name="ShareCode" component={ShareCodeScreen} />
    </Stack.Navigator>
  );
}
