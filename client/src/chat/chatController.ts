import type { UnknownAction } from '@reduxjs/toolkit';
import { chatApi } from '@unaga/core';
import type { Api } from '../api/api';
import type { LiveConnection } from '../api/live';
import { chat } from '../store/chat';
import { watch, type Store } from '../store/store';
import { createRetryingTask } from '../lib/retryingTask';
import type { ChatArchive, ChatOwner } from './chatArchive';
import { deliverOutbox } from './outbox';

const { conditionsChanged } = chat.actions;

/** Keeps one profile's chat in step between the store, the device's storage and the server, until it is closed. */
export function startChatController(
  owner: ChatOwner,
  connection: LiveConnection,
  archive: ChatArchive,
  api: Api,
  store: Store,
) {
  let closed = false;
  const getChat = () => store.getState().chat;
  // An answer may come when the store already holds another profile's chat.
  const dispatchIfOpen = (action: UnknownAction) =>
    closed || store.dispatch(action);

  const readMark = createRetryingTask(async () => {
    if (!closed) {
      await api.sendAs(owner.id, chatApi.markRead, {
        input: { seq: getChat().own.readSeq },
      });
    }
  });

  const catchUp = createRetryingTask(async () => {
    try {
      if (!getChat().opened) {
        dispatchIfOpen(chat.actions.opened(await archive.read()));
      }
      if (!closed) {
        const page = await api.sendAs(owner.id, chatApi.page, { input: {} });
        dispatchIfOpen(chat.actions.caughtUp(page));
        if (getChat().own.readSeq > page.readSeq) {
          readMark.request();
        }
      }
    } catch (error) {
      dispatchIfOpen(conditionsChanged({ loadFailed: true }));
      throw error;
    }
  });

  const setOffline = () => dispatchIfOpen(conditionsChanged({ offline: true }));
  connection.socket
    .on('connect', () => {
      dispatchIfOpen(conditionsChanged({ offline: false }));
      catchUp.request();
    })
    .on('connect_error', setOffline)
    .on('disconnect', setOffline)
    .on('members:changed', catchUp.request)
    .on('message:new', message => {
      dispatchIfOpen(chat.actions.arrived(message));
      if (message.seq > (getChat().thread?.wholeToSeq ?? 0)) {
        catchUp.request();
      }
    });

  const cleanups = [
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
    deliverOutbox(connection, store),
  ];
  catchUp.request();

  return {
    catchUp: catchUp.request,
    markRead(seq: number) {
      dispatchIfOpen(chat.actions.read(seq));
      readMark.request();
    },
    async pageBack(before: number) {
      const page = await api.sendAs(owner.id, chatApi.page, {
        input: { before },
      });
      dispatchIfOpen(chat.actions.pagedBack({ before, page }));
    },
    close() {
      closed = true;
      cleanups.forEach(stop => stop());
      store.dispatch(chat.actions.closed());
    },
  };
}

export type ChatController = ReturnType<typeof startChatController>;
