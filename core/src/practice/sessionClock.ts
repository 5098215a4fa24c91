import type { SessionRecord } from '../api/practice';
import { MINUTE_MS } from '../days';
import { dayTotal, TARGET_MIN, withSessionTime } from './dayTotals';
import { changed, type Practice, type Session } from './state';
import { withCompletedDay } from './streak';

const DAY_LIMIT_MS = TARGET_MIN.most * MINUTE_MS;
/** Enough for today on several devices, and for a clock that strays to another date and back. */
const SESSIONS_KEPT = 16;

function stateOf({
  completed,
  running,
  activeMs,
}: Session): SessionRecord['state'] {
  if (completed) {
    return 'completed';
  }
  if (running) {
    return 'active';
  }
  return activeMs > 0 ? 'paused' : 'planned';
}

export const sessionRecord = (session: Session): SessionRecord => ({
  kind: 'session',
  id: session.id,
  date: session.date,
  state: stateOf(session),
  targetMin: session.targetMin,
  activeSeconds: Math.floor(session.activeMs / 1000),
});

/** The active time left until the day's target and until its limit, other devices' time counted. */
export function timeLeft({ progress }: Practice, session: Session) {
  const elsewhere = dayTotal(
    progress.sessions.filter(({ id }) => id !== session.id),
    session.date,
  );
  const dayMs = elsewhere.seconds * 1000 + session.activeMs;
  const targetMs =
    Math.min(session.targetMin, elsewhere.targetMin ?? Infinity) * MINUTE_MS;
  return {
    toTargetMs: Math.max(targetMs - dayMs, 0),
    toLimitMs: Math.max(DAY_LIMIT_MS - dayMs, 0),
  };
}

/** Brings the day's total, the session's completion and the streak up to the session's time. */
export function withSession(practice: Practice, session: Session): Practice {
  const { progress } = practice;
  const sessions = withSessionTime(
    progress.sessions,
    sessionRecord(session),
  ).slice(-SESSIONS_KEPT);
  const completed =
    session.completed || dayTotal(sessions, session.date).completed;
  const completesDay =
    completed && !dayTotal(progress.sessions, session.date).completed;
  const streak = completesDay
    ? withCompletedDay(progress.streak, session.date)
    : progress.streak;
  return {
    ...practice,
    session: { ...session, completed },
    progress: { ...progress, sessions, streak },
  };
}

export function elapse(practice: Practice, ms: number) {
  const { session } = practice;
  if (!session?.running) {
    return changed(practice);
  }
  const activeMs =
    session.activeMs + Math.min(ms, timeLeft(practice, session).toLimitMs);
  return changed(withSession(practice, { ...session, activeMs }));
}

export function setRunning(practice: Practice, running: boolean) {
  const { session } = practice;
  return changed(
    session
      ? {
          ...practice,
          session: {
            ...session,
            running: running && session.results.length < session.plan.length,
          },
        }
      : practice,
  );
}

/** `closing` lets the child finish the trial on screen; `cut` does not, because the day's limit is reached. */
export function exerciseClock(practice: Practice, session: Session) {
  const { toTargetMs, toLimitMs } = timeLeft(practice, session);
  const { fromMs, untilMs } = session.box;
  const toBoxEndMs = Math.max(untilMs - session.activeMs, 0);
  const extra = session.plan[session.results.length]?.reason === 'extraRound';
  // A lesson that fills the box must not leave its skill unpractised.
  const boxOver = toBoxEndMs === 0 && session.tally.total > 0;

  return {
    cut: toLimitMs === 0,
    closing: boxOver || (session.completed && !extra),
    share: 1 - toBoxEndMs / Math.max(untilMs - fromMs, 1),
    nextDeadlineMs: Math.min(
      ...[toBoxEndMs, toTargetMs, toLimitMs].filter(ms => ms > 0),
    ),
  };
}
