import { noop } from 'es-toolkit';
import { createApi } from './api/api';
import { createFamilyChat } from './chat/familyChat';
import type { Device } from './device/types';
import { createTranslator } from './i18n';
import { persistDashboards } from './profiles/persistDashboards';
import { persistProfiles } from './profiles/persistProfiles';
import { createPinChecker } from './profiles/pins';
import { openSignIns } from './profiles/signIns';
import { createSwitching } from './profiles/switching';
import { startReminders } from './reminders/reminders';
import { startSharingController } from './sharing/sharingController';
import { openBufferedStorage } from './storage/bufferedStorage';
import { familyData } from './store/familyData';
import { selectAskedProfile, selectOpenProfile } from './store/profiles';
import { storageStatus } from './store/storageStatus';
import { createStore, watch, type State } from './store/store';
import { startLiveChannel } from './sync/liveChannel';
import { createPracticeControllers } from './sync/practiceControllers';

/** The app without its screens. It starts from the device's storage alone and never waits for the network. */
export async function startRuntime(platform: Device) {
  const api = createApi(platform, (id, errorCode) => {
    signIns.removeProfile(id, errorCode).catch(noop);
  });
  const store = createStore(api);
  const storage = await openBufferedStorage(platform.storage, outcome =>
    store.dispatch(storageStatus.actions.flushed(outcome)),
  );
  const device = { ...platform, storage };
  const stopPersisting = await persistProfiles(storage, store);
  const chat = createFamilyChat(storage, api, store);

  const selectLocale = (state: State) =>
    (selectOpenProfile(state) ?? selectAskedProfile(state))?.locale ??
    state.profiles.chosenLocale ??
    device.locale;
  const translator = createTranslator(selectLocale(store.getState()));

  /** For whenever the server may have become reachable, or may have news. */
  function catchUp() {
    storage.requestFlush();
    sharing.catchUp();
    live.wake();
    chat.catchUp();
    getServerTasks().forEach(task => task.request());
    void signIns.refreshClosedGuardians();
    reminders.requestPlan();
    store.dispatch(familyData.internalActions.onFocus());
  }

  watch(store, selectLocale, locale => translator.changeLanguage(locale));
  watch(
    store,
    state => state.profiles.openId,
    () => store.dispatch(familyData.util.resetApiState()),
  );

  const pins = createPinChecker(device, api);
  const practiceControllers = createPracticeControllers(
    device,
    api,
    store.dispatch,
    pins.syncWithServer,
  );
  const signIns = await openSignIns(device, api, store, {
    practiceControllers,
    pins,
    onRemoveProfile: chat.releaseThread,
  });
  const getServerTasks = () => [
    signIns.revocation,
    ...practiceControllers.getSyncTasks(),
  ];
  const sharing = await startSharingController(device, api, store);
  await persistDashboards(store, storage);
  const live = startLiveChannel(device, api, store, chat.follow);
  live.onChange('location', sharing.refresh);
  live.onChange('children', () =>
    practiceControllers.getSyncTasks().forEach(task => task.request()),
  );
  const switching = createSwitching(device, api, store, {
    practiceControllers,
    pins,
    signIns,
  });
  const reminders = startReminders(device, api, store, translator);
  const stopTaps = device.push.onReceive(switching.goTo);
  const stopWaking = device.background.onWake(() =>
    // A network that hangs may outlast the time that the system gives, so the first plan does not wait for it.
    Promise.allSettled([
      reminders.plan(),
      Promise.allSettled(getServerTasks().map(task => task.run())).then(
        reminders.plan,
      ),
    ]),
  );
  const stopListening = device.network.onChange(
    connected => connected && catchUp(),
  );
  catchUp();

  function stop() {
    stopListening();
    live.stop();
    sharing.stop();
    stopTaps();
    stopWaking();
    reminders.stop();
    signIns.revocation.stop();
    practiceControllers.stop();
    stopPersisting();
    storage.stop();
  }

  return {
    api,
    store,
    translator,
    live,
    chat,
    sharing,
    practiceControllers,
    signIn: signIns.signIn,
    signOut: signIns.signOut,
    switching,
    reminders,
    catchUp,
    stop,
  };
}

export type Runtime = Awaited<ReturnType<typeof startRuntime>>;
