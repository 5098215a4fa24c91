import { liveTopics, type LiveTopic } from '@unaga/core';
import type { Api } from '../api/api';
import { openLiveConnection, type LiveConnection } from '../api/live';
import type { Device } from '../device/types';
import { familyData } from '../store/familyData';
import {
  memberOf,
  selectOpenProfile,
  type HeldProfile,
} from '../store/profiles';
import { watch, type State, type Store } from '../store/store';

type Listener = (topics: readonly LiveTopic[]) => void;

/** Another profile, or the same guardian in a new family, needs another socket. */
function selectCaller(state: State) {
  const profile = selectOpenProfile(state);
  return profile && `${profile.id} ${memberOf(profile).familyId}`;
}

/** Keeps one socket, for whichever profile is open. A query that provides a topic as its tag is read again by itself. */
export function startLiveChannel(
  device: Device,
  api: Api,
  store: Store,
  onConnection: (
    profile: HeldProfile | undefined,
    connection: LiveConnection | null,
  ) => void,
) {
  const listeners = new Set<Listener>();
  let live: LiveConnection | null = null;

  function announce(topics: readonly LiveTopic[]) {
    store.dispatch(familyData.util.invalidateTags([...topics]));
    listeners.forEach(listener => listener(topics));
  }

  function follow(profile?: HeldProfile) {
    live?.close();
    live = profile ? openLiveConnection(profile.id, device.apiUrl, api) : null;
    live?.socket
      .on('changed', ({ topic }) => announce([topic]))
      // Anything may have changed while there was no connection.
      .on('connect', () => announce(liveTopics));
    onConnection(profile, live);
  }

  const followOpenProfile = () => follow(selectOpenProfile(store.getState()));
  followOpenProfile();
  const subscriptions = [
    watch(store, selectCaller, followOpenProfile),
    device.network.onChange(connected => connected || live?.drop()),
  ];

  return {
    /** Hears of a change for the open profile, and of every new connection. Returns the way to stop. */
    onChange(topic: LiveTopic, onChange: () => void) {
      const listener: Listener = topics => topics.includes(topic) && onChange();
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    wake: () => live?.wake(),
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      follow();
    },
  };
}
