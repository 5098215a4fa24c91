import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { ParentChatScreen } from '../screens/chat/ParentChatScreen';
import { useUnread } from '../screens/chat/useUnread';
import { DashboardScreen } from '../screens/parent/dashboard/DashboardScreen';
import { MapScreen } from '../screens/parent/map/MapScreen';
import { SettingsScreen } from '../screens/parent/settings/SettingsScreen';
import { colors, fonts } from '../theme';
import type { ParentTabRoutes } from './routes';

const BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator<ParentTabRoutes>();

const tab = (title: string, icon: IconName): BottomTabNavigationOptions => ({
  title,
  // On iOS the default label appends "tab, 1 of 4" in English.
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }) => (
    <Icon name={icon} size={26} color={focused ? 'parent' : 'quiet'} />
  ),
  tabBarLabel: ({ focused }) => (
    <Text
      variant="label"
      color={focused ? 'parent' : 'quiet'}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}
      style={styles.label}
    >
      {title}
    </Text>
  ),
});

export function ParentTabs() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const unread = useUnread();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
      }}
    >
      <Tabs.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={tab(t('parent.tabs.dashboard'), 'view-dashboard')}
      />
      <Tabs.Screen
        name="Chat"
        component={ParentChatScreen}
        options={{
          ...tab(t('chat.name'), 'chat'),
          ...(unread && {
            tabBarBadge: unread.figure,
            tabBarAccessibilityLabel: `${t('chat.name')}, ${unread.label}`,
          }),
          tabBarBadgeStyle: styles.badge,
        }}
      />
      <Tabs.Screen
        name="Map"
        component={MapScreen}
        options={tab(t('location.map.tab'), 'map-marker')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(t('parent.tabs.settings'), 'cog')}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { borderColor: colors.line },
  badge: {
    backgroundColor: colors.parent,
    fontFamily: fonts.bold,
    fontWeight: 'normal',
  },
  label: { fontSize: 12, lineHeight: 16 },
});
