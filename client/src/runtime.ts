import { noop } from 'es-toolkit';
import { createApi } from './api/api';
import { createFamilyChat } from './chat/familyChat';
import type { Device } from './device/types';
import { createTranslator } from './i18n';
import { persistProfiles } from './profiles/persistProfiles';
import { keepRoster } from './profiles/roster';
import { createSwitching } from './profiles/switching';
import { startReminders } from './reminders/reminders';
import { keepSharing } from './sharing/sharingKeeper';
import { openBufferedStorage } from './storage/bufferedStorage';
import { familyData } from './store/familyData';
import { selectAskedProfile, selectOpenProfile } from './store/profiles';
import { storageStatus } from './store/storageStatus';
import { createStore, watch, type State } from './store/store';
import { keepDashboards } from './sync/keepDashboards';
import { startLiveChannel } from './sync/liveChannel';

/** The app without its screens. It starts from the device's storage alone and never waits for the network. */
export async function startRuntime(platform: Device) {
  const api = createApi(platform, (id, because) => {
    roster.forget(id, because).catch(noop);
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
    roster.requestContact();
    reminders.requestPlan();
    store.dispatch(familyData.internalActions.onFocus());
  }

  watch(store, selectLocale, locale => translator.changeLanguage(locale));
  watch(
    store,
    state => state.profiles.openId,
    () => store.dispatch(familyData.util.resetApiState()),
  );

  const roster = await keepRoster(device, api, store, chat.forget);
  const sharing = await keepSharing(device, api, store);
  await keepDashboards(store, storage);
  const live = startLiveChannel(device, api, store, chat.follow);
  live.onChange('location', sharing.refresh);
  live.onChange('children', () =>
    roster.keepers.forEach(keeper => keeper.sync.request()),
  );
  const switching = createSwitching(device, api, store, roster);
  const reminders = startReminders(device, api, store, translator);
  const stopTaps = device.push.onReceive(switching.goTo);
  const stopWaking = device.background.onWake(() =>
    // A network that hangs may outlast the time that the system gives, so the first plan does not wait for it.
    Promise.allSettled([
      reminders.plan(),
      roster.syncChildren().then(reminders.plan),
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
    roster.stop();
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
    keepers: roster.keepers,
    signIn: roster.signIn,
    signOut: roster.signOut,
    switching,
    reminders,
    catchUp,
    stop,
  };
}

export type Runtime = Awaited<ReturnType<typeof startRuntime>>;
