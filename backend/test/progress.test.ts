import { addDays, DAY_MS, planSession, skillKeys } from '@unaga/core';
import { chunk, mapValues, range } from 'es-toolkit';
import {
  attempt,
  completedTest,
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
const newDevice = () =>
  simulatedDevice(7, learner(6, 1), () => crypto.randomUUID(), ULAANBAATAR);

let parent, child, phone, tablet;
const read = path => parent.must(`GET /children/${child.id}/${path}`);
const history = async (period = 'month') =>
  (await read(`levels?period=${period}`)).history;

beforeEach(async () => {
  ({ parent, child } = await api.family());
  phone = await api.childDevice(child);
  tablet = await api.childDevice(child);
});

describe('the chart', () => {
  it('is empty before the placement test, and opens on it', async () => {
    expect(await history()).toBeNull();
    await phone.sync([
      completedTest(daysAgo(2)),
      attempt(daysAgo(2)),
      attempt(daysAgo(2)),
    ]);
    expect(await history()).toMatchObject({
      from: dayBefore(2),
      skills: {
        logic: { daily: [6, 6, 6] },
        spatial: { daily: [5, 5, 5] },
      },
    });
  });

  it('carries a level into a period from long before it', async () => {
    await phone.sync([
      completedTest(daysAgo(400)),
      attempt(daysAgo(100), { level: 9 }),
      attempt(daysAgo(0), { level: 9 }),
    ]);
    expect((await history()).skills.logic).toEqual({
      daily: [...Array(29).fill(9), 10],
    });
    expect(await history('year')).toMatchObject({
      from: dayBefore(364),
      skills: {
        logic: { daily: [...Array(264).fill(5), ...Array(100).fill(9), 10] },
      },
    });
    expect((await history('all')).from).toBe(dayBefore(400));
  });

  it.each([1, 11, 200])(
    'shows the levels that the child saw on a tablet that syncs after newer play, %d records at a time',
    async size => {
      const device = newDevice();
      device.takeTest(dayBefore(22));
      await tablet.sync(device.records());
      const seen = range(22, 1, -1).map(days => {
        device.playDay(dayBefore(days));
        return mapValues(
          device.practice().progress.skills,
          ({ level }) => level,
        );
      });
      await phone.sync(
        skillKeys.map(skillKey => attempt(daysAgo(1), { skillKey, level: 15 })),
      );

      for (const records of chunk(device.records(), size)) {
        await tablet.sync(records);
      }

      const { skills } = await history();
      for (const key of skillKeys) {
        expect(skills[key].daily).toEqual([
          ...seen.map(levels => levels[key]),
          15,
          15,
        ]);
      }
    },
  );

  it('opens on a test that was taken first and sent second, and ignores one taken later', async () => {
    const allRight = range(60).map(() => true);
    await phone.sync([completedTest(daysAgo(1))]);
    await tablet.sync([
      completedTest(daysAgo(2), allRight),
      completedTest(daysAgo(0), allRight),
    ]);
    expect((await history()).skills.logic.daily).toEqual([15, 5, 5]);
  });

  it('ends on the present level when a clock was set back', async () => {
    await phone.sync([
      completedTest(daysAgo(1)),
      ...[5, 5, 6, 7].map(level => attempt(daysAgo(50), { level })),
    ]);
    expect((await history()).skills.logic.daily).toEqual([8, 8]);
  });

  it('ends on the present level when the child has flown west into yesterday', async () => {
    await phone.sync([
      completedTest(daysAgo(0)),
      attempt(daysAgo(0), { level: 8 }),
    ]);
    await phone.sync([], { utcOffsetMin: -480 });
    expect(await history()).toMatchObject({
      from: dayBefore(1),
      skills: { logic: { daily: [8] } },
    });
  });

  it('refuses an unknown period', async () => {
    expect(
      (await parent.call(`GET /children/${child.id}/levels?period=ever`))
        .status,
    ).toBe(400);
  });
});

it('lists a month’s days with the minutes of all devices', async () => {
  await phone.sync([
    session('2027-01-31', 15),
    session('2027-02-01', 8),
    session('2027-02-28', 4),
    session('2027-03-01', 15),
    session(TODAY, 0),
  ]);
  await tablet.sync([session('2027-02-01', 7)]);
  expect((await read('calendar?month=2027-02-14')).days).toEqual([
    { date: '2027-02-01', activeSeconds: 900, targetMin: 15, completed: true },
    { date: '2027-02-28', activeSeconds: 240, targetMin: 15, completed: false },
  ]);
  expect((await read('calendar')).days).toMatchObject([{ date: '2027-03-01' }]);
});

describe('today’s plan', () => {
  const asShown = (plan, played) =>
    plan.map(({ skillKey, reason }, place) => ({
      skillKey,
      reason,
      played: place < played,
    }));

  it('is the one on the child’s device, before the session and during it', async () => {
    expect((await read('plan')).plan).toEqual([]);
    const device = newDevice();
    device.takeTest(dayBefore(1));
    device.playDay(dayBefore(1));
    await phone.sync(device.records());
    const before = (await read('plan')).plan;

    device.playDay(TODAY, 3);
    await phone.sync(device.records());
    const { session: begun, progress } = device.practice();
    expect(planSession(progress.skills, 7, TODAY)).not.toEqual(begun.plan);
    expect(before).toEqual(asShown(begun.plan, 0));
    expect((await read('plan')).plan).toEqual(asShown(begun.plan, 3));
  });

  it('follows the device that was played on last', async () => {
    const planOf = skillKey => [
      { skillKey, reason: 'lowestLevel', played: false },
    ];
    const laidAside = session(TODAY, 8, { plan: planOf('logic') });
    await phone.sync([laidAside]);
    await tablet.sync([session(TODAY, 2, { plan: planOf('spatial') })]);
    await phone.sync([laidAside]);
    expect((await read('plan')).plan).toEqual(planOf('spatial'));
  });

  it('keeps the minutes of a session whose plan cannot be read', async () => {
    const { progress } = await phone.sync([
      session(TODAY, 8, { plan: [{ reason: 'new' }] }),
    ]);
    expect(progress.sessions).toMatchObject([{ activeSeconds: 480 }]);
  });
});
