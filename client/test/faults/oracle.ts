import {
  addDays,
  daysFrom,
  dayTotal,
  localDay,
  skillKeys,
  streakOn,
} from '@unaga/core';
import { clamp, mapValues, pick, round, sortBy, sumBy, uniq } from 'es-toolkit';
import { TARGET_MINUTES } from './actions';

const attemptFields = ['reactionMs', 'skillKey', 'level', 'correct', 'total'];

/** Returns the child's recorded attempts in order of arrival, each with its stored time. */
async function verifyAttempts(
  { server, history, startTime },
  childId,
  devices,
) {
  const rows = await server.query(
    `SELECT reaction_ms_avg AS "reactionMs", skill_key AS "skillKey", level, correct, total, created_at AS "createdAt"
     FROM attempts WHERE child_id = $1 ORDER BY arrival_order`,
    childId,
  );
  const findRecorded = row =>
    history.attempts.find(({ reactionMs }) => reactionMs === row.reactionMs);
  const arrived = rows.map(findRecorded);
  expect(arrived.every(({ device }) => devices.includes(device))).toBe(true);

  for (const device of devices) {
    const stored = rows.filter(row => findRecorded(row).device === device);
    const expected = history.attempts.filter(
      attempt =>
        attempt.device === device &&
        (attempt.saved || arrived.includes(attempt)),
    );
    expect(stored.map(row => pick(row, attemptFields))).toEqual(
      expected.map(attempt => pick(attempt, attemptFields)),
    );

    const storedTimes = stored.map(({ createdAt }) => createdAt.getTime());
    if (device.hasClockJumped) {
      const times = [+startTime, ...storedTimes, +server.getTime()];
      expect(times).toEqual(times.toSorted((left, right) => left - right));
    } else {
      expect(storedTimes).toEqual(expected.map(({ playedAtMs }) => playedAtMs));
    }
  }
  return rows.map(row => ({
    ...findRecorded(row),
    playedAtMs: row.createdAt.getTime(),
  }));
}

/** The adaptation rule, written independently of the app's. An attempt older than its skill's last change is ignored. */
function computeSkills(attempts) {
  const testEnd = attempts.find(
    ({ isPlacement, skillKey }) => isPlacement && skillKey === skillKeys.at(-1),
  );
  if (!testEnd) {
    return null;
  }
  const skills = Object.fromEntries(
    attempts
      .filter(
        ({ isPlacement, device }) => isPlacement && device === testEnd.device,
      )
      .map(({ skillKey, level }) => [
        skillKey,
        { level, rollingAccuracy: 0.7, changedAtMs: testEnd.playedAtMs },
      ]),
  );

  for (const attempt of attempts) {
    const { skillKey, level, correct, total, playedAtMs } = attempt;
    if (!attempt.isPlacement && playedAtMs >= skills[skillKey].changedAtMs) {
      const rollingAccuracy = round(
        0.7 * skills[skillKey].rollingAccuracy + (0.3 * correct) / total,
        6,
      );
      const step =
        Number(rollingAccuracy >= 0.85) - Number(rollingAccuracy < 0.6);
      skills[skillKey] = {
        level: clamp(level + step, 1, 20),
        rollingAccuracy,
        changedAtMs: playedAtMs,
      };
    }
  }
  return skills;
}

/** After a clock jump the true date may be unknowable, so it only has to lie within the schedule. */
async function verifySessions({ server, history, startTime }, childId) {
  const rows = await server.query(
    'SELECT id, date::text, active_seconds AS seconds FROM sessions WHERE child_id = $1',
    childId,
  );
  const recorded = [...history.sessions].filter(
    ([, { device }]) => device.memberId === childId,
  );
  expect(recorded.map(([id]) => id)).toEqual(
    expect.arrayContaining(rows.map(({ id }) => id)),
  );

  for (const [id, session] of recorded) {
    const trueDate = localDay(new Date(session.startedAtMs));
    const { seconds = 0, date = trueDate } =
      rows.find(row => row.id === id) ?? {};
    expect(seconds).toBeGreaterThanOrEqual(session.savedSeconds);
    expect(seconds).toBeLessThanOrEqual(session.playedSeconds);
    expect(
      session.device.hasClockJumped
        ? daysFrom(localDay(startTime), localDay(server.getTime()))
        : [trueDate],
    ).toContain(date);
  }
  return rows;
}

function computeDayTotals(sessions, today) {
  const sumSeconds = day =>
    sumBy(sessions, ({ date, seconds }) => (date === day ? seconds : 0));
  const isCompleted = day => sumSeconds(day) >= TARGET_MINUTES * 60;
  const lastDay = isCompleted(today) ? today : addDays(today, -1);
  let streak = 0;
  while (isCompleted(addDays(lastDay, -streak))) {
    streak += 1;
  }
  return {
    streak,
    secondsToday: sumSeconds(today),
    completedDays: uniq(sessions.map(({ date }) => date)).filter(isCompleted)
      .length,
  };
}

const pickLevels = skills =>
  skills &&
  mapValues(skills, skill => pick(skill, ['level', 'rollingAccuracy']));

export async function verifyPractice(world, card) {
  const devices = Object.values(world.devices).filter(
    ({ memberId }) => memberId === card.id,
  );
  const skills = computeSkills(await verifyAttempts(world, card.id, devices));
  const totals = computeDayTotals(
    await verifySessions(world, card.id),
    localDay(world.server.getTime()),
  );

  expect(card).toMatchObject({
    skills: skills && mapValues(skills, ({ level }) => ({ level })),
    streak: totals.streak,
    today: { activeSeconds: totals.secondsToday },
  });
  for (const device of devices) {
    const { progress } = device.getPractice();
    const deviceToday = localDay(device.getTime());
    expect({
      device: device.name,
      skills: pickLevels(progress.skills),
      streak: streakOn(progress.streak, deviceToday),
      secondsToday: dayTotal(progress.sessions, deviceToday).seconds,
      completedDays: progress.streak.completedDays,
    }).toEqual({ device: device.name, skills: pickLevels(skills), ...totals });
    expect(device.listKeys().filter(key => key.includes('/aside/'))).toEqual(
      [],
    );
  }
}

export async function verifyChat({ server, history, devices }, familyId) {
  const rows = await server.query(
    `SELECT body, coalesce(guardian_id, child_id) AS "senderId"
     FROM messages WHERE family_id = $1 ORDER BY seq`,
    familyId,
  );
  const expected = history.messages
    .filter(({ saved, body }) => saved || rows.some(row => row.body === body))
    .map(({ body, device }) => ({ body, senderId: device.memberId }));
  expect(sortBy(rows, ['body'])).toEqual(sortBy(expected, ['body']));

  for (const device of Object.values(devices)) {
    const { messages } = device.getState().chat.thread;
    expect({
      device: device.name,
      messages: messages.map(message => pick(message, ['body', 'senderId'])),
    }).toEqual({ device: device.name, messages: rows });
  }
}
