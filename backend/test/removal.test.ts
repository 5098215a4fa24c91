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

/** Libraries write to these in the background, so they are searched for personal data but not compared. */
const INFRASTRUCTURE_TABLES = [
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
async function dumpAllTables() {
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

const dumpFamilyTables = async () =>
  omit(await dumpAllTables(), INFRASTRUCTURE_TABLES);
const omitEmptyTables = dump => pickBy(dump, rows => rows.length > 0);
const findRowsAddedSince = async before =>
  omitEmptyTables(
    mapValues(await dumpFamilyTables(), (rows, table) =>
      difference(rows, before[table]),
    ),
  );
const findRowsContaining = async (...values) =>
  omitEmptyTables(
    mapValues(await dumpAllTables(), rows =>
      rows.filter(row => values.some(value => row.includes(value))),
    ),
  );

async function listTablesReferencing(table) {
  const rows = await api.sql(
    `SELECT 'public.' || conrelid::regclass AS name FROM pg_constraint WHERE confrelid = $1::regclass`,
    table,
  );
  return rows.map(({ name }) => name);
}

async function seedChildRecords(child) {
  const device = await api.childDevice(child);
  await device.sync([
    completedTest(START),
    attempt(START),
    session('2027-03-11', 15),
  ]);
  await device.share();
  await device.must(`PUT /children/${child.id}/reminder`, {
    reminderTime: '18:00',
    delivery: 'on_time',
  });
  await (await connect(device)).say(`Hello from ${child.nickname}`);
  await makeReports({
    pool: api.backend().pool,
    now: () => new Date(START.getTime() + 7 * DAY_MS),
  });
  return device;
}

async function seedFamily(nickname) {
  const { parent: owner, child } = await api.family(7, { nickname });
  const guardian = await api.addGuardian(owner, `Dad of ${nickname}`);
  await (await connect(guardian)).say('Dinner is ready');
  const invitedAddress = newAddress();
  await guardian.must('POST /invitations', { email: invitedAddress });
  const device = await seedChildRecords(child);
  await flushMail(api);
  return { owner, guardian, child, device, invitedAddress };
}

beforeAll(() => seedFamily('Neighbour'));
afterEach(() => api.backend().inbox.setDown(false));

it('leaves no row of a deleted family, and every row of the others', async () => {
  const before = await dumpFamilyTables();
  const { owner, guardian, child, device, invitedAddress } =
    await seedFamily('Оюунаа');
  // `seedFamily` must write to every table, or the assertions below would not cover it.
  expect(Object.keys(await findRowsAddedSince(before))).toEqual(
    Object.keys(before),
  );

  api.backend().inbox.setDown(true);
  const queuedAddress = newAddress();
  await owner.must('POST /invitations', { email: queuedAddress });
  expect(
    outcome(await owner.call('POST /families/delete', { password: 'not it' })),
  ).toBe('password_incorrect');
  await owner.must('POST /families/delete', withPassword);

  expect(await dumpFamilyTables()).toEqual(before);
  expect(
    await findRowsContaining(
      child.familyId,
      child.id,
      child.nickname,
      guardian.id,
      guardian.email,
      owner.email,
      invitedAddress,
      queuedAddress,
    ),
  ).toEqual({});
  // The waiting job finds no record and ends, with the mail server still down.
  await flushMail(api);
  expect(
    [await guardian.call('GET /me'), await device.call('GET /me')].map(outcome),
  ).toEqual(['signed_out', 'child_removed']);
});

it('leaves no row of a removed child, and every row of a sibling', async () => {
  const { owner, child: sibling } = await seedFamily('Sibling');
  const before = mapValues(await dumpFamilyTables(), rows => rows.length);
  const siblingRows = await findRowsContaining(sibling.id);
  const child = await api.addChild(owner, 7, { nickname: 'Мөнхөө' });
  await seedChildRecords(child);
  expect(Object.keys(await findRowsContaining(child.id))).toEqual(
    expect.arrayContaining(await listTablesReferencing('children')),
  );
  await owner.must(`DELETE /children/${child.id}`);

  expect(await findRowsContaining(child.id, child.nickname)).toEqual({});
  expect(mapValues(await dumpFamilyTables(), rows => rows.length)).toEqual(
    before,
  );
  expect(await findRowsContaining(sibling.id)).toEqual(siblingRows);
});

it('leaves no row of a guardian who deleted their account', async () => {
  const { guardian, invitedAddress } = await seedFamily('Bilguun');
  expect(Object.keys(await findRowsContaining(guardian.id))).toContain(
    'public.messages',
  );
  await guardian.must('POST /me/delete', withPassword);
  expect(
    await findRowsContaining(
      guardian.id,
      guardian.email,
      'Dad of Bilguun',
      invitedAddress,
    ),
  ).toEqual({});
});

it('leaves no row of an account that never had a family', async () => {
  const account = await api.signUp();
  await account.must('POST /me/delete', withPassword);
  expect(await findRowsContaining(account.email)).toEqual({});
});
