import { setImmediate } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import { startRuntime } from '../../src/runtime';
import { testLocator } from '../support/locator';
import { recordingPush } from '../support/push';

/** A phone that runs the app's real runtime, and whose storage outlives a killed app. */
export function createDevice(name, proxy, getServerTime) {
  const entries = new Map();
  const secrets = new Map();
  let appProcess;

  const getTime = () =>
    new Date(getServerTime().getTime() + device.clockOffsetMs);

  const network = {
    chooseFault: path =>
      path.includes(device.faultPath) ? device.fault : null,
    /** Schedules skip hours at a time, and no real request stays in flight that long. */
    isExpired: (path, body) =>
      path.endsWith('/sync') &&
      JSON.parse(body).sentAt !== getTime().toISOString(),
  };

  async function launch() {
    const link = proxy.openLink(network);
    const current = { link, isAlive: true, writesBeforeKill: Infinity };
    appProcess = current;

    /** Applies one entry at a time, and never settles once the process is dead. */
    async function mutate(items, applyItem) {
      await setImmediate();
      for (const item of device.reverseWrites ? items.toReversed() : items) {
        if (current.writesBeforeKill-- === 0) {
          current.isAlive = false;
          link.close();
        }
        if (!current.isAlive) {
          return new Promise(noop);
        }
        applyItem(item);
      }
    }

    device.app = await startRuntime({
      name,
      apiUrl: link.url,
      locale: 'en',
      clock: { now: getTime, monotonic: () => performance.now() },
      storage: {
        keys: async () => [...entries.keys()],
        read: async keys =>
          Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
        write: written =>
          mutate(Object.entries(written), entry => entries.set(...entry)),
        remove: keys => mutate(keys, key => entries.delete(key)),
      },
      secrets: {
        read: async key => secrets.get(key) ?? null,
        write: (key, secret) => mutate([key], () => secrets.set(key, secret)),
        remove: key => mutate([key], () => secrets.delete(key)),
      },
      push: recordingPush(getTime),
      locator: testLocator(getTime),
      background: { isInFront: () => true, onWake: () => noop },
      network: { onChange: () => noop },
    });
  }

  const device = {
    name,
    app: null,
    memberId: null,
    clockOffsetMs: 0,
    hasClockJumped: false,
    fault: null,
    /** `fault` applies to the paths that contain this text. */
    faultPath: '',
    /** Storage promises no order among the entries of one write. */
    reverseWrites: false,
    getTime,
    launch,
    getState: () => device.app.store.getState(),
    getPractice: () => device.getState().practices[device.memberId].practice,
    getPracticeController: () =>
      device.app.practiceControllers.get(device.memberId),
    listKeys: () => [...entries.keys()],
    killAfterWrites(writeCount) {
      appProcess.writesBeforeKill = writeCount;
    },
    /** Resolves to false if the app was killed before its saves finished. */
    async waitForSaves() {
      for (let turn = 0; turn < 8; turn++) {
        await setImmediate();
      }
      return appProcess.isAlive;
    },
    kill() {
      appProcess.isAlive = false;
      appProcess.link.close();
      device.app.stop();
      device.app = null;
    },
  };
  return device;
}
