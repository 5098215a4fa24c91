import { locationApi } from '@unaga/core';
import { noop } from 'es-toolkit';
import type { Api } from '../api/api';
import { detailOf } from '../api/ApiError';
import type { LocationAccess } from '../device/location';
import type { Device } from '../device/types';
import { reportsHere, type ChildSharing } from '../store/sharing';
import { watch, type Store } from '../store/store';
import { createRetryingTask } from '../lib/retryingTask';
import { scheduleReports } from './schedule';
import { openSwitches } from './switches';

const stopped = { switchOffs: null, trouble: null };

const dependsOnPermission = (state: ChildSharing) =>
  reportsHere(state) || state.access === 'refused';

/** Only `switchOn` starts reporting. What the server says can only end it. */
export async function startSharingController(
  device: Device,
  api: Api,
  store: Store,
) {
  const { background, clock, locator } = device;
  const switches = await openSwitches(device.storage, store);
  let schedule: ReturnType<typeof scheduleReports> | null = null;
  let toggleCount = 0;

  async function readServer(id: string) {
    const toggleCountAtStart = toggleCount;
    const wasSwitchOffPending = switches.of(id).offOwed;
    const { switchOffs, sharingOn, viewers, now } = await api.sendAs(
      id,
      locationApi.sharing,
      { id },
    );
    const overtaken = switchOffs > (switches.of(id).switchOffs ?? Infinity);
    // `sharingOn` may be out of date if this request raced with a switch-off.
    const isReplyStale =
      wasSwitchOffPending || toggleCountAtStart !== toggleCount;
    switches.change(id, {
      viewers,
      ...(!isReplyStale && { onMap: sharingOn }),
      ...(overtaken && stopped),
    });
    return { switchOffs, skewMs: Date.parse(now) - clock.now().getTime() };
  }

  const owedSwitchOffs = createRetryingTask(async () => {
    for (const id of switches.filterChildIds(({ offOwed }) => offOwed)) {
      await api.sendAs(id, locationApi.switchOff, { id });
      switches.change(id, { offOwed: false, onMap: false });
    }
  });

  const refreshing = createRetryingTask(async () => {
    const id = switches.openChild();
    if (id) {
      await readServer(id);
    }
  });

  function switchOff(id: string) {
    toggleCount += 1;
    switches.change(id, { ...stopped, offOwed: true });
    return owedSwitchOffs.run().catch(noop);
  }

  /** A permission withdrawn later counts as switching off. */
  async function applyPermission(access: LocationAccess) {
    const affectedIds = switches.filterChildIds(dependsOnPermission);
    affectedIds.forEach(id => switches.change(id, { access }));
    if (access === 'refused') {
      await Promise.all(switches.filterChildIds(reportsHere).map(switchOff));
    }
  }

  /** Each try takes a new fix, so no point ever waits on the device. Answers whether one was sent. */
  async function report(id: string) {
    const { switchOffs } = switches.of(id);
    const isWanted = () =>
      switches.reportingChild() === id &&
      switches.of(id).switchOffs === switchOffs;
    const note: typeof switches.change = (...change) =>
      isWanted() && switches.change(...change);

    try {
      const access = await locator.access();
      await applyPermission(access);
      if (access === 'inFront' && !background.isInFront()) {
        return false;
      }
      const { skewMs } = await readServer(id);
      const fix = isWanted() && (await locator.locate());
      if (!fix || !isWanted() || switchOffs === null) {
        note(id, { trouble: 'noFix' });
        return false;
      }
      const recordedAt = new Date(Date.parse(fix.recordedAt) + skewMs);
      await api.sendAs(id, locationApi.report, {
        id,
        input: { ...fix, recordedAt: recordedAt.toISOString(), switchOffs },
      });
      note(id, { onMap: true, trouble: null });
      return true;
    } catch (error) {
      const overtaken = detailOf(error).code === 'sharing_switched_off';
      note(
        id,
        overtaken ? { ...stopped, onMap: false } : { trouble: 'unsent' },
      );
      return false;
    }
  }

  function follow(id: string | null) {
    schedule?.stop();
    schedule = id ? scheduleReports(device, () => report(id)) : null;
  }

  follow(switches.reportingChild());
  const subscriptions = [
    switches.stop,
    owedSwitchOffs.stop,
    refreshing.stop,
    watch(store, switches.reportingChild, follow),
    watch(store, switches.openChild, refreshing.request),
    background.onWake(owedSwitchOffs.run),
  ];

  return {
    /** Fails, and leaves the switch off, unless the server can be reached. */
    async switchOn(id: string) {
      const toggleCountAtStart = ++toggleCount;
      const access = await locator.ask();
      switches.change(id, { access });
      if (access !== 'refused') {
        await owedSwitchOffs.run();
        const { switchOffs } = await readServer(id);
        // The child may have switched off again while this waited.
        if (toggleCountAtStart === toggleCount) {
          switches.change(id, { switchOffs });
        }
      }
    },
    switchOff,
    askForAlways: () => locator.askForAlways().then(applyPermission, noop),
    refresh: refreshing.request,
    catchUp() {
      owedSwitchOffs.request();
      refreshing.request();
      void schedule?.catchUp();
      // The permission may have changed in the system settings while the app was in the background.
      if (switches.filterChildIds(dependsOnPermission).length > 0) {
        locator.access().then(applyPermission, noop);
      }
    },
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      follow(null);
    },
  };
}
