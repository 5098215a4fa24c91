import * as notificationTypes from '@notifee/react-native/dist/types/Notification';
import * as androidTypes from '@notifee/react-native/dist/types/NotificationAndroid';
import * as triggerTypes from '@notifee/react-native/dist/types/Trigger';
import { createPush } from '../../src/device/native/push';
import { expectToExist, inClient } from './projectFiles';

const { AlarmType } = triggerTypes;
const { EventType } = notificationTypes;

/** Throws on a time that has passed, and lists an exact alarm that it has dropped for want of the permission. */
function notifeeDouble() {
  const notifee = {
    listed: new Map(),
    armed: new Set(),
    shown: new Set(),
    authorizationStatus: 0,
    alarm: 1,
    channelBlocked: false,
    launchedBy: null,
    onForegroundEvent: listener => (notifee.inFront = listener),
    onBackgroundEvent: listener => (notifee.behind = listener),
    getInitialNotification: async () => notifee.launchedBy,
    requestPermission: async () => (notifee.authorizationStatus = 1),
    getNotificationSettings: async () => ({
      authorizationStatus: notifee.authorizationStatus,
      android: { alarm: notifee.alarm },
    }),
    openAlarmPermissionSettings: jest.fn(),
    isChannelBlocked: async () => notifee.channelBlocked,
    createChannel: async ({ id }) => (notifee.channelId = id),
    getTriggerNotificationIds: async () => [...notifee.listed.keys()],
    getDisplayedNotifications: async () =>
      [...notifee.shown].map(id => ({ id })),
    cancelNotification: async id =>
      [notifee.listed, notifee.armed, notifee.shown].forEach(kept =>
        kept.delete(id),
      ),
    async createTriggerNotification(notification, { timestamp, alarmManager }) {
      if (timestamp <= Date.now()) {
        throw new Error("'trigger.timestamp' date must be in the future.");
      }
      notifee.listed.set(notification.id, { ...notification, timestamp });
      if (
        notifee.alarm ||
        alarmManager.type === AlarmType.SET_AND_ALLOW_WHILE_IDLE
      ) {
        notifee.armed.add(notification.id);
      }
    },
  };
  return notifee;
}

let notifee, linking, push;
const DAYS = ['2027-03-11', '2027-03-12'];
const setTime = time => jest.setSystemTime(new Date(`${DAYS[0]}T${time}`));
const schedule = (childId, days = DAYS, title = 'Anu') =>
  push.schedule('18:00', {
    childId,
    days,
    title,
    body: 'Play',
    channelName: 'Reminders',
  });
const event = (type, childId) => ({
  type,
  detail: { notification: { id: `${childId}/${DAYS[0]}/18:00` } },
});

beforeEach(() => {
  jest.useFakeTimers();
  setTime('12:00');
  notifee = notifeeDouble();
  linking = { openSettings: jest.fn() };
  push = createPush(
    {
      ...notificationTypes,
      ...androidTypes,
      ...triggerTypes,
      default: notifee,
    },
    linking,
    true,
  );
});
afterEach(() => jest.useRealTimers());

test('each day gets a notification at the local time, which opens the app', async () => {
  await schedule('anu', DAYS, '<b>Anu & Co');
  const [first, second] = notifee.listed.values();
  expect(second.timestamp).toBe(new Date(2027, 2, 12, 18).getTime());
  expect(first).toMatchObject({
    title: '&lt;b&gt;Anu &amp; Co',
    android: { channelId: notifee.channelId, pressAction: { id: 'default' } },
  });
  expectToExist([
    inClient(
      `android/app/src/main/res/drawable-mdpi/${first.android.smallIcon}.png`,
    ),
  ]);
});

test('without the permission for exact alarms it still rings, and says that it may be late', async () => {
  notifee.alarm = 0;
  await schedule('anu');
  expect(notifee.armed.size).toBe(2);
  expect(await push.delivery()).toBe('blocked');
  await push.registerToken();
  expect(await push.delivery()).toBe('late');
  notifee.channelBlocked = true;
  expect(await push.delivery()).toBe('blocked');
});

test('a time that has passed is neither planned nor, if its alarm is late, cancelled', async () => {
  await schedule('anu');
  setTime('18:10');
  await schedule('anu');
  await schedule('nomin');
  expect([...notifee.armed]).toEqual([
    'anu/2027-03-11/18:00',
    'anu/2027-03-12/18:00',
    'nomin/2027-03-12/18:00',
  ]);
});

test('alarms that the system has dropped are set again', async () => {
  await schedule('anu');
  notifee.armed.clear();
  await schedule('anu');
  expect(notifee.armed.size).toBe(2);
});

test('a completed day’s notification is taken down, and a sibling’s is left', async () => {
  notifee.shown.add('anu/2027-03-11/18:00').add('nomin/2027-03-11/18:00');
  await schedule('anu', DAYS.slice(1));
  expect([...notifee.shown]).toEqual(['nomin/2027-03-11/18:00']);
  await push.cancel('anu');
  expect(await push.scheduledChildren()).toEqual(['nomin']);
});

test('a tap is heard in front, before the app has started, and as its launch', async () => {
  const listener = jest.fn();
  await notifee.behind(event(EventType.PRESS, 'early'));
  notifee.launchedBy = event(EventType.PRESS, 'launch').detail;
  const leave = push.onReceive(listener);
  await notifee.inFront(event(EventType.DELIVERED, 'untapped'));
  await notifee.inFront(event(EventType.PRESS, 'front'));
  leave();
  await notifee.inFront(event(EventType.PRESS, 'late'));
  expect(listener.mock.calls.flat()).toEqual(['early', 'launch', 'front']);
});

test('the launch tap is not replayed to a later subscriber', async () => {
  notifee.launchedBy = event(EventType.PRESS, 'anu').detail;
  const unsubscribe = push.onReceive(jest.fn());
  await jest.runAllTimersAsync();
  unsubscribe();

  const laterListener = jest.fn();
  push.onReceive(laterListener);
  await jest.runAllTimersAsync();
  expect(laterListener).not.toHaveBeenCalled();
});

test('a launch tap from an earlier day is ignored', async () => {
  const listener = jest.fn();
  notifee.launchedBy = event(EventType.PRESS, 'anu').detail;
  jest.setSystemTime(new Date(`${DAYS[1]}T08:00`));
  push.onReceive(listener);
  await jest.runAllTimersAsync();
  expect(listener).not.toHaveBeenCalled();
});

test('a displayed notification expires at the end of its day', async () => {
  await schedule('anu');
  const [{ timestamp, android }] = notifee.listed.values();
  expect(new Date(timestamp + android.timeoutAfter)).toEqual(
    new Date(`${DAYS[0]}T23:59:59.999`),
  );
});

test('openSettings opens the exact alarm permission for late delivery', async () => {
  await push.openSettings('late');
  expect(notifee.openAlarmPermissionSettings).toHaveBeenCalled();
});

test('openSettings opens the app’s settings for blocked delivery', async () => {
  await push.openSettings('blocked');
  expect(linking.openSettings).toHaveBeenCalled();
});
