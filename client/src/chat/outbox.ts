import { delay } from 'es-toolkit';
import type { LiveConnection } from '../api/live';
import { chat, type Unsent } from '../store/chat';
import { watch, type Store } from '../store/store';

const ACK_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 2000;

/** Sends the open profile's waiting messages in order, one at a time, whenever there is a connection. Returns the stop function. */
export function deliverOutbox({ socket, drop }: LiveConnection, store: Store) {
  let busy = false;
  let stopped = false;

  const dispatchUnlessStopped = (action: Parameters<Store['dispatch']>[0]) =>
    stopped || store.dispatch(action);

  // Socket.IO would keep an offline emit and replay it unasked, so nothing is handed over until it is connected.
  const findNextMessage = () =>
    !stopped &&
    socket.connected &&
    store.getState().chat.own.outbox.find(({ status }) => status === 'sending');

  async function tryToSend({ id, body }: Unsent) {
    const outcome = await socket
      .timeout(ACK_TIMEOUT_MS)
      .emitWithAck('message:send', { id, body })
      .catch(() => null);

    if (!outcome) {
      if (socket.connected) {
        dispatchUnlessStopped(chat.actions.tryFailed(id));
        // It may be dead without knowing. If no new connection can be made, the device is offline and no more tries count.
        drop();
      }
    } else if ('message' in outcome) {
      dispatchUnlessStopped(chat.actions.arrived(outcome.message));
    } else if (outcome.retryAfterMs) {
      dispatchUnlessStopped(chat.actions.conditionsChanged({ slowed: true }));
      await delay(outcome.retryAfterMs);
      dispatchUnlessStopped(chat.actions.conditionsChanged({ slowed: false }));
    } else {
      dispatchUnlessStopped(chat.actions.tryFailed(id));
      await delay(RETRY_DELAY_MS);
    }
  }

  async function sendAll() {
    if (!busy) {
      busy = true;
      for (let next = findNextMessage(); next; next = findNextMessage()) {
        await tryToSend(next);
      }
      busy = false;
    }
  }

  socket.on('connect', sendAll);
  const unwatch = watch(store, state => state.chat.own.outbox, sendAll);
  return () => {
    stopped = true;
    unwatch();
  };
}
