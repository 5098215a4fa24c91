import plist from 'plist';
import { createElement } from 'react';
import { renderToString } from 'react-dom/server';
import { createLocator } from '../../src/device/native/locator';
import { createMapView } from '../../src/device/native/map';
import { expectToExist, inClient, read } from './projectFiles';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const BACKGROUND = 'android.permission.ACCESS_BACKGROUND_LOCATION';
const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';

/** As on Android 11+, a request that combines BACKGROUND with other permissions grants none. */
function createPermissionsMock(grantablePermissions, statuses = {}) {
  const checkMultiple = async names =>
    Object.fromEntries(names.map(name => [name, statuses[name] ?? 'denied']));
  return {
    checkMultiple,
    requestMultiple: jest.fn(names => {
      const isCombinedRequest = names.includes(BACKGROUND) && names.length > 1;
      for (const name of names) {
        statuses[name] =
          grantablePermissions.includes(name) && !isCombinedRequest
            ? 'granted'
            : 'blocked';
      }
      return checkMultiple(names);
    }),
  };
}

/** Like the library, returns a cached position without `maximumAge`, and never calls back without a signal or `timeout`. */
function createGeolocationMock({ signal = true } = {}) {
  const createPosition = timestamp => ({
    coords: { latitude: 47.9, longitude: 106.9, accuracy: 12, speed: 3 },
    timestamp: Date.parse(timestamp),
  });
  const watches = new Set();
  return {
    watches,
    getCurrentPosition(succeed, fail, { maximumAge = Infinity, timeout }) {
      if (maximumAge > 60_000) {
        succeed(createPosition('2027-03-10T04:00:00Z'));
      } else if (signal) {
        succeed(createPosition('2027-03-11T04:00:00Z'));
      } else if (timeout < 30_000) {
        fail({ code: 3, message: 'Location request timed out' });
      }
    },
    watchPosition() {
      const watchId = 0;
      watches.add(watchId);
      return watchId;
    },
    clearWatch: id => watches.delete(id),
  };
}

test.each([
  [[], 'refused', 'refused'],
  [[COARSE], 'inFront', 'inFront'],
  [[FINE, COARSE, BACKGROUND], 'inFront', 'always'],
])('on Android, granting %j gives %s, then %s', async (granted, ...access) => {
  const permissions = createPermissionsMock(granted);
  const locator = createLocator(createGeolocationMock(), permissions, true);
  expect(await locator.access()).toBe('refused');
  expect(permissions.requestMultiple).not.toHaveBeenCalled();
  expect([await locator.ask(), await locator.askForAlways()]).toEqual(access);
});

test('Android 9 and iOS need only one permission request', async () => {
  const android9 = createPermissionsMock([FINE], {
    [BACKGROUND]: 'unavailable',
  });
  const ios = createPermissionsMock([WHEN_IN_USE]);
  expect(await createLocator(null, android9, true).ask()).toBe('always');
  expect(await createLocator(null, ios, false).ask()).toBe('always');
});

test('on iOS, a blocked permission gives refused', async () => {
  const permissions = createPermissionsMock([], { [WHEN_IN_USE]: 'blocked' });
  expect(await createLocator(null, permissions, false).ask()).toBe('refused');
});

test('locate() returns a fresh position with its timestamp', async () => {
  expect(await createLocator(createGeolocationMock()).locate()).toEqual({
    lat: 47.9,
    lng: 106.9,
    accuracyM: 12,
    recordedAt: '2027-03-11T04:00:00.000Z',
  });
});

test('locate() returns null after a timeout', async () => {
  expect(
    await createLocator(createGeolocationMock({ signal: false })).locate(),
  ).toBeNull();
});

test('stayAwake() holds a position watch on iOS only', () => {
  const geolocation = createGeolocationMock();
  createLocator(geolocation, null, true).stayAwake();
  expect(geolocation.watches.size).toBe(0);
  const stop = createLocator(geolocation, null, false).stayAwake();
  expect(geolocation.watches.size).toBe(1);
  stop();
  expect(geolocation.watches.size).toBe(0);
});

test('createMapView() returns null without an API key', () => {
  expect(
    [undefined, '', ' ', 'key'].map(key => createMapView({}, key)),
  ).toEqual([null, null, null, expect.any(Function)]);
});

test('each pin is a marker on a Google map with the toolbar disabled', () => {
  const maps = {
    default: jest.fn(({ children }) => children),
    Marker: jest.fn(({ children }) => children),
    Circle: () => null,
  };
  const pins = [{ id: 'one', lat: 47.9, lng: 106.9, drawing: 'fox' }];
  const MapView = createMapView(maps, 'key');

  expect(renderToString(createElement(MapView, { region: {}, pins }))).toBe(
    'fox',
  );
  expect(maps.default.mock.lastCall[0]).toMatchObject({
    provider: 'google',
    toolbarEnabled: false,
  });
  expect(maps.Marker.mock.lastCall[0].coordinate).toEqual({
    latitude: 47.9,
    longitude: 106.9,
  });
});

test('Android reads the Maps key from the build settings', () => {
  expect(read('android/app/build.gradle')).toMatch(
    /"mapsKey".*"MAPS_KEY_ANDROID"/,
  );
  expect(read('android/app/src/main/AndroidManifest.xml')).toMatch(
    /geo\.API_KEY.*\{mapsKey}/,
  );
});

test('both Android libraries get the same play-services-location version', () => {
  const versions = read('android/build.gradle').match(
    /(?<=ServicesLocationVersion = ).+/g,
  );
  expect(versions).toEqual([versions[0], versions[0]]);
});

test('iOS declares background location, with usage descriptions in both languages', () => {
  const info = plist.parse(read('ios/Unaga/Info.plist'));
  expect(info.UIBackgroundModes).toEqual(['fetch', 'location']);
  expect(info).toHaveProperty('NSLocationWhenInUseUsageDescription');
  for (const key of Object.keys(info).filter(name =>
    name.endsWith('UsageDescription'),
  )) {
    expect(read('ios/Unaga/en.lproj/InfoPlist.strings')).toContain(
      `${key} = "${info[key]}";`,
    );
    expect(read('ios/Unaga/mn.lproj/InfoPlist.strings')).toContain(key);
  }
});

test.each(['PreciseLocation', 'EmailsOrTextMessages'])(
  'the iOS privacy manifest declares %s',
  dataType => {
    const manifest = plist.parse(read('ios/Unaga/PrivacyInfo.xcprivacy'));
    expect(manifest.NSPrivacyCollectedDataTypes).toContainEqual(
      expect.objectContaining({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeTracking: false,
      }),
    );
  },
);

test('the files that set up permissions and the map on iOS exist', () => {
  const podfile = read('ios/Podfile');
  expectToExist(
    [
      `${podfile.match(/require_relative '(.+)'/)[1]}.rb`,
      podfile.match(/Google', :path => '(.+)'/)[1],
      read('ios/Unaga.xcconfig').match(/BRIDGING_HEADER = (.+)/)[1],
    ].map(file => inClient('ios', file)),
  );
});
