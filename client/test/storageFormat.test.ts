import { answerTest, practiceRecord, startTest } from '@unaga/core';
import { omit } from 'es-toolkit';
import { PIN } from '../../backend/test/support/client';
import { profiles as profileSlice } from '../src/store/profiles';
import fixture from './fixtures/storage-v1.json';
import { createFixturePhone } from './support/fixturePhone';

const { guardian, child, sibling, family } = fixture.ids;
const findKey = text =>
  Object.keys(fixture.storage).find(key =>
    (key + JSON.stringify(fixture.storage[key])).includes(text),
  );

// Installed apps hold this format. Change the code that reads it, never the fixture.
const expectedContents = {
  profileIds: [guardian, sibling, child],
  openId: child,
  muted: true,
  streak: 1,
  openExercise: { correct: 1, total: 2, reactions: 1, reactionMsSum: 1100 },
  queuedAttemptCount: 11,
  siblingAnswers: [true, false],
  thread: ['Сайн уу'],
  sendingMessages: ['first'],
  failedMessages: ['second'],
  draft: 'a draft',
  isSharing: true,
  dashboard: ['Сүхээ', 'Номин'],
};

let phone;

async function readContents() {
  const { records } = await phone.captureUpload(child);
  const { openId } = phone.getState().profiles;
  phone.app.store.dispatch(profileSlice.actions.opened(child));
  await new Promise(setImmediate);

  const { profiles, practices, chat, sharing, lastDashboards } =
    phone.getState();
  const listUnsent = status =>
    chat.own.outbox
      .filter(message => message.status === status)
      .map(({ body }) => body);
  return {
    profileIds: Object.keys(profiles.held),
    openId,
    muted: profiles.held[child].muted,
    streak: practices[child].practice.progress.streak.length,
    openExercise: practices[child].practice.session?.tally,
    queuedAttemptCount: records.filter(({ kind }) => kind === 'attempt').length,
    siblingAnswers: practices[sibling]?.practice.test.record.answers,
    thread: chat.thread?.messages.map(({ body }) => body),
    sendingMessages: listUnsent('sending'),
    failedMessages: listUnsent('failed'),
    draft: chat.own.draft,
    isSharing: sharing[child]?.switchOffs === 0,
    dashboard: lastDashboards[guardian]?.children.map(card => card.nickname),
  };
}

beforeEach(async () => {
  phone = await createFixturePhone();
});
afterEach(() => phone.stop());

describe('version 1 storage', () => {
  beforeEach(() => phone.restart());

  it('opens with all of its contents', async () => {
    expect(await readContents()).toEqual(expectedContents);
  });

  it('uploads its queue and its open session in a form that the server accepts', async () => {
    const { records } = await phone.captureUpload(child);
    expect(records.map(record => practiceRecord.parse(record))).toHaveLength(
      14,
    );
  });

  it('keeps its tokens', async () => {
    expect(await phone.app.api.accessTokenOf(child)).toBe('access');
  });

  it('unlocks a profile with its PIN', async () => {
    await phone.app.switching.openWithPin(sibling, PIN);
    expect(phone.getState().profiles.openId).toBe(sibling);
  });
});

describe.each(['{"id":"cut of', '{}', '[7]'])(
  'a record damaged to %s',
  text => {
    it.each([
      ['a profile', `v1/profiles/${sibling}`, ['profileIds', 'siblingAnswers']],
      ['the selection', 'v1/selection/current', ['profileIds', 'openId']],
      [
        'a practice state',
        `v1/practice/${child}/state`,
        ['streak', 'openExercise'],
      ],
      ['a queued test', findKey('"state":"completed","startedAt"'), []],
      ['the thread', `v1/chat/${family}/thread`, ['thread']],
      ['the draft', `v1/chat/${family}/${child}`, ['draft']],
      ['an unsent message', findKey('"body":"first"'), ['sendingMessages']],
      ['a sharing switch', `v1/sharing/${child}`, ['isSharing']],
      ['a dashboard', `v1/dashboards/${guardian}`, ['dashboard']],
    ])('costs only its own contents: %s', async (_name, key, lostFields) => {
      expect(phone.storage.entries.has(key)).toBe(true);
      phone.storage.entries.set(key, text);
      await phone.restart();

      expect(await readContents()).toMatchObject(
        omit(expectedContents, lostFields),
      );
    });

    it('signs its child out and keeps the queue: the tokens', async () => {
      phone.secrets.set(`tokens.${child}`, text);
      await phone.restart();

      expect(phone.getState().profiles.closedBecause).toBe('signed_out');
      expect(phone.storage.entries.has(findKey('/queue/'))).toBe(true);
    });
  },
);

it('closes a damaged open profile and says to sign in again', async () => {
  phone.storage.entries.set(`v1/profiles/${child}`, '{}');
  await phone.restart();

  expect(phone.getState().profiles).toMatchObject({
    openId: null,
    closedBecause: 'signed_out',
  });
});

it('queues new records after the old ones when the practice state was damaged', async () => {
  phone.storage.entries.set(`v1/practice/${child}/state`, '{}');
  await phone.restart();
  const { apply } = phone.app.practiceControllers.get(child);
  const block = { results: Array(6).fill(true), reactionMs: 77 };
  apply((practice, moment) => startTest(practice, 7, moment));
  apply((practice, moment) => answerTest(practice, block, moment));

  const { records } = await phone.captureUpload(child);
  expect(records.findLast(({ kind }) => kind === 'attempt')).toMatchObject({
    reactionMsAvg: 77,
  });
});

it('opens an exercise result that was stored without its score', async () => {
  const key = `v1/practice/${child}/state`;
  const state = JSON.parse(phone.storage.entries.get(key));
  const result = {
    stars: 2,
    levelBefore: 5,
    levelAfter: 5,
    personalBest: false,
  };
  state.practice.session.results = [result];
  phone.storage.entries.set(key, JSON.stringify(state));
  await phone.restart();

  expect(phone.getState().practices[child].practice.session.results).toEqual([
    { ...result, correct: 0, total: 0 },
  ]);
});
