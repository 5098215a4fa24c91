import { createNetwork } from '../../src/device/native/network';

/** Probes Google unless told not to, and drops its listeners when it is configured. */
function netInfoDouble() {
  const listeners = new Set();
  return {
    probesGoogle: true,
    report: state => listeners.forEach(listener => listener(state)),
    configure({ reachabilityShouldRun }) {
      this.probesGoogle = reachabilityShouldRun();
      listeners.clear();
    },
    addEventListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

test('the probe of a Google server is off', () => {
  const netInfo = netInfoDouble();
  createNetwork(netInfo);
  expect(netInfo.probesGoogle).toBe(false);
});

test('a listener hears only whether to retry, until it leaves', () => {
  const netInfo = netInfoDouble();
  const listener = jest.fn();
  const leave = createNetwork(netInfo).onChange(listener);
  // With the probe off, iOS always reports the internet as unreachable.
  for (const isConnected of [false, true, null]) {
    netInfo.report({ isConnected, isInternetReachable: false });
  }
  leave();
  netInfo.report({ isConnected: false });
  expect(listener.mock.calls).toEqual([[false], [true], [true]]);
});
