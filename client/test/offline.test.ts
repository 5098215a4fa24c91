import {
  answerExercise,
  answerTest,
  authApi,
  DAY_MS,
  elapse,
  endExercise,
  MINUTE_MS,
  startPlaying,
  startTest,
} from '@unaga/core';
import { range } from 'es-toolkit';
import { testApi } from '../../backend/test/support/api';
import { PIN } from '../../backend/test/support/client';
import { startLine } from './support/line';
import { testPhone } from './support/phone';

const api = testApi();
let line, phone, parent, child;

const state = () => phone.app.store.getState();
const practice = () => state().practices[child.id].practice;
const apply = (rule, ...inputs) =>
  phone.app.practiceControllers
    .get(child.id)
    .apply((before, moment) => rule(before, ...inputs, moment));
const sync = () =>
  phone.app.practiceControllers
    .get(child.id)
    .sync.run()
    .then(
      () => 'sent',
      () => 'failed',
    );
const signIn = async code =>
  phone.app.signIn(
    await phone.app.api.send(authApi.signInChild, {
      input: { code, pin: PIN },
    }),
  );
const keysWith = part =>
  [...phone.storage.entries.keys()].filter(key => key.includes(part));
const attemptsOnServer = async () =>
  (
    await api.sql(
      'SELECT count(*) FROM attempts WHERE child_id = $1 AND session_id IS NOT NULL',
      child.id,
    )
  )[0].count;

function playExercises(most) {
  apply(startPlaying, { age: 4, targetMin: 15 });
  for (let played = 0; played < most && practice().session.running; played++) {
    apply(answerExercise, {
      results: [true, true, true, played % 2 === 0],
      reactionMs: 700,
    });
    apply(elapse, practice().session.box.untilMs - practice().session.activeMs);
    apply(endExercise);
  }
}

beforeEach(async () => {
  line = await startLine(api.url);
  ({ parent, child } = await api.family(4));
  phone = testPhone(line.url, api.now);
  await phone.launch();
  await signIn(child.code);
  line.fault = () => 'down';
  apply(startTest, 4);
  range(60).forEach(item =>
    apply(answerTest, { results: [item % 3 === 0], reactionMs: 1000 }),
  );
});

afterEach(() => {
  phone.app.stop();
  line.stop();
});

it('plays five weeks with no server, restarting daily, and then agrees with it', async () => {
  for (let day = 0; day < 35; day++) {
    api.wait(DAY_MS);
    playExercises(7);
    await sync();
    await phone.launch();
  }
  const offline = practice().progress;

  line.fault = () => null;
  expect(await sync()).toBe('sent');
  expect(await attemptsOnServer()).toBe(35 * 7);
  expect(keysWith('/queue/')).toEqual([]);
  expect(practice().progress).toMatchObject({
    skills: offline.skills,
    streak: { length: 35 },
  });
});

it.each(['replyLost', 200, 401, 502])(
  'keeps its queue and its sign-in through a fault (%s), and doubles nothing',
  async fault => {
    line.fault = () => fault;
    playExercises(3);
    expect(await sync()).toBe('failed');
    expect(keysWith('/queue/')).toHaveLength(11 + 3);

    line.fault = () => null;
    expect(await sync()).toBe('sent');
    expect(await attemptsOnServer()).toBe(3);
  },
);

it('stays signed in when the reply to a refresh is lost', async () => {
  api.wait(20 * MINUTE_MS);
  line.fault = path => (path === '/auth/refresh' ? 'replyLost' : null);
  expect(await sync()).toBe('failed');
  line.fault = () => null;
  expect(await sync()).toBe('sent');
});

it('reopens paused, in the middle of an exercise, with its answers', async () => {
  playExercises(1);
  apply(answerExercise, { results: [true, false], reactionMs: 700 });
  await sync();
  await phone.launch();
  expect(practice().session).toMatchObject({
    running: false,
    results: [{ stars: 3 }],
    tally: { correct: 1, total: 2 },
  });
});

it('keeps unsent practice through a new code', async () => {
  playExercises(2);
  await sync();
  const { code } = await parent.must(`POST /children/${child.id}/code`);
  line.fault = () => null;
  await sync();
  expect(state().profiles).toMatchObject({
    openId: null,
    closedBecause: 'signed_out',
  });

  await signIn(code);
  expect(await attemptsOnServer()).toBe(2);
});

it('wipes a child who has been removed', async () => {
  await sync();
  await parent.must(`DELETE /children/${child.id}`);
  line.fault = () => null;
  await sync();
  await new Promise(setImmediate);
  expect(JSON.stringify([...phone.storage.entries])).not.toContain(child.id);
});

it('sets a damaged and an invalid record aside, and sends those behind them', async () => {
  playExercises(4);
  await sync();
  const [damaged, invalid] = keysWith('/queue/').slice(-4);
  phone.storage.entries.set(damaged, '{"kind":"att');
  phone.storage.entries.set(
    invalid,
    phone.storage.entries.get(invalid).replace('"total":4', '"total":-4'),
  );

  line.fault = () => null;
  expect(await sync()).toBe('sent');
  expect(await attemptsOnServer()).toBe(2);
  expect([keysWith('/queue/').length, keysWith('/aside/').length]).toEqual([
    0, 2,
  ]);
});

it('says when the disk is full, and still gets the practice to the server', async () => {
  phone.storage.full = true;
  playExercises(2);
  line.fault = () => null;
  expect(await sync()).toBe('sent');
  expect(state().storageStatus.saveFailed).toBe(true);
  expect(await attemptsOnServer()).toBe(2);
});

it('learns at sign-in of a test taken on another device', async () => {
  line.fault = () => null;
  await sync();
  const { skills } = practice().progress;
  phone.app.stop();

  phone = testPhone(line.url, api.now);
  await phone.launch();
  await signIn(child.code);
  expect(practice().progress.skills).toEqual(skills);
});
