import type * as Notifee from '@notifee/react-native';
import { localDay } from '@unaga/core';
import { endOfDay } from 'date-fns';
import {
  compact,
  difference,
  escape,
  noop,
  once,
  union,
  uniq,
} from 'es-toolkit';
import type { Linking } from 'react-native';
import { getTriggerTimeMs } from '../triggerTime';
import { colors } from '../../theme';
import type { PushService } from '../types';

const CHANNEL = 'reminders';
/** The library throws on a time that is no longer in the future. */
const MARGIN_MS = 1000;

const childOf = (notificationId: string) => notificationId.split('/')[0];
const getDay = (notificationId: string) => notificationId.split('/')[1];

/** Make it as the bundle loads: a tap may arrive before any screen exists. */
export function createPush(
  {
    default: notifee,
    AlarmType,
    AndroidImportance,
    AndroidNotificationSetting,
    AuthorizationStatus,
    EventType,
    TriggerType,
  }: typeof Notifee,
  linking: Pick<Linking, 'openSettings'>,
  isAndroid: boolean,
): PushService {
  let onTap: ((childId: string) => void) | null = null;
  let unheardTap: string | null = null;

  function noteTap(notification?: Notifee.Notification) {
    unheardTap = notification?.id ? childOf(notification.id) : unheardTap;
    if (onTap && unheardTap) {
      onTap(unheardTap);
      unheardTap = null;
    }
  }

  async function hear({ type, detail }: Notifee.Event) {
    if (type === EventType.PRESS) {
      noteTap(detail.notification);
    }
  }
  notifee.onForegroundEvent(hear);
  notifee.onBackgroundEvent(hear);

  // Android retains the last tap for the life of the process and in the task's intent.
  // Replaying it would close whichever profile is open by then.
  const handleLaunchTap = once(async () => {
    const notification = (await notifee.getInitialNotification())?.notification;
    if (notification?.id && getDay(notification.id) === localDay(new Date())) {
      noteTap(notification);
    }
  });

  const allIds = async () =>
    union(
      await notifee.getTriggerNotificationIds(),
      compact((await notifee.getDisplayedNotifications()).map(({ id }) => id)),
    );

  async function cancel(childId: string, keptIds: string[] = []) {
    const own = (await allIds()).filter(id => childOf(id) === childId);
    for (const id of difference(own, keptIds)) {
      await notifee.cancelNotification(id);
    }
  }

  const allowsExactAlarms = async () =>
    (await notifee.getNotificationSettings()).android.alarm !==
    AndroidNotificationSetting.DISABLED;

  return {
    async registerToken() {
      await notifee.requestPermission({ badge: false, carPlay: false });
    },

    async delivery() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      if (
        authorizationStatus < AuthorizationStatus.AUTHORIZED ||
        (await notifee.isChannelBlocked(CHANNEL))
      ) {
        return 'blocked';
      }
      return (await allowsExactAlarms()) ? 'on_time' : 'late';
    },

    openSettings: delivery =>
      delivery === 'late'
        ? notifee.openAlarmPermissionSettings()
        : linking.openSettings(),

    async schedule(reminderTime, { childId, days, title, body, channelName }) {
      const rings = days.map(day => ({
        id: `${childId}/${day}/${reminderTime}`,
        timestamp: getTriggerTimeMs(day, reminderTime),
      }));
      // Today's is kept after its time, since an inexact alarm may be still to come.
      await cancel(
        childId,
        rings.map(({ id }) => id),
      );
      await notifee.createChannel({
        id: CHANNEL,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      // An exact alarm without the permission is dropped in silence.
      const type = (await allowsExactAlarms())
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

      // Made again even if listed: the list outlives alarms that the system has dropped.
      for (const { id, timestamp } of rings) {
        if (timestamp > Date.now() + MARGIN_MS) {
          await notifee.createTriggerNotification(
            {
              id,
              // Android reads it as HTML, and it holds a nickname.
              title: isAndroid ? escape(title) : title,
              body,
              android: {
                channelId: CHANNEL,
                smallIcon: 'ic_notification',
                color: colors.childDeep,
                pressAction: { id: 'default' },
                // Expires at midnight, so that ignored reminders do not accumulate.
                timeoutAfter: endOfDay(timestamp).getTime() - timestamp,
              },
              ios: { sound: 'default' },
            },
            { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type } },
          );
        }
      }
    },

    cancel,
    scheduledChildren: async () => uniq((await allIds()).map(childOf)),

    onReceive(listener) {
      onTap = listener;
      noteTap();
      // iOS reports the tap that launched the app as an event.
      if (isAndroid) {
        handleLaunchTap().catch(noop);
      }
      return () => {
        onTap = onTap === listener ? null : onTap;
      };
    },
  };
}
