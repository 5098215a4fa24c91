import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AboutScreen } from '../screens/parent/about/AboutScreen';
import { LibrariesScreen } from '../screens/parent/about/LibrariesScreen';
import { LicenseScreen } from '../screens/parent/about/LicenseScreen';
import { AccountScreen } from '../screens/parent/account/AccountScreen';
import { ChangeEmailScreen } from '../screens/parent/account/ChangeEmailScreen';
import { ChangeNameScreen } from '../screens/parent/account/ChangeNameScreen';
import { ChangePasswordScreen } from '../screens/parent/account/ChangePasswordScreen';
import { ConfirmEmailScreen } from '../screens/parent/account/ConfirmEmailScreen';
import { DeleteAccountScreen } from '../screens/parent/account/DeleteAccountScreen';
import { DeleteFamilyScreen } from '../screens/parent/account/DeleteFamilyScreen';
import { PrivacyScreen } from '../screens/parent/account/PrivacyScreen';
import { DevicesScreen } from '../screens/parent/devices/DevicesScreen';
import { GuardiansScreen } from '../screens/parent/guardians/GuardiansScreen';
import { InviteScreen } from '../screens/parent/guardians/InviteScreen';
import { JoinScreen } from '../screens/parent/guardians/JoinScreen';
import { TransferOwnershipScreen } from '../screens/parent/guardians/TransferOwnershipScreen';
import { useAccountSync } from '../screens/parent/account/useAccountSync';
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
  useAccountSync();

  return (
    <Stack.Navigator
      initialRouteName={family ? 'Tabs' : 'FamilySetup'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="FamilySetup" component={FamilySetupScreen} />
      <Stack.Screen name="Join" component={JoinScreen} />
      <Stack.Screen name="Guardians" component={GuardiansScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen
        name="TransferOwnership"
        component={TransferOwnershipScreen}
      />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
      <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
      <Stack.Screen name="ChangeName" component={ChangeNameScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="DeleteFamily" component={DeleteFamilyScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Tabs" component={ParentTabs} />
      <Stack.Screen name="AddChild" component={AddChildScreen} />
      <Stack.Screen name="ShareCode" component={ShareCodeScreen} />
      <Stack.Screen name="ChildDetail" component={ChildDetailScreen} />
      <Stack.Screen name="ChildSettings" component={ChildSettingsScreen} />
      <Stack.Screen name="EditChild" component={EditChildScreen} />
      <Stack.Screen name="ResetPin" component={ResetPinScreen} />
      <Stack.Screen name="WeeklyReport" component={WeeklyReportScreen} />
      <Stack.Screen name="AboutLevels" component={AboutLevelsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Libraries" component={LibrariesScreen} />
      <Stack.Screen name="License" component={LicenseScreen} />
    </Stack.Navigator>
  );
}
