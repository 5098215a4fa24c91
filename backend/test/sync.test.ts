import { addDays, DAY_MS, MINUTE_MS } from '@unaga/core';
import { chunk, range } from 'es-toolkit';
import {
  attempt,
  completedTest,
  levelFiveAnswers,
  session,
} from '../../core/test/support/records';
import { learner } from '../../dev/sample/learner';
import { simulatedDevice } from '../../dev/sample/simulatedDevice';
import { START, testApi } from './support/api';
import { ULAANBAATAR } from './support/client';

const api = testApi();
const TODAY = '2027-03-11';
const daysAgo = days => new Date(START.getTime() - days * DAY_MS).toISOString();
const dayBefore = days => addDays(TODAY, -days);

let parent, child, phone, tablet;
const card = async () => (await parent.must('GET /dashboard')).children[0];
const logicAfter = async (device, records, upload) =>
  (await device.sync(records, upload)).progress.skills.logic;

beforeEach(async () => {
  ({ parent, child } = await api.family());
  [phone, tablet] = [
    await api.childDevice(child),
    await api.childDevice(child),
  ];
});

describe('placement', () => {
  it('takes the first completed test that arrives, and tells other devices', async () => {
    await phone.sync([completedTest(daysAgo(1))]);
    expect(
      await logicAfter(tablet, [
        completedTest(
          daysAgo(2),
          range(60).map(() => true),
        ),
      ]),
    ).toMatchObject({ level: 5, rollingAccuracy: 0.7 });
    expect(await card()).toMatchObject({
      streak: 0,
      today: { activeSeconds: 0 },
      skills: { logic: { level: 5, startLevel: 5 } },
    });
  });

  it('places nobody on an unfinished test, and is not set back by an older copy of a finished one', async () => {
    const done = completedTest(daysAgo(0));
    const halfway = {
      ...done,
      state: 'abandoned',
      answers: levelFiveAnswers.slice(0, 30),
      completedAt: null,
    };
    expect((await phone.sync([halfway])).progress.skills).toBeNull();
    await phone.sync([halfway, done, halfway]);
    await phone.sync([halfway]);
    expect(
      await api.sql(
        "SELECT state, results->'logic' AS logic FROM placement_tests WHERE child_id = $1",
        child.id,
      ),
    ).toEqual([{ state: 'completed', logic: 5 }]);
  });
});

describe('levels', () => {
  beforeEach(() => phone.sync([completedTest(daysAgo(40))]));

  it('keeps the first copy of an attempt and counts it once, also when copies arrive together', async () => {
    const played = attempt(daysAgo(1));
    await Promise.all(range(6).map(() => phone.sync([played, played])));
    expect(await logicAfter(tablet, [{ ...played, correct: 0 }])).toMatchObject(
      { rollingAccuracy: 0.79 },
    );
    expect(
      await api.sql(
        'SELECT correct FROM attempts WHERE child_id = $1',
        child.id,
      ),
    ).toEqual([{ correct: 10 }]);
  });

  it('lets another child use the same id', async () => {
    const played = attempt(daysAgo(1));
    await (await api.childDevice((await api.family()).child)).sync([played]);
    expect(await logicAfter(phone, [played])).toMatchObject({
      rollingAccuracy: 0.79,
    });
  });

  it('does not add two offline devices’ gains together', async () => {
    const climb = days =>
      [5, 5, 6].map((level, step) =>
        attempt(daysAgo(days - step / 10), { level }),
      );
    expect(await logicAfter(phone, climb(3))).toMatchObject({ level: 7 });
    expect(await logicAfter(tablet, climb(2))).toMatchObject({ level: 7 });
  });

  it('files a late device’s attempts without pulling the level back', async () => {
    const now = await logicAfter(phone, [attempt(daysAgo(1), { level: 12 })]);
    expect(
      await logicAfter(tablet, [attempt(daysAgo(30), { correct: 0 })]),
    ).toEqual(now);
    expect(
      await api.sql(
        'SELECT played_on FROM attempts WHERE child_id = $1 ORDER BY 1',
        child.id,
      ),
    ).toEqual([{ played_on: dayBefore(30) }, { played_on: dayBefore(1) }]);
  });

  it('keeps one device’s order when its clock jumps back between uploads', async () => {
    await phone.sync([attempt(daysAgo(1), { level: 8 })]);
    const signedInAgain = await api.childDevice(child, phone.deviceId);
    expect(
      await logicAfter(signedInAgain, [attempt(daysAgo(900), { level: 8 })]),
    ).toMatchObject({ level: 9 });
  });

  it.each([400, -4000])(
    'loses nothing to a clock that is %d days out',
    async days => {
      await tablet.sync([attempt(daysAgo(0.1))]);
      const deviceToday = addDays(TODAY, days);
      const { progress } = await phone.sync(
        [attempt(daysAgo(-days)), session(deviceToday, 15)],
        { sentAt: daysAgo(-days) },
      );

      expect(progress).toMatchObject({
        skills: { logic: { level: 6, practisedOn: deviceToday } },
        streak: { lastDay: deviceToday },
        sessions: [{ date: deviceToday }],
      });
      expect(await card()).toMatchObject({
        streak: 1,
        today: { date: TODAY, completed: true },
      });
    },
  );

  it('stores nothing in the future when a clock was put right before the upload', async () => {
    await phone.sync([
      attempt(daysAgo(-400)),
      session(addDays(TODAY, 400), 15),
    ]);
    expect(
      await api.sql(
        'SELECT created_at FROM attempts WHERE child_id = $1',
        child.id,
      ),
    ).toEqual([{ created_at: daysAgo(0) }]);
    expect((await card()).today).toMatchObject({ activeSeconds: 900 });
  });

  it('names an invalid record and takes the rest', async () => {
    const [bad, good] = [
      attempt(daysAgo(1), { correct: 11 }),
      attempt(daysAgo(1)),
    ];
    const level = {
      id: 'a-level',
      kind: 'level',
      skillKey: 'logic',
      level: 20,
    };
    expect(await phone.sync([bad, level, good])).toMatchObject({
      accepted: [good.id],
      rejected: [
        { id: bad.id, reason: 'correct is more than total' },
        { id: 'a-level' },
      ],
      progress: { skills: { logic: { level: 5, rollingAccuracy: 0.79 } } },
    });
  });
});

describe('minutes and streak', () => {
  it('keeps a session’s largest time', async () => {
    const growing = session(TODAY, 4);
    for (const activeSeconds of [240, 600, 600, 300]) {
      await phone.sync([{ ...growing, activeSeconds }]);
    }
    expect((await card()).today).toMatchObject({
      activeSeconds: 600,
      completed: false,
    });
  });

  it('completes a day from 8 minutes on one device and 7 on another, once', async () => {
    await phone.sync([session(TODAY, 8)]);
    await tablet.sync([session(TODAY, 7)]);
    expect((await tablet.sync([session(TODAY, 2)])).progress.streak).toEqual({
      lastDay: TODAY,
      length: 1,
      completedDays: 1,
    });
  });

  it('repairs the streak with a day that is synced late', async () => {
    await phone.sync([5, 4, 2, 1].map(days => session(dayBefore(days), 15)));
    expect((await card()).streak).toBe(2);
    await tablet.sync([session(dayBefore(3), 15)]);
    expect((await card()).streak).toBe(5);
  });

  it('keeps a started day’s target when a guardian raises it', async () => {
    await phone.sync([session(TODAY, 10)]);
    await parent.must(`PATCH /children/${child.id}`, { dailyTargetMin: 20 });
    expect((await card()).today.targetMin).toBe(15);
  });

  it('turns the day at the child’s midnight', async () => {
    await phone.sync([session('2027-03-10', 15)], { utcOffsetMin: -250 });
    expect(await card()).toMatchObject({
      streak: 1,
      today: { date: '2027-03-10', completed: true },
    });
    api.wait(10 * MINUTE_MS);
    expect(await card()).toMatchObject({
      streak: 1,
      today: { date: TODAY, activeSeconds: 0 },
    });
  });
});

it.each([7, 200])(
  'agrees with the device after six offline weeks sent %d records at a time',
  async size => {
    const device = simulatedDevice(
      7,
      learner(6, size),
      () => crypto.randomUUID(),
      ULAANBAATAR,
    );
    device.takeTest(dayBefore(42));
    range(42, -1, -1)
      .filter(days => days % 9 !== 8)
      .forEach(days =>
        device.playDay(dayBefore(days), days === 20 ? 2 : Infinity),
      );

    let reply;
    for (const records of chunk(device.records(), size)) {
      reply = await phone.sync(records);
      expect(reply.rejected).toEqual([]);
    }
    const { skills, streak, sessions } = device.practice().progress;
    expect(reply.progress).toEqual({
      skills,
      streak,
      sessions: sessions.slice(-1),
    });
    expect(streak).toEqual({ lastDay: TODAY, length: 8, completedDays: 38 });
  },
);
