import { localDay, remindersApi, utcOffsetOf } from '@unaga/core';
import { difference, noop, sortBy } from 'es-toolkit';
import type { i18n } from 'i18next';
import type { Api } from '../api/api';
import type { Device } from '../device/types';
import { watch, type State, type Store } from '../store/store';
import { createRetryingTask } from '../lib/retryingTask';
import { daysToRing, selectReminderFacts } from './plan';

/** Keeps the device's notifications in line with its children's reminders, and the server told of how they stand. */
export function startReminders(
  { push, clock }: Pick<Device, 'push' | 'clock'>,
  api: Api,
  store: Store,
  translator: i18n,
) {
  const factsOf = (state: State) =>
    selectReminderFacts(state, localDay(clock.now()));
  /** What the server last heard from each child's sign-in. */
  const told = new Map<string, string>();
  let askedPermission = false;

  const registering = createRetryingTask(async () => {
    const delivery = await push.delivery();
    await Promise.all(
      factsOf(store.getState()).map(async ({ childId, reminderTime }) => {
        const input = { reminderTime, delivery };
        if (told.get(childId) !== JSON.stringify(input)) {
          await api.sendAs(childId, remindersApi.register, {
            id: childId,
            input,
          });
          told.set(childId, JSON.stringify(input));
        }
      }),
    );
  });

  const planning = createRetryingTask(async () => {
    const planned = await push.scheduledChildren();
    const today = localDay(clock.now());
    const wanted = factsOf(store.getState()).filter(
      ({ reminderTime }) => reminderTime,
    );

    // Slots are freed before a newcomer takes any, so the system's limit holds at every moment.
    for (const childId of difference(
      planned,
      wanted.map(facts => facts.childId),
    )) {
      await push.cancel(childId);
    }
    for (const facts of sortBy(wanted, [
      ({ childId }) => !planned.includes(childId),
    ])) {
      const t = translator.getFixedT(facts.locale);
      await push.schedule(facts.reminderTime!, {
        childId: facts.childId,
        days: daysToRing(today, facts.doneToday, wanted.length),
        title: t('reminders.title', { name: facts.nickname }),
        body: t(`reminders.body.${facts.band}`),
        channelName: t('reminders.channel'),
      });
    }
    registering.request();
  });

  const subscriptions = [
    watch(
      store,
      state =>
        JSON.stringify([
          localDay(clock.now()),
          utcOffsetOf(clock.now()),
          factsOf(state),
        ]),
      planning.request,
    ),
    // A profile that opens may have a new sign-in, which the server knows no plan of.
    watch(
      store,
      state => state.profiles.openId,
      openId => {
        if (openId && told.delete(openId)) {
          registering.request();
        }
      },
    ),
  ];

  return {
    /** The system may have dropped its alarms, or someone may have changed its settings. */
    requestPlan: planning.request,
    /** The same, settling when the server has been told. */
    plan: () => planning.run().then(registering.run),
    /** Only for when the app is in front. It asks once in a launch. */
    askPermission() {
      if (!askedPermission) {
        askedPermission = true;
        push.registerToken().then(planning.request, noop);
      }
    },
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      planning.stop();
      registering.stop();
    },
  };
}
