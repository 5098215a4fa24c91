import { compact, uniqBy } from 'es-toolkit';
import type { PracticeRecord, Progress } from '../api/practice';
import { currentExercise } from './session';
import { sessionRecord, setRunning, withSession } from './sessionClock';
import { changed, type Practice, type Session } from './state';
import { abandonTest } from './takingTest';

/** For guardians to follow: each skill once, with the reason that it was first picked for. */
const planOf = ({ plan, results }: Session) =>
  uniqBy(
    plan.map(({ skillKey, reason }, place) => ({
      skillKey,
      reason,
      played: place < results.length,
    })),
    ({ skillKey }) => skillKey,
  );

/** The records that are still changing. They go with every upload, and are queued only once final. */
export const openRecords = ({ test, session }: Practice): PracticeRecord[] =>
  compact([
    test?.record,
    session && { ...sessionRecord(session), plan: planOf(session) },
  ]);

/** What a killed app reopens to. */
export const reopened = (practice: Practice) =>
  abandonTest(setRunning(practice, false).practice).practice;

/** Takes the server's view, which knows of other devices. Only for when nothing final is unsent. */
export function adoptProgress(practice: Practice, fromServer: Progress) {
  const { session, test } = practice;
  const own = practice.progress.skills;
  // The exercise under way must end at the level that it is being played at.
  const inPlay =
    session &&
    (session.running || session.tally.total > 0) &&
    currentExercise(session)?.skillKey;
  const skills =
    fromServer.skills && own && inPlay
      ? { ...fromServer.skills, [inPlay]: own[inPlay] }
      : (fromServer.skills ?? own);

  const adopted = {
    ...practice,
    progress: { ...fromServer, skills },
    test: skills && test?.record.state === 'abandoned' ? null : test,
  };
  return changed(session ? withSession(adopted, session) : adopted);
}
