import { partition, uniq } from 'es-toolkit';
import type { PushService } from '../../client/src/device/types';
import { getTriggerTimeMs } from '../../client/src/device/triggerTime';
import { browserClock } from './clock';
import './push.css';

interface Ring {
  childId: string;
  at: number;
  title: string;
  body: string;
}

const getNowMs = () => browserClock.now().getTime();

const element = (tag: string, textContent = '') =>
  Object.assign(document.createElement(tag), { textContent });

/** Rings in the page, and also as the browser's own notification where that is allowed. A closed page rings when it is next opened. */
export function browserPush(phone: string): PushService {
  const key = `${phone}-reminders`;
  const read = (): Ring[] => JSON.parse(localStorage.getItem(key) ?? '[]');
  const listeners = new Set<(childId: string) => void>();
  const showing = new Map<string, { at: number; dismiss(): void }>();
  const shade = Object.assign(element('div'), { className: 'shade' });
  let timer: ReturnType<typeof setTimeout> | undefined;

  function show({ childId, at, title, body }: Ring) {
    showing.get(childId)?.dismiss();
    const own =
      Notification.permission === 'granted'
        ? new Notification(title, { body, tag: childId })
        : null;
    const banner = Object.assign(element('div'), {
      role: 'alert',
      ariaLabel: 'Notification',
    });

    function dismiss() {
      own?.close();
      banner.remove();
      showing.delete(childId);
    }
    function tap() {
      dismiss();
      focus();
      listeners.forEach(listener => listener(childId));
    }

    const words = Object.assign(element('button'), { onclick: tap });
    words.append(element('strong', title), element('span', body));
    banner.append(
      words,
      Object.assign(element('button', '×'), {
        ariaLabel: 'Dismiss',
        onclick: dismiss,
      }),
    );
    own?.addEventListener('click', tap);
    document.body.appendChild(shade).append(banner);
    showing.set(childId, { at, dismiss });
  }

  function arm(rings: Ring[]) {
    const [due, ahead] = partition(rings, ({ at }) => at <= getNowMs());
    localStorage.setItem(key, JSON.stringify(ahead));
    due.forEach(show);
    clearTimeout(timer);
    if (ahead.length > 0) {
      timer = setTimeout(
        () => arm(read()),
        Math.min(...ahead.map(({ at }) => at)) - getNowMs(),
      );
    }
  }

  function replace(childId: string, rings: Ring[]) {
    const shown = showing.get(childId);
    if (!rings.some(({ at }) => at === shown?.at)) {
      shown?.dismiss();
    }
    const [own, others] = partition(read(), ring => ring.childId === childId);
    const isToCome = ({ at }: Ring) =>
      at > getNowMs() || own.some(ring => ring.at === at);
    arm([...others, ...rings.filter(isToCome)]);
  }

  arm(read());

  return {
    async registerToken() {
      await Notification.requestPermission();
    },
    // A page cannot open the browser's settings.
    async openSettings() {
      await Notification.requestPermission();
    },
    async delivery() {
      const { state } = await navigator.permissions.query({
        name: 'notifications',
      });
      return state === 'denied' ? 'blocked' : 'on_time';
    },
    schedule: async (reminderTime, { childId, days, title, body }) =>
      replace(
        childId,
        days.map(day => ({
          childId,
          at: getTriggerTimeMs(day, reminderTime),
          title,
          body,
        })),
      ),
    cancel: async childId => replace(childId, []),
    scheduledChildren: async () => uniq(read().map(({ childId }) => childId)),
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
