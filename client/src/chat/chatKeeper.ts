import type { UnknownAction } from '@reduxjs/toolkit';
import { chatApi } from '@unaga/core';
import type { Api } from '../api/api';
import type { LiveLine } from '../api/live';
import { chat } from '../store/chat';
import { watch, type Store } from '../store/store';
import { retrying } from '../sync/retrying';
import type { ChatArchive, Chatter } from './chatArchive';
import { deliverOutbox } from './outbox';

const { conditionsChanged } = chat.actions;

/** Keeps one profile's chat in step between the store, the device's storage and the server, until it is closed. */
export function keepChat(
  chatter: Chatter,
  line: LiveLine,
  archive: ChatArchive,
  api: Api,
  store: Store,
) {
  let closed = false;
  const current = () => store.getState().chat;
  // An answer may come when the store already holds another profile's chat.
  const note = (action: UnknownAction) => closed || store.dispatch(action);

  const readMark = retrying(async () => {
    if (!closed) {
      await api.sendAs(chatter.id, chatApi.markRead, {
        input: { seq: current().own.readSeq },
      });
    }
  });

  const catchUp = retrying(async () => {
    try {
      if (!current().opened) {
        note(chat.actions.opened(await archive.read()));
      }
      if (!closed) {
        const page = await api.sendAs(chatter.id, chatApi.page, { input: {} });
        note(chat.actions.caughtUp(page));
        if (current().own.readSeq > page.readSeq) {
          readMark.request();
        }
      }
    } catch (error) {
      note(conditionsChanged({ loadFailed: true }));
      throw error;
    }
  });

  const noteOffline = () => note(conditionsChanged({ offline: true }));
  line.socket
    .on('connect', () => {
      note(conditionsChanged({ offline: false }));
      catchUp.request();
    })
    .on('connect_error', noteOffline)
    .on('disconnect', noteOffline)
    .on('members:changed', catchUp.request)
    .on('message:new', message => {
      note(chat.actions.arrived(message));
      if (message.seq > (current().thread?.wholeToSeq ?? 0)) {
        catchUp.request();
      }
    });

  const running = [
    catchUp.stop,
    readMark.stop,
    watch(
      store,
      state => state.chat.own,
      // Redux calls a listener once more if it stops listening during a dispatch, and by then the chat is empty.
      own => closed || archive.saveOwn(own),
    ),
    watch(
      store,
      state => state.chat.thread,
      thread => thread && archive.saveThread(thread),
    ),
    deliverOutbox(line, store),
  ];
  catchUp.request();

  return {
    catchUp: catchUp.request,
    markRead(seq: number) {
      note(chat.actions.read(seq));
      readMark.request();
    },
    async pageBack(before: number) {
      const page = await api.sendAs(chatter.id, chatApi.page, {
        input: { before },
      });
      note(chat.actions.pagedBack({ before, page }));
    },
    close() {
      closed = true;
      running.forEach(stop => stop());
      store.dispatch(chat.actions.closed());
    },
  };
}

export type ChatKeeper = ReturnType<typeof keepChat>;
