import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Message, OutgoingMessage, ThreadPage } from '@unaga/core';
import { differenceBy } from 'es-toolkit';
import {
  withMessage,
  withNewestPage,
  withOlderPage,
  type Thread,
} from './thread';

const MOST_TRIES = 3;

export interface Unsent extends OutgoingMessage {
  status: 'sending' | 'failed';
  failedTries: number;
}

/** What belongs to one profile alone. */
export interface OwnChat {
  outbox: Unsent[];
  draft: string;
  readSeq: number;
  /** A child has seen the safety reminder. */
  reminded: boolean;
}

interface Chat {
  /** `own` has been read from the device, and may be changed. */
  opened: boolean;
  own: OwnChat;
  /** Null until it has arrived once. */
  thread: Thread | null;
  offline: boolean;
  /** The server has asked for a pause in sending. */
  slowed: boolean;
  loadFailed: boolean;
}

type Conditions = Omit<Chat, 'opened' | 'own' | 'thread'>;

const initialState: Chat = {
  opened: false,
  own: { outbox: [], draft: '', readSeq: 0, reminded: false },
  thread: null,
  offline: false,
  slowed: false,
  loadFailed: false,
};

function takeFromOutbox({ own }: Chat, gone: { id: string }[]) {
  own.outbox = differenceBy(own.outbox, gone, ({ id }) => id);
}

/** The chat of the open profile, and of no other. */
export const chat = createSlice({
  name: 'chat',
  initialState,
  selectors: {
    selectUnreadCount: ({ thread, own }, readerId: string | null) =>
      thread?.messages.filter(
        ({ seq, senderId }) => seq > own.readSeq && senderId !== readerId,
      ).length ?? 0,
  },
  reducers: {
    closed: () => initialState,
    opened(
      state,
      { payload }: PayloadAction<{ own: OwnChat; thread: Thread | null }>,
    ) {
      state.opened = true;
      state.own = payload.own;
      state.thread = payload.thread;
    },
    conditionsChanged(state, { payload }: PayloadAction<Partial<Conditions>>) {
      Object.assign(state, payload);
    },

    caughtUp(state, { payload: page }: PayloadAction<ThreadPage>) {
      state.thread = withNewestPage(state.thread, page);
      state.own.readSeq = Math.max(state.own.readSeq, page.readSeq);
      state.loadFailed = false;
      takeFromOutbox(state, page.messages);
    },
    pagedBack(
      state,
      { payload }: PayloadAction<{ before: number; page: ThreadPage }>,
    ) {
      if (state.thread?.messages[0]?.seq === payload.before) {
        state.thread = withOlderPage(state.thread, payload.page);
      }
    },
    arrived(state, { payload: message }: PayloadAction<Message>) {
      state.thread &&= withMessage(state.thread, message);
      takeFromOutbox(state, [message]);
    },
    read({ own }, { payload: seq }: PayloadAction<number>) {
      own.readSeq = Math.max(own.readSeq, seq);
    },

    typed({ own }, { payload: draft }: PayloadAction<string>) {
      own.draft = draft;
    },
    reminded({ own }) {
      own.reminded = true;
    },
    /** Also for a resend, which keeps its id and goes to the back of the line. */
    queued(state, { payload: { id, body } }: PayloadAction<OutgoingMessage>) {
      takeFromOutbox(state, [{ id }]);
      state.own.outbox.push({ id, body, status: 'sending', failedTries: 0 });
    },
    tryFailed({ own }, { payload: id }: PayloadAction<string>) {
      const unsent = own.outbox.find(message => message.id === id);
      if (unsent && ++unsent.failedTries >= MOST_TRIES) {
        unsent.status = 'failed';
      }
    },
  },
});

export const { selectUnreadCount } = chat.selectors;
