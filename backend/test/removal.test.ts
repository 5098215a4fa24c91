import { DAY_MS } from '@unaga/core';
import { difference, mapValues, omit, pickBy } from 'es-toolkit';
import {
  attempt,
  completedTest,
  session,
} from '../../core/test/support/records';
import { makeReports } from '../src/jobs/makeReports';
import { START, testApi } from './support/api';
import { newAddress, PASSWORD } from './support/client';
import { flushMail, outcome } from './support/mail';
import { testSockets } from './support/sockets';

const api = testApi();
const connect = testSockets(api.url);
const withPassword = { password: PASSWORD };

/** These change by themselves, so they are searched for traces but not compared. */
const HOUSEKEEPING = [
  'public.migrations',
  'public.rate_limits',
  'public.socket_io_attachments',
  'graphile_worker.migrations',
  'graphile_worker._private_jobs',
  'graphile_worker._private_job_queues',
  'graphile_worker._private_known_crontabs',
  'graphile_worker._private_tasks',
];

/** Every row of every table that the database's own catalogue lists. */
async function everyRow() {
  const tables = await api.sql(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const dump = {};
  for (const { name } of tables) {
    dump[name] = (
      await api.sql(`SELECT t::text AS row FROM ${name} t ORDER BY 1`)
    ).map(({ row }) => row);
  }
  return dump;
}

const records = async () => omit(await everyRow(), HOUSEKEEPING);
const filled = dump => pickBy(dump, rows => rows.length > 0);
const addedSince = async before =>
  filled(
    mapValues(await records(), (rows, table) =>
      difference(rows, before[table]),
    ),
  );
const tracesOf = async (...marks) =>
  filled(
    mapValues(await everyRow(), rows =>
      rows.filter(row => marks.some(mark => row.includes(mark))),
    ),
  );

async function liveAWeek(child) {
  const device = await api.childDevice(child);
  await device.sync([
    completedTest(START),
    attempt(START),
    session('2027-03-11', 15),
  ]);
  await device.share();
  await (await connect(device)).say(`Hello from ${child.nickname}`);
  await makeReports({
    pool: api.backend().pool,
    now: () => new Date(START.getTime() + 7 * DAY_MS),
  });
  return device;
}

async function livelyFamily(nickname) {
  const { parent: owner, child } = await api.family(7, { nickname });
  const guardian = await api.addGuardian(owner, `Dad of ${nickname}`);
  await (await connect(guardian)).say('Dinner is ready');
  const invited = newAddress();
  await guardian.must('POST /invitations', { email: invited });
  const device = await liveAWeek(child);
  await flushMail(api);
  return { owner, guardian, child, device, invited };
}

beforeAll(() => livelyFamily('Neighbour'));
afterEach(() => api.backend().inbox.setDown(false));

it('leaves no row of a deleted family, and every row of the others', async () => {
  const before = await records();
  const { owner, guardian, child, device, invited } =
    await livelyFamily('Оюунаа');
  // A table that this family does not fill would prove nothing.
  expect(Object.keys(await addedSince(before))).toEqual(Object.keys(before));

  api.backend().inbox.setDown(true);
  const unmailed = newAddress();
  await owner.must('POST /invitations', { email: unmailed });
  expect(
    outcome(await owner.call('POST /families/delete', { password: 'not it' })),
  ).toBe('password_incorrect');
  await owner.must('POST /families/delete', withPassword);

  expect(await records()).toEqual(before);
  expect(
    await tracesOf(
      child.familyId,
      child.id,
      child.nickname,
      guardian.id,
      guardian.email,
      owner.email,
      invited,
      unmailed,
    ),
  ).toEqual({});
  // The waiting job finds no record and ends, with the mail server still down.
  await flushMail(api);
  expect(
    [await guardian.call('GET /me'), await device.call('GET /me')].map(outcome),
  ).toEqual(['signed_out', 'child_removed']);
});

it('leaves no row of a removed child, and every row of a sibling', async () => {
  const { owner, child: sibling } = await livelyFamily('Sibling');
  const before = mapValues(await records(), rows => rows.length);
  const siblingRows = await tracesOf(sibling.id);
  const child = await api.addChild(owner, 7, { nickname: 'Мөнхөө' });
  await liveAWeek(child);
  await owner.must(`DELETE /children/${child.id}`);

  expect(await tracesOf(child.id, child.nickname)).toEqual({});
  expect(mapValues(await records(), rows => rows.length)).toEqual(before);
  expect(await tracesOf(sibling.id)).toEqual(siblingRows);
});

it('leaves no row of a guardian who deleted their account', async () => {
  const { guardian, invited } = await livelyFamily('Bilguun');
  await guardian.must('POST /me/delete', withPassword);
  expect(
    await tracesOf(guardian.id, guardian.email, 'Dad of Bilguun', invited),
  ).toEqual({});
});

it('leaves no row of an account that never had a family', async () => {
  const account = await api.signUp();
  await account.must('POST /me/delete', withPassword);
  expect(await tracesOf(account.email)).toEqual({});
});
