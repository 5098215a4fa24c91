import {
  answerExercise,
  answerTest,
  currentBlock,
  currentExercise,
  elapse,
  endExercise,
  exerciseById,
  newPractice,
  openRecords,
  placementBlock,
  placementExerciseFor,
  startPlaying,
  startTest,
  type Change,
  type Day,
  type Exercise,
  type Moment,
  type Practice,
  type PracticeRecord,
} from '@unaga/core';

/** Stands in for a child's fingers. */
export interface Performer {
  placementItem(exercise: Exercise, level: number): boolean;
  /** Plays until the box is over, and says how long that took. */
  timeBox(
    exercise: Exercise,
    level: number,
    boxMs: number,
  ): { results: boolean[]; ms: number };
}

/** Drives the real placement, planner, clock and adaptation as the app's screens would. */
export function simulatedDevice(
  age: number,
  performer: Performer,
  newId: () => string,
  utcOffsetMin = 0,
) {
  let practice = newPractice;
  let nowMs = 0;
  let today: Day = '';
  const final: PracticeRecord[] = [];

  function apply(rule: (before: Practice, moment: Moment) => Change) {
    const change = rule(practice, {
      today,
      newId,
      get now() {
        return new Date(nowMs).toISOString();
      },
    });
    practice = change.practice;
    final.push(...change.records);
  }

  function beginDay(day: Day) {
    today = day;
    nowMs = Math.max(nowMs, Date.parse(day) - utcOffsetMin * 60_000);
  }

  return {
    practice: () => practice,
    records: () => [...final, ...openRecords(practice)],

    takeTest(day: Day) {
      beginDay(day);
      apply((before, moment) => startTest(before, age, moment));
      while (practice.test) {
        const { record } = practice.test;
        const { skillKey, nextLevel } = placementBlock(
          record,
          currentBlock(record),
        );
        const results = [
          performer.placementItem(
            placementExerciseFor(skillKey, age),
            nextLevel,
          ),
        ];
        apply((before, moment) =>
          answerTest(before, { results, reactionMs: null }, moment),
        );
      }
    },

    /** True if the whole plan was played. */
    playDay(day: Day, mostExercises = Infinity) {
      beginDay(day);
      apply((before, moment) =>
        startPlaying(before, { age, targetMin: 15 }, moment),
      );
      const planLength = practice.session?.plan.length;
      for (let played = 0; played < mostExercises; played++) {
        const { session, progress } = practice;
        const planned = session && currentExercise(session);
        if (!planned || !progress.skills) {
          break;
        }
        const { level } = progress.skills[planned.skillKey];
        const { results, ms } = performer.timeBox(
          exerciseById(planned.exerciseId),
          level,
          session.box.untilMs - session.activeMs,
        );
        nowMs += ms;
        apply(before => elapse(before, ms));
        apply((before, moment) =>
          answerExercise(before, { results, reactionMs: null }, moment),
        );
        apply(endExercise);
      }
      return practice.session?.results.length === planLength;
    },
  };
}
