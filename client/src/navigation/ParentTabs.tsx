import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { ParentChatScreen } from '../screens/chat/ParentChatScreen';
import { useUnread } from '../screens/chat/useUnread';
import { DashboardScreen } from '../screens/parent/dashboard/DashboardScreen';
import { MapScreen } from '../screens/parent/map/MapScreen';
import { SettingsScreen } from '../screens/parent/settings/SettingsScreen';
import { colors, radius, space } from '../theme';
import type { ParentTabRoutes } from './routes';

const BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator<ParentTabRoutes>();

/** The badge follows the label, so that the visible text reads in the order of the accessible name. */
const createTabOptions = (
  title: string,
  icon: IconName,
  badge?: string,
): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }) => (
    <Icon name={icon} size={26} color={focused ? 'parent' : 'quiet'} />
  ),
  tabBarLabel: ({ focused }) => (
    <>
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
      {badge && (
        <View style={styles.badge}>
          <Text
            variant="label"
            color="onDark"
            centered
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {badge}
          </Text>
        </View>
      )}
    </>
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
        options={createTabOptions(t('parent.tabs.dashboard'), 'view-dashboard')}
      />
      <Tabs.Screen
        name="Chat"
        component={ParentChatScreen}
        options={{
          ...createTabOptions(t('chat.name'), 'chat', unread?.figure),
          ...(unread && {
            tabBarAccessibilityLabel: `${t('chat.name')}, ${unread.label}`,
          }),
        }}
      />
      <Tabs.Screen
        name="Map"
        component={MapScreen}
        options={createTabOptions(t('location.map.tab'), 'map-marker')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('parent.tabs.settings'), 'cog')}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { borderColor: colors.line },
  badge: {
    position: 'absolute',
    top: 2,
    left: '50%',
    minWidth: 18,
    marginLeft: space.tiny,
    paddingVertical: 1,
    paddingHorizontal: space.tiny,
    borderRadius: radius.round,
    backgroundColor: colors.parent,
  },
  label: { fontSize: 12, lineHeight: 16 },
});
