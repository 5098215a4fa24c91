import type { Clock } from '../../client/src/device/types';

// Only the dev server writes this tag.
const offsetMs = Number(
  document.querySelector<HTMLMetaElement>('meta[name=clock-offset-ms]')
    ?.content ?? 0,
);

export const browserClock: Clock = {
  now: () => new Date(Date.now() + offsetMs),
  monotonic: () => performance.now(),
};
