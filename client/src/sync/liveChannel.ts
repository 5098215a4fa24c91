import { liveTopics, type LiveTopic } from '@unaga/core';
import type { Api } from '../api/api';
import { openLive } from '../api/live';
import type { Device } from '../device/types';
import { familyData } from '../store/familyData';
import { watch, type Store } from '../store/store';

type Listener = (topics: readonly LiveTopic[]) => void;

/** Keeps one socket, for whichever profile is open. A query that provides a topic as its tag is read again by itself. */
export function startLiveChannel(device: Device, api: Api, store: Store) {
  const listeners = new Set<Listener>();
  let live: ReturnType<typeof openLive> | null = null;

  function announce(topics: readonly LiveTopic[]) {
    store.dispatch(familyData.util.invalidateTags([...topics]));
    listeners.forEach(listener => listener(topics));
  }

  function follow(profileId: string | null) {
    live?.close();
    live = profileId ? openLive(profileId, device.apiUrl, api) : null;
    live?.socket
      .on('changed', ({ topic }) => announce([topic]))
      // Anything may have changed while there was no connection.
      .on('connect', () => announce(liveTopics));
  }

  follow(store.getState().profiles.openId);
  const subscriptions = [
    watch(store, state => state.profiles.openId, follow),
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
      follow(null);
    },
  };
}
