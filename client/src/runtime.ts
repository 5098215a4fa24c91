import { authApi, type Tokens } from '@unaga/core';
import { compact, noop } from 'es-toolkit';
import { createApi } from './api/api';
import { createFamilyChat } from './chat/familyChat';
import type { Device } from './device/types';
import { createTranslator } from './i18n';
import { keepSharing } from './sharing/sharingKeeper';
import { familyData } from './store/familyData';
import { memberOf, profiles, selectOpenProfile } from './store/profiles';
import { createStore, watch, type State } from './store/store';
import { startLiveChannel } from './sync/liveChannel';
import { keepPractice, type PracticeKeeper } from './sync/practiceKeeper';
import { parseStored, storageKey } from './sync/stored';

const PROFILES_KEY = storageKey('profiles');

/** The app without its screens. It starts from the device's storage alone and never waits for the network. */
export async function startRuntime(device: Device) {
  const { storage } = device;
  const stored = parseStored<State['profiles']>(
    (await storage.read([PROFILES_KEY]))[PROFILES_KEY],
  );
  const api = createApi(device, (id, because) =>
    forget(id, because).catch(noop),
  );
  const store = createStore(api, stored ? { profiles: stored } : {});
  const chat = createFamilyChat(storage, api, store);
  const keepers = new Map<string, PracticeKeeper>();

  const selectLocale = (state: State) =>
    selectOpenProfile(state)?.locale ??
    state.profiles.chosenLocale ??
    device.locale;
  const translator = createTranslator(selectLocale(store.getState()));

  async function keeperOf(childId: string) {
    const keeper =
      keepers.get(childId) ??
      (await keepPractice(childId, device, api, store.dispatch));
    keepers.set(childId, keeper);
    return keeper;
  }

  async function forget(id: string, because: string | null) {
    const keeper = keepers.get(id);
    keepers.delete(id);
    const closing = keeper?.close(because === 'child_removed');
    const leavingChat = chat.forget(id, because === 'child_removed');
    store.dispatch(profiles.actions.signedOut({ id, because }));
    await Promise.all([closing, leavingChat, api.forgetTokens(id)]);
  }

  async function signIn(tokens: Tokens) {
    const profile = await api.send(authApi.profile, {}, tokens.accessToken);
    const { id } = memberOf(profile);
    await api.keepTokens(id, tokens);
    if (profile.kind === 'child') {
      try {
        // Without this, a child who took the test elsewhere would be offered it again.
        await (await keeperOf(id)).sync.run();
      } catch (error) {
        await forget(id, null);
        throw error;
      }
    }
    store.dispatch(profiles.actions.signedIn(profile));
  }

  async function signOut(id: string) {
    // Offline, the device still lets go of its tokens, and unsent practice waits for the next sign-in.
    const sent = keepers.get(id)?.sync.run() ?? Promise.resolve();
    await sent.then(() => api.sendAs(id, authApi.signOut)).catch(noop);
    await forget(id, null);
  }

  /** For whenever the server may have become reachable, or may have news. */
  function catchUp() {
    sharing.catchUp();
    live.wake();
    chat.catchUp();
    keepers.forEach(keeper => keeper.sync.request());
    store.dispatch(familyData.internalActions.onFocus());
  }

  watch(store, selectLocale, locale => translator.changeLanguage(locale));
  watch(
    store,
    state => state.profiles.openId,
    () => store.dispatch(familyData.util.resetApiState()),
  );
  // A write that fails is made good by the next change, which writes everything again.
  watch(
    store,
    state => state.profiles,
    value =>
      storage.write({ [PROFILES_KEY]: JSON.stringify(value) }).catch(noop),
  );

  const children = compact(
    Object.values(store.getState().profiles.held),
  ).filter(({ kind }) => kind === 'child');
  await Promise.all(children.map(({ id }) => keeperOf(id)));
  const sharing = await keepSharing(device, api, store);
  const live = startLiveChannel(device, api, store, chat.follow);
  live.onChange('location', sharing.refresh);
  live.onChange('children', () =>
    keepers.forEach(keeper => keeper.sync.request()),
  );
  const stopListening = device.network.onChange(
    connected => connected && catchUp(),
  );
  catchUp();

  function stop() {
    stopListening();
    live.stop();
    sharing.stop();
    keepers.forEach(keeper => keeper.close(false));
  }

  return {
    api,
    store,
    translator,
    live,
    chat,
    sharing,
    keepers: keepers as ReadonlyMap<string, PracticeKeeper>,
    signIn,
    signOut,
    catchUp,
    stop,
  };
}

export type Runtime = Awaited<ReturnType<typeof startRuntime>>;
