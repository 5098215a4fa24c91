import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AddChildScreen } from '../screens/parent/AddChildScreen';
import { FamilySetupScreen } from '../screens/parent/FamilySetupScreen';
import { ShareCodeScreen } from '../screens/parent/ShareCodeScreen';
import { ChildDetailScreen } from '../screens/parent/childDetail/ChildDetailScreen';
import { ChildSettingsScreen } from '../screens/parent/childForms/ChildSettingsScreen';
import { EditChildScreen } from '../screens/parent/childForms/EditChildScreen';
import { ResetPinScreen } from '../screens/parent/childForms/ResetPinScreen';
import { WeeklyReportScreen } from '../screens/parent/reports/WeeklyReportScreen';
import { AboutLevelsScreen } from '../screens/parent/settings/AboutLevelsScreen';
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
      <Stack.Screen name="ChildDetail" component={ChildDetailScreen} />
      <Stack.Screen name="ChildSettings" component={ChildSettingsScreen} />
      <Stack.Screen name="EditChild" component={EditChildScreen} />
      <Stack.Screen name="ResetPin" component={ResetPinScreen} />
      <Stack.Screen name="WeeklyReport" component={WeeklyReportScreen} />
      <Stack.Screen name="AboutLevels" component={AboutLevelsScreen} />
    </Stack.Navigator>
  );
}
