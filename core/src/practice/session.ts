import type { Attempt } from '../api/practice';
import { MINUTE_MS, type Day } from '../days';
import { starsFor } from './adaptation';
import { dayTotal, TARGET_MIN } from './dayTotals';
import { planExtraRound, planSession } from './planning';
import { sessionRecord, timeLeft, withSession } from './sessionClock';
import { afterAttempt } from './skillLevels';
import {
  changed,
  type Change,
  type Moment,
  type Practice,
  type Session,
} from './state';
import { attemptFigures, emptyTally, withScored, type Scored } from './tally';

const EXTRA_ROUND_MS = 2.5 * MINUTE_MS;

export const currentExercise = (session: Session) =>
  session.plan.at(session.results.length);

export function offersExtraRound({ progress }: Practice, today: Day) {
  const { completed, seconds } = dayTotal(progress.sessions, today);
  return completed && seconds < TARGET_MIN.most * 60;
}

/** The exercises still to come share what is left of the target. */
function withNextBox(practice: Practice, session: Session): Session {
  const { toTargetMs, toLimitMs } = timeLeft(practice, session);
  const toCome = session.plan.length - session.results.length;
  const boxMs =
    toTargetMs > 0
      ? Math.ceil(toTargetMs / Math.max(toCome, 1))
      : Math.min(EXTRA_ROUND_MS, toLimitMs);
  return {
    ...session,
    tally: emptyTally,
    box: { fromMs: session.activeMs, untilMs: session.activeMs + boxMs },
  };
}

/** Resumes today's session, or plans it. On a completed day it adds an extra round, if there is time for one. */
export function startPlaying(
  before: Practice,
  child: { age: number; targetMin: number },
  moment: Moment,
): Change {
  const { practice, records } = turnDay(before, moment);
  const { today, now, newId } = moment;
  const { skills, sessions } = practice.progress;
  if (practice.session && currentExercise(practice.session)) {
    return changed(
      { ...practice, session: { ...practice.session, running: true } },
      ...records,
    );
  }

  const { completed } = dayTotal(sessions, today);
  if (!skills || (completed && !offersExtraRound(practice, today))) {
    return { practice, records };
  }
  const session: Session = practice.session ?? {
    id: newId(),
    date: today,
    ...child,
    activeMs: 0,
    running: false,
    completed,
    plan: [],
    results: [],
    box: { fromMs: 0, untilMs: 0 },
    tally: emptyTally,
    answeredAt: now,
  };
  const more = completed
    ? [planExtraRound(skills, session.age, today)]
    : planSession(skills, session.age, today);
  const started = withNextBox(practice, {
    ...session,
    running: true,
    plan: [...session.plan, ...more],
  });
  return changed(withSession(practice, started), ...records);
}

export function answerExercise(
  practice: Practice,
  scored: Scored,
  { now }: Moment,
) {
  const { session } = practice;
  return changed(
    session && currentExercise(session)
      ? {
          ...practice,
          session: {
            ...session,
            tally: withScored(session.tally, scored),
            answeredAt: now,
          },
        }
      : practice,
  );
}

/** Makes the current exercise's attempt final and adapts its skill. With no answered item, nothing adapts. */
export function endExercise(practice: Practice, { newId }: Moment) {
  const { session, progress } = practice;
  const current = session && currentExercise(session);
  if (!current || !progress.skills) {
    return changed(practice);
  }

  const { skillKey, exerciseId } = current;
  const before = progress.skills[skillKey];
  const attempt: Attempt | null =
    session.tally.total > 0
      ? {
          kind: 'attempt',
          id: newId(),
          sessionId: session.id,
          testId: null,
          exerciseId,
          skillKey,
          level: before.level,
          ...attemptFigures(session.tally),
          createdAt: session.answeredAt,
        }
      : null;
  const after = attempt ? afterAttempt(before, attempt, session.date) : before;

  const results = [
    ...session.results,
    {
      stars: starsFor(session.tally),
      correct: session.tally.correct,
      total: session.tally.total,
      levelBefore: before.level,
      levelAfter: after.level,
      personalBest: after.level > before.bestLevel,
    },
  ];
  const plan = session.completed
    ? session.plan.slice(0, results.length)
    : session.plan;
  const running = session.running && results.length < plan.length;
  return changed(
    {
      ...practice,
      session: withNextBox(practice, { ...session, plan, results, running }),
      progress: {
        ...progress,
        skills: { ...progress.skills, [skillKey]: after },
      },
    },
    attempt,
  );
}

/** Ends the exercise at `index` of the plan after a crash. Its minutes count, but its answers may be the fault's and adapt nothing. */
export function skipExercise(
  practice: Practice,
  index: number,
  moment: Moment,
) {
  const { session } = practice;
  return session?.results.length === index
    ? endExercise(
        { ...practice, session: { ...session, tally: emptyTally } },
        moment,
      )
    : changed(practice);
}

/** Closes a session of another date. Unfinished, it expires and keeps its attempts and minutes. */
export function turnDay(practice: Practice, moment: Moment): Change {
  const { session } = practice;
  if (!session || session.date === moment.today) {
    return changed(practice);
  }
  const ended = endExercise(practice, moment);
  const state = session.completed ? 'completed' : 'expired';
  return changed({ ...ended.practice, session: null }, ...ended.records, {
    ...sessionRecord(session),
    state,
  });
}

/** Away from the player: closes another date's session, and an exercise that was left open on a completed day. */
export function settleDay(practice: Practice, moment: Moment): Change {
  const { session } = practice;
  if (
    !session?.completed ||
    session.date !== moment.today ||
    !currentExercise(session)
  ) {
    return turnDay(practice, moment);
  }
  return session.tally.total > 0
    ? endExercise(practice, moment)
    : changed({
        ...practice,
        session: {
          ...session,
          running: false,
          plan: session.plan.slice(0, session.results.length),
        },
      });
}
