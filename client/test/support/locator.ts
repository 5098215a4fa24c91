import { CITY_SQUARE } from '../../../backend/test/support/client';

export function testLocator(now) {
  const locator = {
    granted: 'always',
    /** Null where there is no signal. */
    place: CITY_SQUARE,
    /** A fix comes once this has settled. */
    searching: Promise.resolve(),
    fixesAsked: 0,
    awake: false,
    access: async () => locator.granted,
    ask: async () => locator.granted,
    async locate() {
      locator.fixesAsked += 1;
      await locator.searching;
      return (
        locator.place && { ...locator.place, recordedAt: now().toISOString() }
      );
    },
    stayAwake() {
      locator.awake = true;
      return () => (locator.awake = false);
    },
  };
  return locator;
}
