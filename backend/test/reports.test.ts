import { DAY_MS } from '@unaga/core';
import { range, retry } from 'es-toolkit';
import {
  attempt,
  completedTest,
  session,
} from '../../core/test/support/records';
import { startBackend } from '../../dev/server/backend';
import { makeReports } from '../src/jobs/makeReports';
import { testApi } from './support/api';

const api = testApi();
const noonOn = day => `${day}T04:00:00.000Z`;
const goTo = instant => api.wait(Date.parse(instant) - api.now().getTime());
const runJob = () => makeReports({ pool: api.backend().pool, now: api.now });

let parent, child;
// Tokens run out as the clock moves on, so each call signs in afresh.
const sync = async (records, upload) =>
  (await api.childDevice(child)).sync(records, upload);
const page = async (query = '') =>
  (await api.signIn(parent.email)).must(
    `GET /children/${child.id}/reports${query}`,
  );
const reports = async () => (await page()).reports;

beforeEach(async () => {
  ({ parent, child } = await api.family());
});

it.each([
  [480, '2027-03-14T16:00:00Z'],
  [345, '2027-03-14T18:15:00Z'],
  [-480, '2027-03-15T08:00:00Z'],
])(
  'makes the report when Monday begins for a child %d minutes from UTC',
  async (utcOffsetMin, monday) => {
    await sync([], { utcOffsetMin });
    goTo(monday);
    api.wait(-1);
    await runJob();
    expect(await reports()).toEqual([]);
    api.wait(1);
    await runJob();
    expect(await reports()).toMatchObject([
      { weekStart: '2027-03-08', minutes: 0, sessions: 0, days: [] },
    ]);
  },
);

it('counts all minutes, completed sessions and the week’s own level changes', async () => {
  goTo(noonOn('2027-03-15'));
  await sync([
    completedTest(noonOn('2027-03-11')),
    ...[5, 5, 6].map(level => attempt(noonOn('2027-03-11'), { level })),
    attempt('2027-03-14T15:59:00Z', { skillKey: 'spatial', correct: 0 }),
    attempt('2027-03-14T16:01:00Z', { level: 7 }),
    session('2027-03-11', 17),
    session('2027-03-13', 8),
    session('2027-03-13', 7),
    session('2027-03-14', 4.5),
    session('2027-03-15', 15),
  ]);
  await runJob();
  const [report] = await reports();
  expect(report).toMatchObject({ minutes: 36, sessions: 2 });
  expect(report.levelDeltas).toEqual({ logic: 2, spatial: -1 });
  expect(report.days.map(day => day.completed)).toEqual([true, true, false]);
});

it('corrects a report, and the one after it, when practice is synced late', async () => {
  const figures = async () =>
    (await reports()).map(({ minutes, sessions, levelDeltas }) => [
      minutes,
      sessions,
      levelDeltas,
    ]);
  goTo(noonOn('2027-03-22'));
  await sync([
    completedTest(noonOn('2027-03-11')),
    attempt(noonOn('2027-03-17'), { level: 8 }),
  ]);
  await runJob();
  const ids = (await reports()).map(({ id }) => id);
  expect(await figures()).toEqual([
    [0, 0, { logic: 3 }],
    [0, 0, {}],
  ]);

  await sync([attempt(noonOn('2027-03-12')), attempt(noonOn('2027-03-12'))]);
  await sync([session('2027-03-12', 15)]);
  expect(await figures()).toEqual([
    [0, 0, { logic: 2 }],
    [15, 1, { logic: 1 }],
  ]);
  expect((await reports()).map(({ id }) => id)).toEqual(ids);
});

it('misses no minutes that arrive while the job runs', async () => {
  goTo(noonOn('2027-03-15'));
  const device = await api.childDevice(child);
  await Promise.all(
    range(12).map(turn =>
      turn % 4 === 2 ? runJob() : device.sync([session('2027-03-12', 1)]),
    ),
  );
  expect(await reports()).toMatchObject([{ minutes: 9 }]);
});

it('catches up after six weeks of downtime, once, when two servers start', async () => {
  api.wait(42 * DAY_MS);
  const servers = await Promise.all(
    range(2).map(() =>
      startBackend(api.backend().databaseUrl, 0, { now: api.now }),
    ),
  );
  try {
    await retry(async () => expect(await reports()).not.toEqual([]), {
      retries: 100,
      delay: 100,
    });
  } finally {
    await Promise.all(servers.map(server => server.stop()));
  }

  const first = await page();
  const second = await page(`?before=${first.next}`);
  expect(
    [...first.reports, ...second.reports].map(({ weekStart }) =>
      weekStart.slice(5),
    ),
  ).toEqual(['04-12', '04-05', '03-29', '03-22', '03-15', '03-08']);
  expect(second.next).toBeNull();
});

it('goes on past one batch of children', async () => {
  await api.sql(
    `INSERT INTO children (family_id, nickname, birth_date, avatar, code, pin_hash, device_pin_hash, locale, daily_target_min, utc_offset_min, created_at)
     SELECT family_id, nickname, birth_date, avatar, copy, pin_hash, device_pin_hash, locale, daily_target_min, utc_offset_min, created_at
     FROM children, generate_series(1, 450) AS copy WHERE id = $1`,
    child.id,
  );
  api.wait(7 * DAY_MS);
  await runJob();
  expect(
    await api.sql(
      'SELECT count(*) FROM weekly_reports JOIN children c ON c.id = child_id WHERE family_id = $1',
      child.familyId,
    ),
  ).toEqual([{ count: 451 }]);
});
