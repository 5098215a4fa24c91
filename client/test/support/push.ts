import { getTriggerTimeMs } from '../../src/device/triggerTime';

/** A PushService that records its calls. As on a phone, what is planned outlives the app. */
export function recordingPush(now) {
  const listeners = new Set();
  const push = {
    calls: [],
    pending: [],
    mostPending: 0,
    /** What the person will answer when the system asks. */
    answer: 'on_time',
    allowed: 'blocked',

    /** Takes what the clock has reached. */
    ring() {
      const due = push.pending.filter(({ at }) => at <= now());
      push.pending = push.pending.filter(({ at }) => at > now());
      return due;
    },
    tap: childId => listeners.forEach(listener => listener(childId)),

    async registerToken() {
      push.calls.push(['registerToken']);
      push.allowed = push.answer;
    },
    delivery: async () => push.allowed,
    async schedule(reminderTime, { days, ...reminder }) {
      push.calls.push(['schedule', reminderTime, reminder.childId]);
      push.pending = [
        ...push.pending.filter(({ childId }) => childId !== reminder.childId),
        ...days
          .map(day => ({
            ...reminder,
            day,
            reminderTime,
            at: getTriggerTimeMs(day, reminderTime),
          }))
          .filter(({ at }) => at > now()),
      ];
      push.mostPending = Math.max(push.mostPending, push.pending.length);
    },
    async cancel(childId) {
      push.calls.push(['cancel', childId]);
      push.pending = push.pending.filter(ring => ring.childId !== childId);
    },
    scheduledChildren: async () => [
      ...new Set(push.pending.map(({ childId }) => childId)),
    ],
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return push;
}
