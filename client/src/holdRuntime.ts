import { noop } from 'es-toolkit';
import type { Device } from './device/types';
import { startRuntime, type Runtime } from './runtime';

const running = new WeakMap<
  Device,
  { starting: Promise<Runtime>; holders: number }
>();

/** The screens may open during a background run. Both share one runtime, since two would overwrite each other's storage. */
export function holdRuntime(device: Device) {
  const shared = running.get(device) ?? {
    starting: startRuntime(device),
    holders: 0,
  };
  running.set(device, shared);
  shared.holders += 1;

  return {
    starting: shared.starting,
    release() {
      shared.holders -= 1;
      if (shared.holders === 0) {
        running.delete(device);
        shared.starting.then(runtime => runtime.stop(), noop);
      }
    },
  };
}
