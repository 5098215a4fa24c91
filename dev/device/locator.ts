import { noop } from 'es-toolkit';
import type { Locator } from '../../client/src/device/location';
import { browserClock } from './clock';

// `?location=foreground` simulates Android with the background permission refused.
const grantedAccess =
  new URLSearchParams(location.search).get('location') === 'foreground'
    ? 'inFront'
    : 'always';

const position = () =>
  new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, {
      timeout: 15_000,
    }),
  );

export const browserLocator: Locator = {
  async access() {
    const { state } = await navigator.permissions.query({
      name: 'geolocation',
    });
    return state === 'denied' ? 'refused' : grantedAccess;
  },
  // A browser asks only when it is asked for a position.
  ask: () =>
    position().then(
      () => grantedAccess,
      ({ code, PERMISSION_DENIED }: GeolocationPositionError) =>
        code === PERMISSION_DENIED ? 'refused' : grantedAccess,
    ),
  askForAlways: () => browserLocator.access(),
  locate: () =>
    position().then(
      ({ coords }) => ({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        recordedAt: browserClock.now().toISOString(),
      }),
      () => null,
    ),
  stayAwake: () => noop,
  openSettings: () =>
    // eslint-disable-next-line no-alert
    alert(
      'A page cannot open the browser’s settings. Allow location beside the address bar.',
    ),
};
