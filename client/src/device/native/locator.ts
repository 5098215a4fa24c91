import { noop } from 'es-toolkit';
import type Geolocation from 'react-native-geolocation-service';
import type Permissions from 'react-native-permissions';
import type { Permission } from 'react-native-permissions';
import type { LocationAccess, Locator } from '../location';

// Android lets people give only their rough place, which is enough.
const ANDROID_IN_FRONT: Permission[] = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
];
const ANDROID_ALWAYS: Permission[] = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
];
// A watch begun in front carries on behind other apps, so iOS needs no second permission.
const IOS: Permission[] = ['ios.permission.LOCATION_WHEN_IN_USE'];

const oneFix = {
  accuracy: { android: 'high', ios: 'hundredMeters' },
  // Left alone, the library waits for ever and accepts a fix of any age. A background run has 30 seconds in all.
  timeout: 15_000,
  maximumAge: 30_000,
  distanceFilter: 0,
  // Its dialog needs a screen, and would come up in the middle of a game.
  showLocationDialog: false,
  forceRequestLocation: true,
} as const;

export function createLocator(
  geolocation: typeof Geolocation,
  permissions: typeof Permissions,
  isAndroid: boolean,
): Locator {
  const inFront = isAndroid ? ANDROID_IN_FRONT : IOS;
  const always = isAndroid ? ANDROID_ALWAYS : IOS;

  const hasAny = async (names: Permission[]) =>
    Object.values(await permissions.checkMultiple(names)).some(
      // Before Android 10 the background needs no permission of its own.
      status =>
        status === 'granted' ||
        (status === 'unavailable' && names === ANDROID_ALWAYS),
    );

  async function access(): Promise<LocationAccess> {
    if (!(await hasAny(inFront))) {
      return 'refused';
    }
    return (await hasAny(always)) ? 'always' : 'inFront';
  }

  const askFor = (names: Permission[]) => async () => {
    if (!(await hasAny(names))) {
      await permissions.requestMultiple(names);
    }
    return access();
  };

  return {
    access,
    ask: askFor(inFront),
    askForAlways: askFor(always),
    locate: () =>
      new Promise(resolve =>
        geolocation.getCurrentPosition(
          ({ coords, timestamp }) =>
            resolve({
              lat: coords.latitude,
              lng: coords.longitude,
              accuracyM: coords.accuracy,
              recordedAt: new Date(timestamp).toISOString(),
            }),
          () => resolve(null),
          oneFix,
        ),
      ),
    stayAwake() {
      // Android wakes the app by itself. iOS lets it run only while it watches the position.
      if (isAndroid) {
        return noop;
      }
      const watch = geolocation.watchPosition(noop, noop, {
        accuracy: { ios: 'hundredMeters' },
        showsBackgroundLocationIndicator: true,
      });
      return () => geolocation.clearWatch(watch);
    },
    openSettings: () => permissions.openSettings().catch(noop),
  };
}
