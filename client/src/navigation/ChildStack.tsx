import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ChildChatScreen } from '../screens/chat/ChildChatScreen';
import { HomeScreen } from '../screens/child/home/HomeScreen';
import { PlacementResultScreen } from '../screens/child/play/PlacementResultScreen';
import { PlacementTestScreen } from '../screens/child/play/PlacementTestScreen';
import { SessionScreen } from '../screens/child/play/SessionScreen';
import { SummaryScreen } from '../screens/child/play/SummaryScreen';
import { SharingScreen } from '../screens/child/sharing/SharingScreen';
import type { ChildRoutes } from './routes';

const Stack = createNativeStackNavigator<ChildRoutes>();

export function ChildStack() {
  // No swipe to go back: a small hand at the edge of the screen would end the game.
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        gestureEnabled: false,
        animation: 'fade',
      }}
    >
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Chat" component={ChildChatScreen} />
      <Stack.Screen name="PlacementTest" component={PlacementTestScreen} />
      <Stack.Screen name="PlacementResult" component={PlacementResultScreen} />
      <Stack.Screen name="Session" component={SessionScreen} />
      <Stack.Screen name="Sharing" component={SharingScreen} />
      <Stack.Screen name="Summary" component={SummaryScreen} />
    </Stack.Navigator>
  );
}
