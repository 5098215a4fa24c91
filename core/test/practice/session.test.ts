import {
  addDays,
  adoptProgress,
  answerExercise,
  currentExercise,
  dayTotal,
  elapse,
  endExercise,
  exerciseClock,
  MINUTE_MS,
  offersExtraRound,
  openRecords,
  practiceRecord,
  reopened,
  sessionRecord,
  setRunning,
  settleDay,
  startPlaying,
  turnDay,
} from '@unaga/core';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { deviceWith, placed } from '../support/device';
import { holds } from '../support/properties';
import { session as sessionElsewhere } from '../support/records';

const child = { age: 8, targetMin: 15 };
let device;

const record = () => sessionRecord(device.practice.session);
const clock = () => exerciseClock(device.practice, device.practice.session);
const wait = minutes => device.apply(elapse, minutes * MINUTE_MS);
const answer = (...results) =>
  device.apply(answerExercise, { results, reactionMs: 900 });
const learnOf = minutes =>
  device.apply(adoptProgress, {
    ...placed.progress,
    sessions: [sessionElsewhere(device.today, minutes)],
  });

function completeDay() {
  answer(true);
  wait(15);
  device.apply(endExercise);
}

beforeEach(() => {
  device = deviceWith(placed);
  device.apply(startPlaying, child);
});

it('counts only unpaused time, and completes at the target second', () => {
  wait(10);
  device.apply(setRunning, false);
  wait(5);
  expect(record()).toMatchObject({ state: 'paused', activeSeconds: 600 });
  device.apply(setRunning, true);
  device.apply(elapse, 5 * MINUTE_MS - 1);
  expect(record()).toMatchObject({ state: 'active', activeSeconds: 899 });
  device.apply(elapse, 1);
  expect(record()).toMatchObject({ state: 'completed', activeSeconds: 900 });
  expect(clock()).toMatchObject({ closing: true, cut: false });
});

it('shares what is left of the target among the exercises to come', () => {
  answer(true);
  wait(3);
  device.apply(endExercise);
  expect(device.practice.session.box).toEqual({
    fromMs: 3 * MINUTE_MS,
    untilMs: 5 * MINUTE_MS,
  });
});

it('keeps a box open until an item has been answered', () => {
  wait(3);
  expect(clock().closing).toBe(false);
  answer(false);
  expect(clock().closing).toBe(true);
});

it('changes nothing for an exercise with no answered item', () => {
  answer();
  device.apply(endExercise);
  expect([device.records, device.practice.progress.skills]).toEqual([
    [],
    placed.progress.skills,
  ]);
});

it('reopens paused with its answers, at the target that it began with', () => {
  answer(true, false);
  device.practice = reopened(device.practice);
  wait(3);
  device.apply(startPlaying, { age: 9, targetMin: 20 });
  expect(device.practice.session).toMatchObject({
    age: 8,
    targetMin: 15,
    activeMs: 0,
    tally: { correct: 1, total: 2 },
  });
});

it('offers extra rounds that adapt and add minutes, but no day, until 20 minutes', () => {
  completeDay();
  const { id } = record();
  for (const minutes of [3, 4]) {
    expect(offersExtraRound(device.practice, device.today)).toBe(true);
    device.apply(startPlaying, child);
    expect(clock().closing).toBe(false);
    answer(false);
    wait(minutes);
    expect(clock()).toMatchObject({ closing: true, cut: minutes === 4 });
    device.apply(endExercise);
  }

  device.apply(startPlaying, child);
  expect(currentExercise(device.practice.session)).toBeUndefined();
  expect(record()).toMatchObject({ id, activeSeconds: 1200 });
  expect(device.practice.progress.streak.completedDays).toBe(1);
  expect(
    device.practice.progress.skills[device.records.at(-1).skillKey].level,
  ).toBe(4);
});

it('expires at midnight and keeps its answers and minutes', () => {
  answer(true, true, false);
  wait(2);
  device.today = '2027-03-12';
  device.apply(turnDay);
  expect(device.practice.session).toBeNull();
  expect(device.records).toMatchObject([
    {
      kind: 'attempt',
      correct: 2,
      total: 3,
      reactionMsAvg: 900,
      createdAt: '2027-03-11T04:00:00.000Z',
    },
    {
      kind: 'session',
      state: 'expired',
      date: '2027-03-11',
      activeSeconds: 120,
    },
  ]);
});

it('adds another device’s minutes to the day', () => {
  learnOf(8);
  wait(7);
  expect(record()).toMatchObject({ state: 'completed', activeSeconds: 420 });
  wait(9);
  expect(record().activeSeconds).toBe(720);
});

it('takes other devices’ levels, except for the exercise under way', () => {
  const { skillKey } = currentExercise(device.practice.session);
  const raised = { ...placed.progress.skills[skillKey], level: 9 };
  device.apply(adoptProgress, {
    ...placed.progress,
    skills: {
      ...placed.progress.skills,
      [skillKey]: raised,
      attention: raised,
    },
  });
  expect(device.practice.progress.skills).toMatchObject({
    [skillKey]: { level: 5 },
    attention: { level: 9 },
  });
});

it('keeps a day completed while the server’s older view was on its way', () => {
  completeDay();
  device.apply(adoptProgress, placed.progress);
  expect(device.practice.progress.streak).toEqual({
    lastDay: device.today,
    length: 1,
    completedDays: 1,
  });
});

it('loses no answer and passes no limit, whatever happens in whatever order', () => {
  const anyStep = fc.oneof(
    fc.constantFrom(
      'start',
      'start',
      'pause',
      'kill',
      'home',
      'midnight',
      'end',
      'end',
    ),
    fc.integer({ min: 1, max: 9 * MINUTE_MS }),
    fc.boolean(),
  );
  const steps = {
    start: () => device.apply(startPlaying, child),
    pause: () => device.apply(setRunning, false),
    kill: () => (device.practice = reopened(device.practice)),
    home: () => device.apply(settleDay),
    end: () =>
      device.practice.session && clock().closing && device.apply(endExercise),
    midnight() {
      device.today = addDays(device.today, 1);
      device.apply(turnDay);
    },
  };

  holds(
    fc.property(fc.array(anyStep, { minLength: 30, maxLength: 90 }), script => {
      device = deviceWith(placed);
      let answered = 0;
      for (const step of [...script, 'midnight']) {
        if (typeof step === 'number') {
          device.apply(elapse, step);
        } else if (typeof step === 'string') {
          steps[step]();
        } else if (device.practice.session?.running) {
          answer(step);
          answered++;
        }
        expect(
          dayTotal(device.practice.progress.sessions, device.today).seconds,
        ).toBeLessThanOrEqual(1200);
        openRecords(device.practice).forEach(open =>
          practiceRecord.parse(open),
        );
      }

      const final = device.records.map(one => practiceRecord.parse(one));
      const sessions = final.filter(({ kind }) => kind === 'session');
      expect(sumBy(final, ({ total = 0 }) => total)).toBe(answered);
      expect(sessions.map(({ state }) => state)).toEqual(
        sessions.map(({ activeSeconds }) =>
          activeSeconds >= 900 ? 'completed' : 'expired',
        ),
      );
      expect(device.practice.progress.streak.completedDays).toBe(
        sessions.filter(({ state }) => state === 'completed').length,
      );
    }),
    200,
  );
});
